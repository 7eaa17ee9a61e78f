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
  sizeField: { metric: '%{side} (cm)', imperial: '%{side} (po)' },
  place: { x: 'Centre depuis la gauche', y: 'Centre depuis le haut', rotation: 'Rotation (°)' },
  fewerSeats: {
    title: 'Passer %{name} à %{seats} ?',
    choose: 'Choisissez qui quitte cette table.',
    parts: 'Cela sépare %{leaving} de %{staying}.',
    crossing: {
      one: '%{names} changera de côté de la table.',
      other: '%{names} changeront de côté de la table.',
    },
    confirm: 'Modifier les places',
  },
};
