import { readStoredEvent, writeStoredEvent } from '@/domain/event/backup';
import { gapBetween } from '@/domain/floorPlan/geometry';
import { footprintOf } from '@/domain/floorPlan/items';

import { generateEvent } from './generateEvent';

const KINDS = ['wedding', 'full-house', 'banquet', 'late-change', 'overbooked', 'networking', 'graph'];

it.each(KINDS)('makes a valid %s of any size, the same for the same seed', (kind) => {
  for (const guests of [12, 150, 2000]) {
    const doc = generateEvent({ kind, guests, seed: 4 });
    expect(doc.guests).toHaveLength(guests);
    expect(readStoredEvent(writeStoredEvent(doc))).toEqual(doc);
    expect(generateEvent({ kind, guests, seed: 4 })).toEqual(doc);
    const shapes = doc.tables.map(footprintOf);
    expect(shapes.every((a) => shapes.every((b) => a === b || gapBetween(a, b) > 0))).toBe(true);
  }
});
