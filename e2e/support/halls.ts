import { arrangeInGrid } from '@/domain/floorPlan/gridArrange';
import { generateEvent } from '@/scripts/generateEvent';
import { buildEvent, times } from '@/testing/buildEvent';

const TABLES = { rounds: { shape: 'round', seats: 8 }, long: { shape: 'rect', seats: 20 } };

/** `count` guests with different names, of the lengths that real lists have. */
function people(count) {
  const { guests } = generateEvent({ kind: 'networking', guests: 3 * count, seed: 1 });
  const named = new Map(
    guests.map(({ firstName, lastName, meal }) => [firstName + lastName, { firstName, lastName, meal }]),
  );
  return [...named.values()].slice(0, count);
}

/** A hall half again as wide as it is deep, with a head table, a dance floor, a bar and every guest seated. */
export function hall(guests, tables) {
  const { shape, seats } = TABLES[tables];
  const width = Math.round(Math.sqrt(guests * 1.5 * 19_000 + 1_200_000));
  const head = {
    name: 'Head table',
    shape: 'rect',
    sides: 'one',
    seats: 8,
    x: width / 2,
    y: 160,
    pinned: true,
  };
  const doc = buildEvent({
    event: { name: 'Élodie & Mateo', date: '2027-06-12' },
    room: { width, depth: Math.round(width / 1.5) },
    roomElements: [
      { kind: 'danceFloor', x: width / 2, y: 520, width: 480, height: 400 },
      { kind: 'bar', x: 260, y: 80, width: 380, height: 100 },
    ],
    tables: [
      head,
      ...times(Math.ceil((guests - 8) / seats), (index) => ({ name: `Table ${index + 1}`, shape, seats })),
    ],
    guests: people(guests).map((person, index) => ({
      ...person,
      tableId: index < 8 ? 't1' : `t${2 + Math.floor((index - 8) / seats)}`,
      seatIndex: index < 8 ? index : (index - 8) % seats,
    })),
  });
  return arrangeInGrid(doc, 'en').doc;
}
