import type { Messages } from '../types';

export const guests: Messages<'guests'> = {
  refused: {
    guestGone: 'Ese invitado ya no está en la lista.',
    groupGone: 'Ese grupo ya no existe.',
    groupExists: 'Ya hay un grupo llamado «%{name}».',
  },
  bulk: {
    tooMany: 'Añade %{limit} nombres como máximo cada vez.',
    longLine:
      'La línea %{line} es demasiado larga: un nombre tiene %{limit} caracteres como máximo. Pon un nombre por línea.',
  },
};
