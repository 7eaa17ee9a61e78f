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
  sizeField: { metric: '%{side} (cm)', imperial: '%{side} (pulg.)' },
  place: { x: 'Centro desde la izquierda', y: 'Centro desde arriba', rotation: 'Giro (°)' },
  fewerSeats: {
    title: '¿Dejar %{name} en %{seats}?',
    choose: 'Elige quién deja esta mesa.',
    parts: 'Esto separa a %{leaving} de %{staying}.',
    crossing: {
      one: '%{names} pasará a otro lado de la mesa.',
      other: '%{names} pasarán a otro lado de la mesa.',
    },
    confirm: 'Cambiar los asientos',
  },
};
