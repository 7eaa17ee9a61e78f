import type { EventDocument } from './schema';

const MS_PER_DAY = 86_400_000;

/** The calendar day that a moment falls on where the device is, as 2027-06-12. */
export function localDay(moment: Date): string {
  return new Date(Date.UTC(moment.getFullYear(), moment.getMonth(), moment.getDate()))
    .toISOString()
    .slice(0, 10);
}

export const today = (): string => localDay(new Date());

/** Noon of a calendar day where the device is, which no clock change moves to another day. */
export function localNoon(day: string): Date {
  const [year, month, date] = day.split('-').map(Number);
  return new Date(year, month - 1, date, 12);
}

export const daysBetween = (from: string, to: string): number =>
  (Date.parse(to) - Date.parse(from)) / MS_PER_DAY;

/** Coming events first, soonest on top; then those with no date, newest on top; then the past, latest on top. */
export function inCalendarOrder(events: readonly EventDocument[], now: string): EventDocument[] {
  const rank = ({ event: { date, createdAt } }: EventDocument): [number, number] => {
    if (date === null) return [1, -Date.parse(createdAt)];
    return [date < now ? 2 : 0, Math.abs(daysBetween(now, date))];
  };
  const createdAt = (doc: EventDocument): number => Date.parse(doc.event.createdAt);
  return [...events].sort(
    (a, b) => rank(a)[0] - rank(b)[0] || rank(a)[1] - rank(b)[1] || createdAt(a) - createdAt(b),
  );
}
