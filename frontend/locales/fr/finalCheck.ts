import type { Messages } from '../types';

export const finalCheck: Messages<'finalCheck'> = {
  count: { one: '%{count} problème à examiner', other: '%{count} problèmes à examiner' },
  clean: {
    title: 'Aucun problème détecté',
    message: 'Chacun a sa chaise, les séparations sont respectées et les groupes sont réunis.',
    noGuests: 'Il n’y a encore personne à placer.',
    addGuests: 'Ajouter des invités',
    export: 'Imprimer ou exporter',
  },
  title: {
    noChair: {
      one: '%{table} : %{count} invité sans chaise',
      other: '%{table} : %{count} invités sans chaise',
    },
  },
  explain: {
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
  did: {
    tables: 'Ajout : %{tables}.',
    chairs: { one: '%{count} chaise ajoutée (%{table}).', other: '%{count} chaises ajoutées (%{table}).' },
    unlocked: 'Verrou retiré : %{names}.',
  },
};
