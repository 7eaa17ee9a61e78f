import type { Messages } from '../types';

export const finalCheck: Messages<'finalCheck'> = {
  count: { one: '%{count} incidencia por revisar', other: '%{count} incidencias por revisar' },
  clean: {
    title: 'No se han encontrado problemas',
    message: 'Todos tienen silla y se cumple todo lo que has pedido.',
    noGuests: 'Aún no hay nadie a quien sentar.',
    addGuests: 'Añadir invitados',
    export: 'Imprimir o exportar',
  },
  explain: {
    wish: 'Has pedido: %{wish}.',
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
  unseated: { one: '%{count} invitado no tiene asiento', other: '%{count} invitados no tienen asiento' },
  cost: 'A cambio: %{issues}.',
  taken: 'Hecho: %{action}.',
  advice: { title: 'Consejos', hint: 'Conviene mirarlos, pero no cuentan como problemas.' },
  overlap: { one: '%{tables} se solapa con algo', other: '%{tables} se solapan con algo' },
  outside: { one: '%{tables} está fuera de la sala', other: '%{tables} están fuera de la sala' },
};
