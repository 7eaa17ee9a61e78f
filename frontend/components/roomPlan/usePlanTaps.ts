import { useSeatingActions } from '@/components/seating';
import { seatedAt } from '@/domain/event/lookup';
import type { EventDocument } from '@/domain/event/schema';
import { aim, middleOf } from '@/domain/floorPlan/camera';
import { DETAIL } from '@/domain/floorPlan/drawing/view';
import type { Hit } from '@/domain/floorPlan/hitTest';
import { findItem } from '@/domain/floorPlan/items';

import type { PlanCamera } from './canvas/useCamera';
import { type Focus, focusOnNewChair, type Subject } from './focus';

interface Editor {
  doc: EventDocument;
  camera: PlanCamera;
  focus: Focus | null;
  subject: Subject | null;
  setFocus: (focus: Focus | null) => void;
}

/** What a tap on the plan does: it seats or swaps the guests in hand, and otherwise selects. */
export function usePlanTaps({ doc, camera, focus, subject, setFocus }: Editor): (hit: Hit | null) => void {
  const { seat, swap } = useSeatingActions();
  const guests = subject?.guests ?? [];
  const guestIds = guests.map((guest) => guest.id);

  async function place({ id: tableId, seatIndex }: Hit): Promise<void> {
    const partner =
      focus?.on === 'swap'
        ? seatedAt(doc, tableId).find((guest) => guest.seatIndex === seatIndex)
        : undefined;
    const isDone = await (partner ? swap(guestIds[0], partner.id) : seat(guestIds, { tableId, seatIndex }));
    if (isDone) setFocus(focus?.on === 'tray' ? { on: 'tray', guestIds: [] } : focusOnNewChair(guests[0]));
  }

  return (hit) => {
    const item = hit && findItem(doc, hit);
    if (guestIds.length > 0) {
      if (!item || hit.kind !== 'table') return;
      // A swap needs a chair, so a tap on a table goes close enough to read who sits there.
      if (focus?.on === 'swap' && hit.seatIndex === undefined)
        camera.glideTo(
          aim(item, middleOf(camera.limits.frame), Math.max(DETAIL.names, camera.heading().scale)),
        );
      else void place(hit);
    } else if (hit) {
      const { seatIndex, ...ref } = hit;
      setFocus(seatIndex === undefined ? { on: 'item', ref } : { on: 'chair', ref, seatIndex });
    } else if (focus?.on !== 'tray') setFocus(null);
  };
}
