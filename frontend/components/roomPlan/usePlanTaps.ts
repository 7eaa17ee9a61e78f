import { useSeatingActions } from '@/components/seating';
import { seatedAt } from '@/domain/event/lookup';
import type { EventDocument, Guest } from '@/domain/event/schema';
import { aim, middleOf } from '@/domain/floorPlan/camera';
import type { CloseUp } from '@/domain/floorPlan/drawing/closeUp';
import { DETAIL } from '@/domain/floorPlan/drawing/view';
import type { Hit } from '@/domain/floorPlan/hitTest';
import { findItem, itemName } from '@/domain/floorPlan/items';
import type { Landing } from '@/domain/floorPlan/people/landing';
import { useT } from '@/hooks/useT';
import { showToast } from '@/stores/toast';

import type { PlanCamera } from './canvas/useCamera';
import { isStillClose } from './canvas/useCloseUp';
import { focusOnNewChair, focusOnTable } from './focus';
import { swapNames } from './itemActions';
import type { PlanState } from './usePlanState';

export interface PlanTaps {
  /** Seats or swaps what is in hand, and otherwise selects. */
  onTap: (hit: Hit | null) => void;
  /** A finger has rested on furniture in People, as if to move it. */
  onHoldItem: (hit: Hit) => void;
  /** Guests who were dragged have been let go. */
  onLand: (guests: readonly Guest[], landing: Landing) => Promise<void>;
}

export function usePlanTaps(
  doc: EventDocument,
  camera: PlanCamera,
  state: PlanState,
  closeUp: CloseUp | null,
): PlanTaps {
  const { mode, focus, subject, setFocus, setMode } = state;
  const t = useT();
  const { seat, swap, unseat, swapTables } = useSeatingActions();
  const sitterOn = ({ id, seatIndex }: Hit): Guest | undefined =>
    seatedAt(doc, id).find((guest) => guest.seatIndex === seatIndex);

  async function place(guests: readonly Guest[], hit: Hit): Promise<void> {
    const guestIds = guests.map((guest) => guest.id);
    const partner = focus?.on === 'swap' ? sitterOn(hit) : undefined;
    const target = { tableId: hit.id, seatIndex: hit.seatIndex };
    if (await (partner ? swap(guestIds[0], partner.id) : seat(guestIds, target)))
      setFocus(focus?.on === 'tray' ? { on: 'tray', guestIds: [] } : focusOnNewChair(guests[0]));
  }

  async function swapWithTable(tableId: string, what: 'guests' | 'names', otherId: string): Promise<void> {
    if (otherId === tableId) return;
    if (what === 'names' ? swapNames(doc, tableId, otherId) : await swapTables(tableId, otherId))
      setFocus(null);
  }

  function select(hit: Hit): void {
    const { seatIndex, ...ref } = hit;
    // While the room is drawn, an empty chair too small to aim at is just part of its table.
    const isFurniture = mode === 'room' && !sitterOn(hit) && camera.heading().scale < DETAIL.fingerWide;
    setFocus(seatIndex === undefined || isFurniture ? { on: 'item', ref } : { on: 'chair', ref, seatIndex });
  }

  function onTap(hit: Hit | null): void {
    const table = hit?.kind === 'table' ? findItem(doc, hit) : undefined;
    const guests = subject?.guests ?? [];
    if (focus?.on === 'swapTables') {
      if (table) void swapWithTable(focus.ref.id, focus.what, table.id);
    } else if (guests.length > 0) {
      if (!hit || !table) return;
      // A swap needs a chair, so a tap on a table goes close enough to read who sits there.
      if (focus?.on === 'swap' && hit.seatIndex === undefined)
        camera.glideTo(
          aim(table, middleOf(camera.limits.frame), Math.max(DETAIL.names, camera.heading().scale)),
        );
      else void place(guests, hit);
    } else if (hit && (table || mode === 'room')) select(hit);
    else if (focus?.on !== 'tray' && focus?.on !== 'find') setFocus(null);
  }

  function onHoldItem({ kind, id }: Hit): void {
    const item = findItem(doc, { kind, id });
    const toRoom = (): void => {
      setMode('room');
      setFocus({ on: 'item', ref: { kind, id } });
    };
    if (item)
      showToast(t('roomPlan.mode.staysPut', { name: itemName(item, t) }), {
        action: { label: t('roomPlan.mode.toRoom'), onPress: toRoom },
      });
  }

  async function onLand(guests: readonly Guest[], landing: Landing): Promise<void> {
    const guestIds = guests.map((guest) => guest.id);
    const isDone = await (landing.kind === 'unseat'
      ? unseat(guestIds)
      : landing.kind === 'swap'
        ? swap(guestIds[0], landing.partner.id)
        : seat(guestIds, { tableId: landing.table.id, seatIndex: landing.seatIndex }));
    if (!isDone) return;
    // A close-up goes with the guest, so that the next move can follow.
    const table = landing.kind === 'unseat' ? subject?.item : landing.table;
    if (table && (focus?.on === 'item' || focus?.on === 'chair'))
      setFocus(isStillClose(closeUp, camera.heading()) ? focusOnTable(table.id) : null);
    else if (focus?.on === 'tray') setFocus({ on: 'tray', guestIds: [] });
    else if (focus?.on === 'move' || focus?.on === 'swap') setFocus(null);
  }

  return { onTap, onHoldItem, onLand };
}
