import { type ReactElement, useState } from 'react';

import { GuestsPicker, type Ticks } from '@/components/guests/GuestPicker';
import { mayOverrideLocks } from '@/components/seating/editByHand';
import { Button, Chip, FieldFrame, Sheet, Stepper, Text } from '@/components/ui';
import { mayAsk } from '@/components/wishes/mayAsk';
import { LIMITS } from '@/constants/limits';
import {
  addOwnTable,
  likelyGuests,
  ownTableCount,
  type OwnTableKind,
  seatsWanted,
} from '@/domain/circles/ownTables';
import type { Edit, Guest } from '@/domain/event/schema';
import { fullName } from '@/domain/guests/names';
import { partyOf } from '@/domain/seating/byHand';
import { useEdit } from '@/hooks/useEdit';
import { useEvent } from '@/hooks/useEvent';
import { useT } from '@/hooks/useT';
import { confirmDiscard } from '@/stores/dialog';
import { getEvent } from '@/stores/library';

import { ChipRow } from './ChipRow';

const USUAL_SEATS = 6;
const MOST_SEATS = { head: LIMITS.seatsAtTable, children: 12 };
const MOST_NAMED = 30;

const isComing = (guest: Guest): boolean => guest.status !== 'absent';

/** A seat for everyone, at as few tables as will do. */
function seatsFor(kind: OwnTableKind, guests: number): number {
  if (guests === 0) return USUAL_SEATS;
  const tables = kind === 'head' ? 1 : Math.ceil(guests / MOST_SEATS[kind]);
  return Math.min(MOST_SEATS[kind], Math.max(2, Math.ceil(guests / tables)));
}

interface AddReservedTableSheetProps {
  kind: OwnTableKind;
  onAdded?: (tableId: string) => void;
  onClose: () => void;
}

/** Adds a head table or a children's table with its circle, in one step. */
export function AddReservedTableSheet({ kind, onAdded, onClose }: AddReservedTableSheetProps): ReactElement {
  const t = useT();
  const doc = useEvent();
  const store = useEdit();
  const [suggested] = useState(() => likelyGuests(doc, kind, t).map(({ id }) => id));
  const [guestIds, setGuestIds] = useState(suggested);
  const [pickedHostIds, setHostIds] = useState<readonly string[]>([]);
  const [chosenSeats, setSeats] = useState<number | null>(null);
  const [isPicking, setPicking] = useState(false);

  const guests = partyOf(doc, guestIds);
  const hostIds = pickedHostIds.filter((id) => guestIds.includes(id));
  const seats = chosenSeats ?? seatsFor(kind, seatsWanted(doc, kind, guests.length, t));
  const order = { kind, guestIds, hostIds, seats };
  const count = ownTableCount(doc, order, t);
  const label = kind === 'head' ? t('circles.own.addHead') : t('circles.own.addChildren', { count });

  async function add(): Promise<void> {
    const edit: Edit = (now) => addOwnTable(now, order, t);
    const said = t(guests.length > hostIds.length ? 'circles.own.addedToSeat' : 'circles.own.added');
    if (!(await mayAsk(doc, edit, t)) || !(await mayOverrideLocks(doc, edit))) return;
    onClose();
    if (store(label, edit, said) !== 'changed') return;
    const added = getEvent(doc.event.id)?.tables.at(-count);
    if (added) onAdded?.(added.id);
  }

  const choose = ({ added, removed }: Ticks): void =>
    setGuestIds([...guestIds.filter((id) => !removed.includes(id)), ...added]);

  async function close(): Promise<void> {
    if (guestIds === suggested || (await confirmDiscard())) onClose();
  }

  return (
    <>
      <Sheet
        title={t(kind === 'head' ? 'circles.given.headTable' : 'circles.given.childrensTable')}
        subtitle={t(`circles.own.about.${kind}`)}
        onClose={close}
        footer={<Button variant="primary" label={label} onPress={add} />}
      >
        <FieldFrame label={t('circles.own.who')}>
          {kind === 'children' && guests.length > 0 && (
            <Text>{t.list(guests.map(fullName), MOST_NAMED)}</Text>
          )}
          <Button icon="people-outline" label={t('guests.chooseGuests')} onPress={() => setPicking(true)} />
        </FieldFrame>
        {kind === 'head' && guests.length > 0 && (
          <FieldFrame label={t('circles.own.hosts')} hint={t('circles.own.hostsHint')}>
            <ChipRow>
              {guests.slice(0, MOST_NAMED).map((guest) => {
                const isHost = hostIds.includes(guest.id);
                return (
                  <Chip
                    key={guest.id}
                    label={fullName(guest)}
                    icon={isHost ? 'star' : 'star-outline'}
                    selected={isHost}
                    onPress={() =>
                      setHostIds(isHost ? hostIds.filter((id) => id !== guest.id) : [...hostIds, guest.id])
                    }
                  />
                );
              })}
            </ChipRow>
          </FieldFrame>
        )}
        <Stepper
          label={t('circles.own.seats')}
          value={seats}
          min={Math.max(2, hostIds.length)}
          max={LIMITS.seatsAtTable}
          onChange={setSeats}
        />
      </Sheet>
      {isPicking && (
        <GuestsPicker
          doc={doc}
          title={t('circles.own.who')}
          offers={isComing}
          chosen={guestIds}
          onChange={choose}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
