import type { Messages } from '../types';

export const finalCheck: Messages<'finalCheck'> = {
  count: { one: '%{count} incidencia por revisar', other: '%{count} incidencias por revisar' },
  clean: {
    title: 'No se han encontrado problemas',
    message: 'Todos tienen silla, se respetan las separaciones y los grupos están juntos.',
    noGuests: 'Aún no hay nadie a quien sentar.',
    addGuests: 'Añadir invitados',
    export: 'Imprimir o exportar',
  },
  title: {
    noChair: {
      one: '%{table}: %{count} invitado sin silla',
      other: '%{table}: %{count} invitados sin silla',
    },
  },
  explain: {
    confirmed: '%{name} viene y necesita una mesa.',
    pending: '%{name} aún no ha respondido y puede necesitar una mesa.',
    overfull: {
      one: 'Tiene %{guests} y %{seats}. %{names} no tiene silla.',
      other: 'Tiene %{guests} y %{seats}. %{names} no tienen silla.',
    },
    separation: 'Indicaste que no deben sentarse en la misma mesa.',
    part: { one: '%{names} está en %{table}.', other: '%{names} están en %{table}.' },
    moreParts: {
      one: 'Los demás están en %{count} mesa más.',
      other: 'Los demás están en %{count} mesas más.',
    },
    waiting: { one: '%{names} no tiene asiento.', other: '%{names} no tienen asiento.' },
  },
  fix: 'Corregir',
  seatAll: 'Sentar a todos',
  showEach: 'Ver cada invitado',
  hideEach: 'Ocultar la lista',
  working: 'Buscando asientos…',
  stillWaiting: {
    one: '%{count} invitado sigue sin asiento.',
    other: '%{count} invitados siguen sin asiento.',
  },
  stale: 'El evento ha cambiado mientras tanto y no se ha movido a nadie. Inténtalo de nuevo.',
  did: {
    tables: 'Se ha añadido: %{tables}.',
    chairs: {
      one: 'Se ha añadido %{count} silla a %{table}.',
      other: 'Se han añadido %{count} sillas a %{table}.',
    },
    unlocked: 'Bloqueo quitado: %{names}.',
  },
};
