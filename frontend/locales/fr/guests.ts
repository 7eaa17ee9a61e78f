import type { Messages } from '../types';

export const guests: Messages<'guests'> = {
  refused: {
    guestGone: 'Cet invité n’est plus sur la liste.',
    groupGone: 'Ce groupe n’existe plus.',
    groupExists: 'Un groupe s’appelle déjà « %{name} ».',
  },
  bulk: {
    tooMany: 'Ajoutez %{limit} noms au plus à la fois.',
    longLine:
      'La ligne %{line} est trop longue : un nom compte %{limit} caractères au plus. Mettez un nom par ligne.',
  },
};
