import type { Messages } from '../types';

export const roomPlan: Messages<'roomPlan'> = {
  tableName: 'Table %{number}',
  element: {
    entrance: 'Entrée',
    stage: 'Scène',
    danceFloor: 'Piste de danse',
    buffet: 'Buffet',
    bar: 'Bar',
    kidsArea: 'Coin enfants',
  },
  pinnedRefusal: 'Cet élément est épinglé. Désépinglez-le pour le déplacer.',
  seatLimit: 'Une table compte de 1 à %{limit} places.',
  unit: { metres: '%{length} m', feet: '%{length} pi', centimetres: '%{length} cm', inches: '%{length} po' },
  shape: { label: 'Forme', round: 'Ronde', rect: 'Rectangulaire', square: 'Carrée' },
  sides: { label: 'Chaises', both: 'Deux côtés', ends: 'Côtés et bouts', one: 'Un côté' },
  seats: 'Places',
  addTables: {
    title: 'Ajouter des tables',
    count: 'Tables',
    enough: 'Assez pour mes invités (%{count})',
    confirm: { one: 'Ajouter %{count} table', other: 'Ajouter %{count} tables' },
  },
};
