import { seatsLacking } from '../circles/reservations';
import { countGuests } from '../guests/counts';
import { findIssues } from '../seating/rules';
import type { EventDocument } from './schema';

export type NextStep = 'addGuests' | 'addTables' | 'autoSeat' | 'check' | 'print';

/** What it takes before everyone has a table, or null once they have. */
export function stepToSeating(doc: EventDocument): NextStep | null {
  const { attending, unseated } = countGuests(doc);
  if (attending === 0) return 'addGuests';
  if (seatsLacking(doc) > 0) return 'addTables';
  return unseated > 0 ? 'autoSeat' : null;
}

/** What a planner would sensibly do next with this event. */
export const nextStep = (doc: EventDocument): NextStep =>
  stepToSeating(doc) ?? (findIssues(doc).length > 0 ? 'check' : 'print');

/** While most guests have no seat, that is one thing to do and not an issue for each of them. */
export function awaitsSeating(doc: EventDocument): boolean {
  const { attending, unseated } = countGuests(doc);
  return 2 * unseated > attending;
}
