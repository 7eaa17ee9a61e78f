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
  /** `found` glides the chair to the middle of the canvas, and up close unless the zoom is to be kept. */
  | { on: 'chair'; ref: ItemRef; seatIndex: number; found?: boolean; keepsZoom?: boolean }
  | { on: 'tray'; guestIds: readonly string[] }
  | { on: 'move'; guestIds: readonly string[] }
  | { on: 'swap'; guestIds: readonly [string] };

/** A seated guest's chair, or the tray with a guest who has none in hand. */
export function focusOnGuest(guest: Guest | undefined): Focus | null {
  if (!guest || guest.status === 'absent') return null;
  if (guest.tableId === null) return { on: 'tray', guestIds: [guest.id] };
  return {
    on: 'chair',
    ref: { kind: 'table', id: guest.tableId },
    seatIndex: guest.seatIndex ?? 0,
    found: true,
  };
}

/** The chair that a guest has just been given. */
export function focusOnNewChair({ eventId, id }: Guest): Focus | null {
  const focus = focusOnGuest(byId(getEvent(eventId)?.guests ?? []).get(id));
  return focus?.on === 'chair' ? { ...focus, keepsZoom: true } : null;
}

/** A focus with what it refers to looked up. */
export interface Subject {
  item: PlanItem | null;
  seatIndex: number | null;
  /** The guests in hand. */
  guests: Guest[];
  /** What must stay in view. */
  box: Box | null;
}

const NOTHING: Subject = { item: null, seatIndex: null, guests: [], box: null };

function itemSubject(doc: EventDocument, ref: ItemRef, seatIndex: number | null): Subject | null {
  const item = findItem(doc, ref);
  if (!item) return null;
  if (seatIndex === null || !isTable(item)) return { ...NOTHING, item, box: itemBounds(item) };
  const chair = chairsAt(item, doc.guests).find((other) => other.seatIndex === seatIndex);
  return chair
    ? { ...NOTHING, item, seatIndex, box: boxAround(chair, { width: CHAIR, height: CHAIR }) }
    : null;
}

/** Null when there is no focus, or when an edit or an undo has taken away what it was about. */
export function subjectOf(doc: EventDocument, focus: Focus | null): Subject | null {
  if (!focus) return null;
  if ('ref' in focus) return itemSubject(doc, focus.ref, focus.on === 'chair' ? focus.seatIndex : null);
  const guests = focus.guestIds.flatMap((id) => byId(doc.guests).get(id) ?? []);
  if (focus.on === 'tray') return { ...NOTHING, guests: guests.filter((guest) => guest.tableId === null) };
  if (guests.length === 0) return null;
  const { tableId, seatIndex } = guests[0];
  const chair = tableId === null ? null : itemSubject(doc, { kind: 'table', id: tableId }, seatIndex);
  return { ...(chair ?? NOTHING), guests, box: null };
}
