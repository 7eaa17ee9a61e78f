import type { Messages } from '../types';

export const roomPlan: Messages<'roomPlan'> = {
  tableName: 'Mesa %{number}',
  element: {
    entrance: 'Entrada',
    stage: 'Escenario',
    danceFloor: 'Pista de baile',
    buffet: 'Bufé',
    bar: 'Barra',
    kidsArea: 'Zona infantil',
  },
  pinnedRefusal: 'Está fijado en su sitio. Suéltalo para moverlo.',
  seatLimit: 'Una mesa tiene de 1 a %{limit} asientos.',
  unit: { metres: '%{length} m', feet: '%{length} ft', centimetres: '%{length} cm', inches: '%{length} in' },
};
