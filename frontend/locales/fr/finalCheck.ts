import type { Messages } from '../types';

export const finalCheck: Messages<'finalCheck'> = {
  count: { one: '%{count} problème à examiner', other: '%{count} problèmes à examiner' },
  clean: {
    title: 'Aucun problème détecté',
    message: 'Tout le monde a une chaise, et toutes vos demandes sont respectées.',
    noGuests: 'Il n’y a encore personne à placer.',
    addGuests: 'Ajouter des invités',
    export: 'Imprimer ou exporter',
  },
  explain: {
    wish: 'Vous avez demandé : %{wish}.',
    confirmed: '%{name} vient et a besoin d’une table.',
    pending: '%{name} n’a pas encore répondu et pourrait avoir besoin d’une table.',
    overfull: {
      one: 'Elle compte %{guests} pour %{seats}. %{names} n’a pas de chaise.',
      other: 'Elle compte %{guests} pour %{seats}. %{names} n’ont pas de chaise.',
    },
    separation: 'Vous avez demandé de ne pas les placer à la même table.',
    part: { one: '%{table} : %{names}.', other: '%{table} : %{names}.' },
    moreParts: {
      one: 'Les autres sont à %{count} autre table.',
      other: 'Les autres sont à %{count} autres tables.',
    },
    waiting: { one: '%{names} n’a pas de place.', other: '%{names} n’ont pas de place.' },
  },
  fix: 'Corriger',
  seatAll: 'Tout placer',
  showEach: 'Voir chaque invité',
  hideEach: 'Masquer la liste',
  working: 'Recherche de places…',
  stillWaiting: { one: '%{count} invité reste sans place.', other: '%{count} invités restent sans place.' },
  stale: 'L’événement a changé entre-temps ; rien n’a été déplacé. Réessayez.',
  unseated: { one: '%{count} invité n’a pas de place', other: '%{count} invités n’ont pas de place' },
  cost: 'En contrepartie : %{issues}.',
  taken: 'C’est fait : %{action}.',
  advice: { title: 'Conseils', hint: 'À regarder, mais ce ne sont pas des problèmes.' },
  overlap: { one: '%{tables} chevauche un autre élément', other: '%{tables} chevauchent un autre élément' },
  outside: { one: '%{tables} est hors de la salle', other: '%{tables} sont hors de la salle' },
};
