import { isSamePlan, PLAN_PARTS } from '../../event/history';
import { byId, cachedBy } from '../../event/lookup';
import { Refusal } from '../../event/refusal';
import type { Edit, EventDocument, Guest } from '../../event/schema';
import type { Remedy } from '../remedies';
import type { Proposal } from '../solver';
import type { Request } from './request';

/** Something that the planner does to a preview. Guests and tables go by id, so that it can be made again. */
export type Choice =
  | { kind: 'place'; guestIds: string[]; tableId: string | null }
  | { kind: 'swapParties'; guestIds: string[]; otherIds: string[] }
  | { kind: 'swapTables'; tableId: string; otherId: string }
  | { kind: 'wish'; edit: Edit; sentence: string }
  | { kind: 'remedy'; remedy: Remedy };

export interface MadeChoice {
  choice: Choice;
  /** The preview that it was made in, which taking it back restores. */
  earlier: Preview;
  /** Those whose table it changed, as it left them. */
  moved: Guest[];
}

/** A proposed plan. None of it is saved until Apply. */
export interface Preview {
  before: EventDocument;
  /** The event as Apply would leave it. */
  after: EventDocument;
  request: Request;
  /** The solver's answer, while no choice has narrowed what it proved. */
  proposal: Proposal | null;
  choices: readonly MadeChoice[];
}

export const changesEvent = cachedBy(({ before, after }: Preview): boolean => !isSamePlan(before, after));

/** Hosts locked at the head table do not make a plan. Guests locked after a seating do. */
export const isFirstSeating = cachedBy(({ before: doc }: Preview): boolean => {
  const tables = byId(doc.tables);
  const seated = doc.guests.filter((guest) => guest.tableId !== null);
  const waiting = doc.guests.filter((guest) => guest.tableId === null && guest.status !== 'absent');
  const isLocked = (guest: Guest): boolean =>
    guest.locked || Boolean(tables.get(guest.tableId ?? '')?.locked);
  return seated.length < waiting.length && seated.every(isLocked);
});

/** Whether a guest has a saved seat that the run means to keep. */
export const isSettledIn =
  ({ before, request }: Preview) =>
  ({ id }: Guest): boolean =>
    request.options.mode !== 'startOver' && Boolean(byId(before.guests).get(id)?.tableId);

/** Whether the event has changed, in anything that bears on the seating, since the preview was made. */
export const isStale = ({ before }: Preview, doc: EventDocument): boolean => !isSamePlan(before, doc);

/** The one edit that saves a preview together with its remedies and wishes. */
export function applyPreview(doc: EventDocument, preview: Preview): EventDocument {
  if (isStale(preview, doc)) throw new Refusal('autoSeat.stale.title');
  return { ...doc, ...Object.fromEntries(PLAN_PARTS.map((part) => [part, preview.after[part]])) };
}
