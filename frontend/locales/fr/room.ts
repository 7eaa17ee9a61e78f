import type { Messages } from '../types';

export const room: Messages<'room'> = {
  element: {
    entrance: 'Entrée',
    stage: 'Scène',
    danceFloor: 'Piste de danse',
    buffet: 'Buffet',
    bar: 'Bar',
    kidsArea: 'Coin enfants',
    pillar: 'Pilier',
    roundItem: 'Élément rond',
    rectItem: 'Élément rectangulaire',
  },
  shape: {
    label: 'Forme',
    round: 'Ronde',
    rect: 'Rectangulaire',
    square: 'Carrée',
    L: 'En L',
    T: 'En T',
    U: 'En U',
    E: 'En E',
  },
  sides: {
    label: 'Chaises',
    both: 'Deux côtés',
    ends: 'Côtés et bouts',
    one: 'Un côté',
    outside: 'À l’extérieur',
  },
  seatLimit: 'Une table de cette forme compte de 1 à %{limit} places.',
};
