import type { Guest, Table } from '@/domain/event/schema';
import type { PartyRow } from '@/domain/seating/preview/diff';
import type { Choice, Preview } from '@/domain/seating/preview/preview';
import type { WishSubject } from '@/domain/wishes/subjects';

export type OpenSheet =
  /** A table's rows, or with no table those of the guests who have no seat. */
  | { kind: 'table'; tableId: string | null }
  | { kind: 'party'; row: PartyRow }
  /** With a table, only its parties are offered. */
  | { kind: 'swapParty'; party: readonly Guest[]; table?: Table }
  | { kind: 'swapTable'; table: Table }
  | { kind: 'wish'; about: WishSubject }
  | { kind: 'choices' };

/** What every sheet of the preview is given. */
export interface SheetProps {
  preview: Preview;
  onOpen: (sheet: OpenSheet) => void;
  onChoose: (choice: Choice) => void;
  onClose: () => void;
}
