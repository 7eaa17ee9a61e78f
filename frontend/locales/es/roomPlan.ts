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
  shape: { label: 'Forma', round: 'Redonda', rect: 'Rectangular', square: 'Cuadrada' },
  sides: { label: 'Sillas', both: 'Ambos lados', ends: 'Lados y extremos', one: 'Un lado' },
  seats: 'Asientos',
  addTables: {
    title: 'Añadir mesas',
    count: 'Mesas',
    enough: 'Las que necesito (%{count})',
    confirm: { one: 'Añadir %{count} mesa', other: 'Añadir %{count} mesas' },
  },
};
