import { cachedBy } from '../event/lookup';
import type { EventDocument } from '../event/schema';
import type { Seats } from './solver';

export const seatsOf = cachedBy(
  ({ guests }: EventDocument): Seats =>
    new Map(
      guests.flatMap(({ id, tableId, seatIndex }) =>
        tableId === null ? [] : [[id, { tableId, seatIndex: seatIndex ?? 0 }]],
      ),
    ),
);
