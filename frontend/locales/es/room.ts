import type { Messages } from '../types';

export const room: Messages<'room'> = {
  element: {
    entrance: 'Entrada',
    stage: 'Escenario',
    danceFloor: 'Pista de baile',
    buffet: 'Bufé',
    bar: 'Barra',
    kidsArea: 'Zona infantil',
    pillar: 'Columna',
    roundItem: 'Elemento redondo',
    rectItem: 'Elemento rectangular',
  },
  shape: {
    label: 'Forma',
    round: 'Redonda',
    rect: 'Rectangular',
    square: 'Cuadrada',
    L: 'En L',
    T: 'En T',
    U: 'En U',
    E: 'En E',
  },
  sides: {
    label: 'Sillas',
    both: 'Ambos lados',
    ends: 'Lados y extremos',
    one: 'Un lado',
    outside: 'Solo por fuera',
  },
  seatLimit: 'Una mesa de esta forma tiene de 1 a %{limit} asientos.',
};
