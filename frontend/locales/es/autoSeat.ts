import type { Messages } from '../types';

export const autoSeat: Messages<'autoSeat'> = {
  flaw: {
    unseatedGuest: '%{name} no tiene asiento',
    unseated: { one: '%{count} invitado no tiene asiento', other: '%{count} invitados no tienen asiento' },
    split: 'El grupo «%{group}» está dividido',
    overfull: {
      one: '%{table} tiene %{count} invitado de más',
      other: '%{table} tiene %{count} invitados de más',
    },
    sharing: '%{names} comparten %{table} pese a su separación',
  },
  hold: {
    guestLock: {
      one: '%{names} tiene el asiento bloqueado en %{tables}.',
      other: '%{names} tienen el asiento bloqueado en %{tables}.',
    },
    tableLock: { one: '%{tables} está bloqueada.', other: '%{tables} están bloqueadas.' },
    scope: {
      one: '%{tables} no está entre las mesas elegidas.',
      other: '%{tables} no están entre las mesas elegidas.',
    },
    choice: 'Has elegido %{tables} para %{names}.',
    mode: {
      one: '%{names} ya se sienta en %{tables} y este modo no mueve a nadie.',
      other: '%{names} ya se sientan en %{tables} y este modo no mueve a nadie.',
    },
  },
  cause: {
    short: {
      all: { one: 'Falta %{count} asiento.', other: 'Faltan %{count} asientos.' },
      scope: {
        one: 'Falta %{count} asiento en las mesas elegidas. Hay sitio en %{tables}.',
        other: 'Faltan %{count} asientos en las mesas elegidas. Hay sitio en %{tables}.',
      },
      tableLock: {
        one: 'Falta %{count} asiento. Los libres de %{tables} están bloqueados.',
        other: 'Faltan %{count} asientos. Los libres de %{tables} están bloqueados.',
      },
    },
    hasRoom: '%{table} tiene sitio para %{names}.',
    roomClosed: {
      scope: {
        one: '%{tables} tiene sitio, pero no está entre las mesas elegidas.',
        other: '%{tables} tienen sitio, pero no están entre las mesas elegidas.',
      },
      tableLock: {
        one: '%{tables} tiene sitio, pero está bloqueada.',
        other: '%{tables} tienen sitio, pero están bloqueadas.',
      },
    },
    separatedGuest: '%{name} debe evitar a alguien en cada mesa con sitio.',
    separatedParty: 'En cada mesa con sitio para los %{size} hay alguien a quien deben evitar.',
    noSeat: 'Ninguna otra mesa tiene asientos libres.',
    noRoom: 'En ninguna mesa queda sitio para los %{size}.',
    feud: '%{names} son de este grupo, pero no pueden compartir mesa.',
    tooLarge: '«%{group}» son %{size} y en la mesa más grande caben %{largest}.',
    anchored: '%{table} no puede acoger al resto del grupo.',
    keptOut: 'Has elegido dejar a %{names} sin asiento.',
  },
};
