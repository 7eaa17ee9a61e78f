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
