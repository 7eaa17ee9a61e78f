export type EventScreen =
  | 'guests'
  | `guests/${'edit' | 'bulk' | 'import' | 'groups'}`
  | 'plan'
  | 'auto-seat'
  | 'tables'
  | 'check'
  | 'exports'
  | 'gifts';

export const hubRoute = (eventId: string): string => `/event/${encodeURIComponent(eventId)}`;

export function eventRoute(
  eventId: string,
  screen: EventScreen,
  params: Record<string, string> = {},
): string {
  const query = new URLSearchParams(params).toString();
  return `${hubRoute(eventId)}/${screen}${query && `?${query}`}`;
}
