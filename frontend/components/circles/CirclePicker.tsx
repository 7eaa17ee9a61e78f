import { type ReactElement, useCallback } from 'react';

import { SearchSheet } from '@/components/seating/SearchSheet';
import { ListRow } from '@/components/ui';
import { LIMITS } from '@/constants/limits';
import { blankCircle, circleNamed } from '@/domain/circles/edits';
import type { Circle, EventDocument } from '@/domain/event/schema';
import { sortedCircles } from '@/domain/guests/listing';
import { foldedName, searchFor } from '@/domain/guests/names';
import { useT } from '@/hooks/useT';

import { circleIcon, describeCircle } from './looks';

interface CirclePickerProps {
  doc: EventDocument;
  title: string;
  subtitle?: string;
  isTicked: (circle: Circle) => boolean;
  /** The circle may be a new one, which `withCircle` adds to the event. */
  onPick: (circle: Circle) => void;
  footer?: ReactElement;
  onClose: () => void;
}

/** Chooses a circle, or makes one of the name that is typed. */
export function CirclePicker({ doc, isTicked, onPick, ...sheet }: CirclePickerProps): ReactElement {
  const t = useT();
  const find = useCallback(
    (query: string) => {
      const matches = searchFor(query);
      const found = sortedCircles(doc.circles, t.language)
        .filter((circle) => matches(foldedName(circle)))
        .map((circle) => ({ key: `circle:${circle.id}`, circle, isNew: false }));
      const name = query.trim().slice(0, LIMITS.nameLength);
      if (name === '' || circleNamed(doc, name)) return found;
      return [...found, { key: 'new', circle: blankCircle(doc, name), isNew: true }];
    },
    [doc, t],
  );
  return (
    <SearchSheet
      {...sheet}
      searchLabel={t('circles.picker.search')}
      emptyMessage={t('circles.picker.empty')}
      find={find}
      renderItem={({ circle, isNew }) =>
        isNew ? (
          <ListRow
            icon="add"
            title={t('circles.picker.create', { name: circle.name })}
            onPress={() => onPick(circle)}
          />
        ) : (
          <ListRow
            icon={circleIcon(circle)}
            tone="accent"
            title={circle.name}
            meta={describeCircle(doc, circle, t)}
            lines={2}
            checked={isTicked(circle)}
            onPress={() => onPick(circle)}
          />
        )
      }
    />
  );
}
