import type { Messages } from '../types';

export const autoSeat: Messages<'autoSeat'> = {
  flaw: {
    unseatedGuest: '%{name} n’a pas de place',
    unseated: { one: '%{count} invité n’a pas de place', other: '%{count} invités n’ont pas de place' },
    split: 'Le groupe « %{group} » est divisé',
    overfull: { one: '%{table} a %{count} invité de trop', other: '%{table} a %{count} invités de trop' },
    sharing: '%{table} réunit %{names} malgré leur séparation',
  },
  hold: {
    guestLock: {
      one: '%{names} a une place verrouillée (%{tables}).',
      other: '%{names} ont des places verrouillées (%{tables}).',
    },
    tableLock: { one: '%{tables} est verrouillée.', other: '%{tables} sont verrouillées.' },
    scope: {
      one: '%{tables} ne fait pas partie des tables choisies.',
      other: '%{tables} ne font pas partie des tables choisies.',
    },
    choice: 'Vous avez choisi %{tables} pour %{names}.',
    mode: {
      one: '%{names} a déjà une place (%{tables}) et ce mode ne déplace personne.',
      other: '%{names} ont déjà une place (%{tables}) et ce mode ne déplace personne.',
    },
  },
  cause: {
    short: {
      all: { one: 'Il manque %{count} place.', other: 'Il manque %{count} places.' },
      scope: {
        one: 'Il manque %{count} place aux tables choisies. Il en reste ailleurs : %{tables}.',
        other: 'Il manque %{count} places aux tables choisies. Il en reste ailleurs : %{tables}.',
      },
      tableLock: {
        one: 'Il manque %{count} place. Des places libres sont verrouillées : %{tables}.',
        other: 'Il manque %{count} places. Des places libres sont verrouillées : %{tables}.',
      },
    },
    hasRoom: '%{table} peut accueillir %{names}.',
    roomClosed: {
      scope: {
        one: '%{tables} a de la place, mais ne fait pas partie des tables choisies.',
        other: '%{tables} ont de la place, mais ne font pas partie des tables choisies.',
      },
      tableLock: {
        one: '%{tables} a de la place, mais est verrouillée.',
        other: '%{tables} ont de la place, mais sont verrouillées.',
      },
    },
    separatedGuest: '%{name} doit éviter quelqu’un à chaque table où il reste de la place.',
    separatedParty: 'Chaque table pouvant accueillir ces %{size} invités compte quelqu’un à éviter.',
    noSeat: 'Aucune autre table n’a de place libre.',
    noRoom: 'Aucune table n’a encore assez de place pour ces %{size} invités.',
    feud: '%{names} font partie de ce groupe, mais ne doivent pas partager une table.',
    tooLarge: '« %{group} » compte %{size} invités et la plus grande table en accueille %{largest}.',
    anchored: '%{table} ne peut pas accueillir le reste du groupe.',
    keptOut: 'Vous avez choisi de laisser %{names} sans place.',
  },
};
