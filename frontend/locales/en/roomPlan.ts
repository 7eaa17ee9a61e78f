export const roomPlan = {
  tableName: 'Table %{number}',
  element: {
    entrance: 'Entrance',
    stage: 'Stage',
    danceFloor: 'Dance floor',
    buffet: 'Buffet',
    bar: 'Bar',
    kidsArea: 'Kids area',
  },
  pinnedRefusal: 'This is pinned in place. Unpin it to move it.',
  seatLimit: 'A table has 1 to %{limit} seats.',
  unit: { metres: '%{length} m', feet: '%{length} ft', centimetres: '%{length} cm', inches: '%{length} in' },
  shape: { label: 'Shape', round: 'Round', rect: 'Rectangular', square: 'Square' },
  sides: { label: 'Chairs', both: 'Both sides', ends: 'Sides and ends', one: 'One side' },
  seats: 'Seats',
  addTables: {
    title: 'Add tables',
    count: 'Tables',
    enough: 'Enough for my guests (%{count})',
    confirm: { one: 'Add %{count} table', other: 'Add %{count} tables' },
  },
} as const;
