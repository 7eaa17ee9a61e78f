import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SearchSheet } from '@/components/seating/SearchSheet';
import { Button, ListRow } from '@/components/ui';
import type { EventDocument, Guest } from '@/domain/event/schema';
import {
  type GroupedEntry,
  type ListEntry,
  listGuests,
  narrow,
  type Sort,
  underGroups,
} from '@/domain/guests/listing';
import { useT } from '@/hooks/useT';
import { space } from '@/theme';

import { GuestRow } from './GuestRow';

interface PickerProps {
  doc: EventDocument;
  title: string;
  /** Whom to list, where it is not everyone. Memoise it. */
  offers?: (guest: Guest) => boolean;
  onClose: () => void;
}

function useSearch({ doc, offers }: PickerProps, sort: Sort): (query: string) => ListEntry[] {
  const { language } = useT();
  const entries = useMemo(
    () => listGuests(doc, sort, language).filter(({ guest }) => offers?.(guest) ?? true),
    [doc, offers, sort, language],
  );
  return useCallback((query) => narrow(entries, query), [entries]);
}

/** Chooses one guest. */
export function GuestPicker(
  props: PickerProps & { subtitle: string; onPick: (guestId: string) => void },
): ReactElement {
  const { title, subtitle, onPick, onClose } = props;
  const t = useT();
  return (
    <SearchSheet
      {...{ title, subtitle, onClose }}
      searchLabel={t('guests.list.search')}
      emptyMessage={t('seating.picker.nobody')}
      find={useSearch(props, 'name')}
      renderItem={(entry) => <GuestRow hidesReply entry={entry} onPress={onPick} />}
    />
  );
}

export type Ticks = Record<'added' | 'removed', readonly string[]>;

interface GuestsPickerProps extends PickerProps {
  chosen: readonly string[];
  /** Lists guests under their groups, each of which can be ticked whole. */
  byGroup?: boolean;
  /** Called once, as the sheet closes, if anything changed. */
  onChange: (ticks: Ticks) => void;
}

/** Ticks any number of guests. However it is closed, the ticks are kept. */
export function GuestsPicker(props: GuestsPickerProps): ReactElement {
  const { title, chosen, byGroup, onChange, onClose } = props;
  const t = useT();
  const [before] = useState<ReadonlySet<string>>(() => new Set(chosen));
  const [ticked, setTicked] = useState(before);
  const search = useSearch(props, byGroup ? 'group' : 'name');
  const find = useCallback(
    (query: string): GroupedEntry[] => (byGroup ? underGroups(search(query)) : search(query)),
    [byGroup, search],
  );
  const toggle = useCallback((...guestIds: string[]) => {
    setTicked((now) => {
      const next = new Set(now);
      const isOff = guestIds.every((id) => now.has(id));
      guestIds.forEach((id) => (isOff ? next.delete(id) : next.add(id)));
      return next;
    });
  }, []);

  function close(): void {
    const added = [...ticked].filter((id) => !before.has(id));
    const removed = [...before].filter((id) => !ticked.has(id));
    onClose();
    if (added.length + removed.length > 0) onChange({ added, removed });
  }

  return (
    <SearchSheet
      title={title}
      subtitle={t('guests.list.selected', { count: ticked.size })}
      searchLabel={t('guests.list.search')}
      emptyMessage={t('seating.picker.nobody')}
      find={find}
      renderItem={(item) =>
        'guest' in item ? (
          <View style={item.isUnderGroup && styles.member}>
            <GuestRow entry={item} checked={ticked.has(item.key)} onPress={toggle} />
          </View>
        ) : (
          <ListRow
            icon="people"
            tone="accent"
            title={item.name}
            meta={t('common.guests', { count: item.guestIds.length })}
            lines={1}
            checked={item.guestIds.every((id) => ticked.has(id))}
            onPress={() => toggle(...item.guestIds)}
          />
        )
      }
      aboveMatches={(matches) => {
        const guestIds = matches.flatMap((item) => ('guest' in item ? item.key : []));
        if (guestIds.length < 2) return null;
        const label = guestIds.every((id) => ticked.has(id)) ? 'selectNone' : 'selectAll';
        return <Button compact label={t(`guests.list.${label}`)} onPress={() => toggle(...guestIds)} />;
      }}
      footer={<Button variant="primary" label={t('common.done')} onPress={close} />}
      onClose={close}
    />
  );
}

const styles = StyleSheet.create({ member: { paddingLeft: space.md } });
