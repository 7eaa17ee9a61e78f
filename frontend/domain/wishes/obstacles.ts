import type { Translate } from '@/locales';

import { reservedTables } from '../circles/reservations';
import { cachedBy } from '../event/lookup';
import type { EventDocument } from '../event/schema';
import { reservationObstacle } from './reservationObstacle';
import { wishObstacles } from './wishObstacles';
import { describeReservation, describeWish } from './wording';

/** Why a wish or a reservation fails in every seating that Auto-seat would choose. */
export interface Obstacle {
  /** What was asked for, as its sentence. */
  describe: (t: Translate) => string;
  explain: (t: Translate) => string;
}

/** By the id of the wish, or of the circle whose tables are reserved. It reasons, and seats nobody. */
export const findObstacles = cachedBy((doc: EventDocument): ReadonlyMap<string, Obstacle> => {
  const obstacles = new Map<string, Obstacle>();
  for (const [circleId, [table]] of reservedTables(doc.tables)) {
    const explain = reservationObstacle(doc, circleId);
    if (explain) obstacles.set(circleId, { describe: (t) => describeReservation(doc, table, t), explain });
  }
  for (const [wish, explain] of wishObstacles(doc))
    obstacles.set(wish.id, { describe: (t) => describeWish(doc, wish, t), explain });
  return obstacles;
});

export function obstaclesCaused(before: EventDocument, after: EventDocument): Obstacle[] {
  return [...findObstacles(after)].filter(([id]) => !findObstacles(before).has(id)).map(([, found]) => found);
}
