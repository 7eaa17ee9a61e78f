import { cachedBy } from '../event/lookup';
import { type EventDocument, type Guest, type Meal, MEALS, type Status } from '../event/schema';

export interface GuestCounts extends Record<Status, number> {
  /** Confirmed and pending guests: those who need a chair and a meal. */
  attending: number;
  seated: number;
  unseated: number;
  meals: Record<Meal, number>;
}

const count = cachedBy((guests: readonly Guest[]): GuestCounts => {
  const meals = Object.fromEntries(MEALS.map((meal) => [meal, 0])) as Record<Meal, number>;
  const counts = { confirmed: 0, pending: 0, absent: 0, attending: 0, seated: 0, unseated: 0, meals };
  for (const { status, meal, tableId } of guests) {
    counts[status] += 1;
    if (status === 'absent') continue;
    counts.attending += 1;
    counts[tableId === null ? 'unseated' : 'seated'] += 1;
    meals[meal] += 1;
  }
  return counts;
});

/** Absent guests count as neither seated nor unseated, and are in no meal count. */
export const countGuests = (doc: Pick<EventDocument, 'guests'>): GuestCounts => count(doc.guests);
