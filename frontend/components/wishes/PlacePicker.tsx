import { type ReactElement, useCallback } from 'react';

import { SearchSheet } from '@/components/seating/SearchSheet';
import { ListRow } from '@/components/ui';
import type { EventDocument } from '@/domain/event/schema';
import { isTable, itemName } from '@/domain/floorPlan/items';
import { tablesInOrder } from '@/domain/floorPlan/tableOrder';
import { foldText, searchFor } from '@/domain/guests/names';
import { useT } from '@/hooks/useT';

interface PlacePickerProps {
  doc: EventDocument;
  title: string;
  subtitle: string;
  onPick: (placeId: string) => void;
  onClose: () => void;
}

/** Chooses a room element or a table. */
export function PlacePicker({ doc, onPick, ...sheet }: PlacePickerProps): ReactElement {
  const t = useT();
  const find = useCallback(
    (query: string) => {
      const matches = searchFor(query);
      return [...doc.roomElements, ...tablesInOrder(doc, t.language)]
        .map((item) => ({ key: item.id, item, name: itemName(item, t) }))
        .filter(({ name }) => matches(foldText(name)));
    },
    [doc, t],
  );
  return (
    <SearchSheet
      {...sheet}
      searchLabel={t('circles.wishes.searchPlaces')}
      emptyMessage={t('circles.wishes.noPlaces')}
      find={find}
      renderItem={({ item, name }) => (
        <ListRow
          icon={isTable(item) ? 'ellipse-outline' : 'location-outline'}
          tone={isTable(item) ? 'quiet' : 'accent'}
          title={name}
          lines={1}
          onPress={() => onPick(item.id)}
        />
      )}
    />
  );
}
