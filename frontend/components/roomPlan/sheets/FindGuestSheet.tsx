import { type ReactElement, useCallback, useMemo } from 'react';

import { PartyRow } from '@/components/seating';
import { SearchSheet } from '@/components/seating/SearchSheet';
import { attendingGuests } from '@/domain/event/lookup';
import { fullName, sortedByName } from '@/domain/guests/names';
import { guestSearch } from '@/domain/seating/byHand/parties';
import { useEvent } from '@/hooks/useEvent';
import { useT } from '@/hooks/useT';

import { type Focus, focusOnGuest } from '../focus';

interface FindGuestSheetProps {
  onChoose: (focus: Focus | null) => void;
  onClose: () => void;
}

export function FindGuestSheet({ onChoose, onClose }: FindGuestSheetProps): ReactElement {
  const t = useT();
  const doc = useEvent();
  const { guests } = doc;
  const everyone = useMemo(() => {
    const rows = attendingGuests({ guests }).map((guest) => ({
      key: guest.id,
      name: fullName(guest),
      group: null,
      guests: [guest],
    }));
    return sortedByName(rows, t.language);
  }, [guests, t.language]);
  const find = useCallback(
    (query: string) => {
      const matches = guestSearch(doc, query);
      return everyone.filter(({ guests }) => matches(guests[0]));
    },
    [doc, everyone],
  );
  return (
    <SearchSheet
      title={t('roomPlan.find.title')}
      searchLabel={t('seating.picker.searchGuests')}
      emptyMessage={t('roomPlan.find.nobody')}
      find={find}
      renderItem={(party) => (
        <PartyRow party={party} onPress={() => onChoose(focusOnGuest(party.guests[0]))} />
      )}
      onClose={onClose}
    />
  );
}
