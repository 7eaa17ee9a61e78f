export type EventScreen =
  | 'guests'
  | `guests/${'edit' | 'bulk' | 'import' | 'groups' | 'circles'}`
  | 'wishes'
  | 'plan'
  | 'auto-seat'
  | 'tables'
  | 'check'
  | 'exports'
  | 'gifts';

// An imported id can hold anything, and the router decodes percent signs twice, so it gets an escape of our own.
const toSegment = (eventId: string): string =>
  eventId.replace(/[^A-Za-z0-9-]/g, (character) => `_${character.charCodeAt(0)}_`);

export const eventIdIn = (segment: string): string =>
  segment.replace(/_(\d+)_/g, (_, code) => String.fromCharCode(Number(code)));

export const hubRoute = (eventId: string): string => `/event/${toSegment(eventId)}`;

export function eventRoute(
  eventId: string,
  screen: EventScreen,
  params: Record<string, string> = {},
): string {
  const query = new URLSearchParams(params).toString();
  return `${hubRoute(eventId)}/${screen}${query && `?${query}`}`;
}
