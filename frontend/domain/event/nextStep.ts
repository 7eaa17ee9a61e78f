import { findIssues } from '../checks';
import { countGuests } from '../guests/counts';
import { seatCount } from './lookup';
import type { EventDocument } from './schema';

export type NextStep = 'addGuests' | 'addTables' | 'autoSeat' | 'check' | 'print';

/** What a planner would sensibly do next with this event. */
export function nextStep(doc: EventDocument): NextStep {
  const { attending, unseated } = countGuests(doc);
  if (attending === 0) return 'addGuests';
  if (seatCount(doc) < attending) return 'addTables';
  if (unseated > 0) return 'autoSeat';
  return findIssues(doc).length > 0 ? 'check' : 'print';
}
