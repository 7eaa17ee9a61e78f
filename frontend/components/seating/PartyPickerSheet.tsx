import { type ReactElement, useCallback } from 'react';

import { ListRow, PersonRow } from '@/components/ui';
import { byId, seatedAt } from '@/domain/event/lookup';
import type { Guest, Table } from '@/domain/event/schema';
import { tablesInOrder } from '@/domain/floorPlan/tableOrder';
import { fullName } from '@/domain/guests/names';
import {
  candidatesFor,
  groupOf,
  partiesToSwapAt,
  type Party,
  partyName,
  swapPartners,
} from '@/domain/seating/byHand';
import { guestSearch } from '@/domain/seating/byHand/parties';
import { tableNames } from '@/domain/event/naming';
import { useEvent } from '@/hooks/useEvent';
import { useT } from '@/hooks/useT';

import { SearchSheet } from './SearchSheet';
import { useSeatingActions } from './useSeatingActions';

interface PickerProps {
  title: string;
  subtitle?: string;
  find: (query: string) => readonly Party[];
  /** Resolves to true when the sheet has done its job. */
  onPick: (guestIds: string[]) => Promise<boolean>;
  /** Called before `onClose`, once it has. */
  onPicked?: () => void;
  onClose: () => void;
}

function Picker({ onPick, onPicked, ...sheet }: PickerProps): ReactElement {
  const t = useT();
  const pick = async ({ guests }: Party): Promise<void> => {
    if (!(await onPick(guests.map((guest) => guest.id)))) return;
    onPicked?.();
    sheet.onClose();
  };
  return (
    <SearchSheet
      {...sheet}
      searchLabel={t('seating.picker.searchGuests')}
      emptyMessage={t('seating.picker.nobody')}
      renderItem={(party) => <PartyRow party={party} onPress={() => pick(party)} />}
    />
  );
}

/** A guest or a group, with where they sit. */
function PartyRow({ party, onPress }: { party: Party; onPress: () => void }): ReactElement {
  const t = useT();
  const doc = useEvent();
  const { group, guests } = party;
  const tables = guests.flatMap((guest) => byId(doc.tables).get(guest.tableId ?? '') ?? []);
  const where = tables.length > 0 ? tableNames(tables, t) : t('common.unseated');
  const tone = tables.length > 0 ? 'quiet' : 'action';
  if (group) {
    const meta = `${t('common.guests', { count: guests.length })} · ${where}`;
    return <ListRow icon="people" tone="accent" title={group.name} meta={meta} lines={1} onPress={onPress} />;
  }
  const meta = [where, guests[0].locked && t('common.locked'), groupOf(doc, guests[0])?.name].filter(Boolean);
  return <PersonRow tone={tone} title={fullName(guests[0])} meta={meta.join(' · ')} onPress={onPress} />;
}

interface PartyPickerProps {
  table: Table;
  seatIndex?: number;
  onClose: () => void;
}

/** Seats a guest or group, chosen from a list, at one table. */
export function PartyPickerSheet({ table, seatIndex, onClose }: PartyPickerProps): ReactElement {
  const t = useT();
  const doc = useEvent();
  const { seat } = useSeatingActions();
  const find = useCallback((query: string) => candidatesFor(doc, table.id, query), [doc, table.id]);
  return (
    <Picker
      title={t('seating.picker.seatAt', { table: table.name })}
      subtitle={
        seatIndex === undefined
          ? t('seating.free', { count: Math.max(0, table.seats - seatedAt(doc, table.id).length) })
          : t('common.chair', { number: seatIndex + 1 })
      }
      find={find}
      onPick={(guestIds) => seat(guestIds, { tableId: table.id, seatIndex })}
      onClose={onClose}
    />
  );
}

interface SwapPickerProps {
  guest: Guest;
  onClose: () => void;
  onSwapped?: () => void;
}

/** Swaps a guest with another, chosen from a list. */
export function SwapPickerSheet({ guest, onClose, onSwapped }: SwapPickerProps): ReactElement {
  const t = useT();
  const doc = useEvent();
  const { swap } = useSeatingActions();
  const find = useCallback((query: string) => swapPartners(doc, guest, query), [doc, guest]);
  const title = t('seating.picker.swapWith', { name: fullName(guest) });
  return (
    <Picker
      title={title}
      find={find}
      onPick={([otherId]) => swap(guest.id, otherId)}
      onPicked={onSwapped}
      onClose={onClose}
    />
  );
}

interface SwapPartyProps extends Omit<SwapPickerProps, 'guest'> {
  /** Those of one group who share a table. */
  party: Party;
}

/** Swaps a party with one at another table, chosen from those with which everyone keeps a chair. */
export function SwapPartySheet({ party, onClose, onSwapped }: SwapPartyProps): ReactElement {
  const t = useT();
  const doc = useEvent();
  const { swapParties } = useSeatingActions();
  const guestIds = party.guests.map(({ id }) => id);
  const find = (query: string): Party[] => {
    const matches = guestSearch(doc, query);
    return tablesInOrder(doc, t.language)
      .flatMap((table) => partiesToSwapAt(doc, guestIds, table))
      .filter(({ guests }) => guests.some(matches));
  };
  const title = t('seating.picker.swapWith', { name: partyName(party) });
  return (
    <Picker
      title={title}
      find={find}
      onPick={(ids) => swapParties(guestIds, ids)}
      onPicked={onSwapped}
      onClose={onClose}
    />
  );
}
