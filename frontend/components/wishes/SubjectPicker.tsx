import { type ReactElement, useCallback, useMemo } from 'react';

import { CIRCLE_ICON } from '@/components/circles/looks';
import { GuestRow } from '@/components/guests/GuestRow';
import { SearchSheet } from '@/components/seating/SearchSheet';
import { ListRow } from '@/components/ui';
import type { EventDocument } from '@/domain/event/schema';
import { listGuests, narrow, sortedCircles, sortedGroups } from '@/domain/guests/listing';
import { foldedName, searchFor } from '@/domain/guests/names';
import { attendingOf, type WishSubject } from '@/domain/wishes/subjects';
import { useT } from '@/hooks/useT';

interface SubjectPickerProps {
  doc: EventDocument;
  onPick: (subject: WishSubject) => void;
  onClose: () => void;
}

/** Chooses whom a wish is about: a circle, a guest or a group. */
export function SubjectPicker({ doc, onPick, onClose }: SubjectPickerProps): ReactElement {
  const t = useT();
  const guests = useMemo(
    () => listGuests(doc, 'name', t.language).filter(({ guest }) => guest.status !== 'absent'),
    [doc, t],
  );
  const find = useCallback(
    (query: string) => {
      const matches = searchFor(query);
      const found = (items: readonly { id: string; name: string }[], field: 'circleId' | 'groupId') =>
        items
          .filter((item) => matches(foldedName(item)))
          .map(({ id, name }) => ({ key: `${field}:${id}`, name, subject: { [field]: id } as WishSubject }));
      const circles = found(sortedCircles(doc.circles, t.language), 'circleId');
      const groups = found(sortedGroups(doc.groups, t.language), 'groupId');
      // Most wishes are a guest's. But a search also finds a circle's members, who would bury the circle.
      return query === ''
        ? [...guests, ...groups, ...circles]
        : [...circles, ...groups, ...narrow(guests, query)];
    },
    [doc, guests, t],
  );
  return (
    <SearchSheet
      title={t('circles.wishes.aboutWhom')}
      searchLabel={t('circles.wishes.searchSubjects')}
      emptyMessage={t('guests.list.emptyTitle')}
      find={find}
      renderItem={(item) =>
        'guest' in item ? (
          <GuestRow hidesReply entry={item} onPress={(guestId) => onPick({ guestId })} />
        ) : (
          <ListRow
            icon={item.subject.circleId ? CIRCLE_ICON : 'people'}
            tone="accent"
            title={item.name}
            meta={[
              t(item.subject.circleId ? 'circles.one' : 'guests.field.group'),
              t('common.guests', { count: attendingOf(doc, item.subject).length }),
            ].join(' · ')}
            lines={1}
            onPress={() => onPick(item.subject)}
          />
        )
      }
      onClose={onClose}
    />
  );
}
