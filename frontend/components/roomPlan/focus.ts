import { byId } from '@/domain/event/lookup';
import type { EventDocument, Guest } from '@/domain/event/schema';
import { chairsAt } from '@/domain/floorPlan/chairs';
import { type Box, boxAround } from '@/domain/floorPlan/geometry';
import { findItem, isTable, itemBounds, type ItemRef, type PlanItem } from '@/domain/floorPlan/items';
import { CHAIR } from '@/domain/floorPlan/tableLayout';
import { getEvent } from '@/stores/library';

/** What the docked sheet is about. It is view state: never saved, and never an undo step. */
export type Focus =
  | { on: 'item'; ref: ItemRef }
  | { on: 'chair'; ref: ItemRef; seatIndex: number }
  /** `shownId` is the match whose chair the plan shows. */
  | { on: 'find'; shownId?: string }
  | { on: 'tray'; guestIds: readonly string[] }
  | { on: 'move'; guestIds: readonly string[] }
  | { on: 'swap'; guestIds: readonly [string] }
  | { on: 'swapTables'; ref: ItemRef; what: 'guests' | 'names' };

export const focusOnTable = (id: string): Focus => ({ on: 'item', ref: { kind: 'table', id } });

/** A seated guest's chair, or the tray with a guest who has none in hand. */
export function focusOnGuest(guest: Guest | undefined): Focus | null {
  if (!guest || guest.status === 'absent') return null;
  if (guest.tableId === null) return { on: 'tray', guestIds: [guest.id] };
  return { on: 'chair', ref: { kind: 'table', id: guest.tableId }, seatIndex: guest.seatIndex ?? 0 };
}

/** The chair that a guest has just been given. */
export function focusOnNewChair({ eventId, id }: Guest): Focus | null {
  const focus = focusOnGuest(byId(getEvent(eventId)?.guests ?? []).get(id));
  return focus?.on === 'chair' ? focus : null;
}

/** A focus with what it refers to looked up. */
export interface Subject {
  item: PlanItem | null;
  seatIndex: number | null;
  /** Who sits on that chair. */
  sitter: Guest | null;
  /** The guests in hand. */
  guests: Guest[];
  /** What must stay in view. */
  box: Box | null;
}

const NOTHING: Subject = { item: null, seatIndex: null, sitter: null, guests: [], box: null };

function itemSubject(doc: EventDocument, ref: ItemRef, seatIndex: number | null): Subject | null {
  const item = findItem(doc, ref);
  if (!item) return null;
  if (seatIndex === null || !isTable(item)) return { ...NOTHING, item, box: itemBounds(item) };
  const chair = chairsAt(item, doc.guests).find((other) => other.seatIndex === seatIndex);
  const box = chair && boxAround(chair, { width: CHAIR, height: CHAIR });
  return box ? { ...NOTHING, item, seatIndex, sitter: chair.guest, box } : null;
}

function chairSubject(doc: EventDocument, guest: Guest | undefined): Subject {
  const chair = guest?.tableId && itemSubject(doc, { kind: 'table', id: guest.tableId }, guest.seatIndex);
  return chair || NOTHING;
}

/** Null when there is no focus, or when an edit or an undo has taken away what it was about. */
export function subjectOf(doc: EventDocument, focus: Focus | null): Subject | null {
  if (!focus) return null;
  if (focus.on === 'find') return chairSubject(doc, byId(doc.guests).get(focus.shownId ?? ''));
  if ('ref' in focus) {
    const subject = itemSubject(doc, focus.ref, focus.on === 'chair' ? focus.seatIndex : null);
    return subject && focus.on === 'swapTables' ? { ...subject, box: null } : subject;
  }
  const guests = focus.guestIds.flatMap((id) => byId(doc.guests).get(id) ?? []);
  if (focus.on === 'tray') return { ...NOTHING, guests: guests.filter((guest) => guest.tableId === null) };
  return guests.length === 0 ? null : { ...chairSubject(doc, guests[0]), guests, box: null };
}
