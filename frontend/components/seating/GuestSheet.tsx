import type { ReactElement, ReactNode } from 'react';

import { Sheet } from '@/components/ui';
import { byId } from '@/domain/event/lookup';
import { fullName } from '@/domain/guests/names';
import { tableOf } from '@/domain/seating/constraints';
import { useEvent } from '@/hooks/useEvent';
import { useT } from '@/hooks/useT';

import { GuestSeating } from './SeatDetails';
import { chairName } from './SeatRow';

interface GuestSheetProps {
  guestId: string;
  onClose: () => void;
  /** Further actions. */
  children?: ReactNode;
}

/** A guest's seat and its actions, over a list. */
export function GuestSheet({ guestId, onClose, children }: GuestSheetProps): ReactElement | null {
  const t = useT();
  const doc = useEvent();
  const guest = byId(doc.guests).get(guestId);
  if (!guest) return null;
  const table = tableOf(doc, guest);
  const subtitle = [table?.name, chairName(guest, table, t)].filter(Boolean).join(' · ');
  return (
    <Sheet title={fullName(guest)} subtitle={subtitle} onClose={onClose}>
      <GuestSeating guest={guest} onLeft={onClose}>
        {table && children}
      </GuestSeating>
    </Sheet>
  );
}
