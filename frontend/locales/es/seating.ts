import type { Messages } from '../types';

export const seating: Messages<'seating'> = {
  refusal: {
    tableGone: 'Esa mesa ya no existe.',
    absent: 'Los invitados ausentes no se sientan.',
    tooSmall: { one: '%{table}: falta %{count} asiento.', other: '%{table}: faltan %{count} asientos.' },
  },
};
