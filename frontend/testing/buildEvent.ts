import { readStoredEvent } from '@/domain/event/backup';

const STAMP = '2027-01-01T00:00:00.000Z';

/**
 * A valid event from only the fields that a test cares about. Ids default to g1, t1, f1, c1, w1, e1 and
 * gift1 onwards, tables stand in a row, and a separation is a pair of guest ids.
 */
export function buildEvent(parts = {}) {
  const {
    event,
    guests,
    groups,
    circles,
    wishes,
    tables,
    separations = [],
    roomElements,
    gifts,
    ...rest
  } = parts;
  const eventId = event?.id ?? 'event';
  const fill = (items = [], prefix, defaults) =>
    items.map((item, index) => ({ id: `${prefix}${index + 1}`, eventId, ...defaults(index + 1), ...item }));
  return readStoredEvent(
    JSON.stringify({
      schemaVersion: 2,
      event: { id: eventId, name: 'Test event', createdAt: STAMP, updatedAt: STAMP, ...event },
      guests: fill(guests, 'g', (n) => ({ firstName: `Guest ${n}`, status: 'confirmed' })),
      groups: fill(groups, 'f', (n) => ({ name: `Group ${n}` })),
      circles: fill(circles, 'c', (n) => ({ name: `Circle ${n}` })),
      wishes: fill(wishes, 'w', () => ({})),
      tables: fill(tables, 't', (n) => ({
        name: `Table ${n}`,
        shape: 'round',
        seats: 8,
        x: n * 400,
        y: 300,
      })),
      separations: fill(
        separations.map(([guestAId, guestBId]) => ({ guestAId, guestBId })),
        's',
        () => ({}),
      ),
      roomElements: fill(roomElements, 'e', () => ({
        kind: 'danceFloor',
        x: 400,
        y: 900,
        width: 400,
        height: 400,
      })),
      gifts: fill(gifts, 'gift', (n) => ({ title: `Gift ${n}` })),
      ...rest,
    }),
  );
}

/** `count` items, each from `make(index)`. */
export const times = (count, make = () => ({})) => Array.from({ length: count }, (_, index) => make(index));
