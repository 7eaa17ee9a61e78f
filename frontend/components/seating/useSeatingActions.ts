import { router } from 'expo-router';
import { useMemo } from 'react';

import { eventRoute } from '@/constants/routes';
import type { EventDocument, Guest, Table } from '@/domain/event/schema';
import { setGuestsLocked, setTableLocked } from '@/domain/seating/byHand';
import { guestNames } from '@/domain/event/naming';
import { useEventId } from '@/hooks/useEvent';
import { editEvent } from '@/stores/editing';
import { getEvent } from '@/stores/library';
import { currentT } from '@/stores/preferences';

import { type Place, seatByHand, unseatByHand } from './handSeating';
import { swapPartiesByHand, swapTablesByHand } from './handSwaps';

/** Each promise is false when the planner backed out or was told why it cannot be done. */
export interface SeatingActions {
  /** Seats or moves guests. With no place, the app picks the first table with room. */
  seat: (guestIds: readonly string[], place?: Place) => Promise<boolean>;
  swap: (guestAId: string, guestBId: string) => Promise<boolean>;
  swapParties: (guestIdsA: readonly string[], guestIdsB: readonly string[]) => Promise<boolean>;
  /** Two tables' guests change tables. */
  swapTables: (tableAId: string, tableBId: string) => Promise<boolean>;
  unseat: (guestIds: readonly string[]) => Promise<boolean>;
  lockSeat: (guest: Guest, locked: boolean) => void;
  lockTable: (table: Table, locked: boolean) => void;
  /** Opens the preview for these tables. */
  recalculate: (tableIds: readonly string[]) => void;
}

function actionsFor(eventId: string): SeatingActions {
  const onEvent =
    <Rest extends unknown[]>(act: (doc: EventDocument, ...rest: Rest) => Promise<boolean>) =>
    async (...rest: Rest): Promise<boolean> => {
      const doc = getEvent(eventId);
      return doc ? act(doc, ...rest) : false;
    };
  const lockStep = (name: string, locked: boolean): string =>
    currentT()(locked ? 'seating.step.lock' : 'seating.step.unlock', { name });

  return {
    seat: onEvent(seatByHand),
    swap: onEvent((doc, guestAId: string, guestBId: string) =>
      swapPartiesByHand(doc, [guestAId], [guestBId]),
    ),
    swapParties: onEvent(swapPartiesByHand),
    swapTables: onEvent(swapTablesByHand),
    unseat: onEvent(unseatByHand),
    lockSeat: (guest, locked) =>
      editEvent(eventId, lockStep(guestNames([guest], currentT()), locked), (doc) =>
        setGuestsLocked(doc, [guest.id], locked),
      ),
    lockTable: (table, locked) =>
      editEvent(eventId, lockStep(table.name, locked), (doc) => setTableLocked(doc, table.id, locked)),
    recalculate: (tableIds) =>
      router.push(eventRoute(eventId, 'auto-seat', { tables: tableIds.join(','), run: '1' })),
  };
}

/** The hand edits of the open event. The object never changes, so rows can hold it without rendering again. */
export function useSeatingActions(): SeatingActions {
  const eventId = useEventId();
  return useMemo(() => actionsFor(eventId), [eventId]);
}
