import type { Messages } from '../types';

export const guests: Messages<'guests'> = {
  refused: {
    guestGone: 'Cet invité n’est plus sur la liste.',
    groupGone: 'Ce groupe n’existe plus.',
    groupExists: 'Un groupe s’appelle déjà « %{name} ».',
  },
};
