import type { Messages } from '../types';

export const seating: Messages<'seating'> = {
  refusal: {
    tableGone: 'Cette table n’existe plus.',
    absent: 'Les invités absents ne sont jamais placés.',
    tooSmall: { one: '%{table} : il manque %{count} place.', other: '%{table} : il manque %{count} places.' },
  },
};
