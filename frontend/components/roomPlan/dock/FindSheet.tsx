import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, Keyboard } from 'react-native';

import { Icon, IconButton, PersonRow, SearchField, SheetSurface, Text } from '@/components/ui';
import { eventRoute } from '@/constants/routes';
import { byId } from '@/domain/event/lookup';
import type { Guest } from '@/domain/event/schema';
import { fullName } from '@/domain/guests/names';
import { groupOf } from '@/domain/seating/byHand';
import { useEvent } from '@/hooks/useEvent';
import { useT } from '@/hooks/useT';

import { type Focus, focusOnGuest } from '../focus';
import type { Search } from '../useFind';

function MatchRow({
  guest,
  isShown,
  onPress,
}: {
  guest: Guest;
  isShown: boolean;
  onPress: () => void;
}): ReactElement {
  const t = useT();
  const doc = useEvent();
  const table = byId(doc.tables).get(guest.tableId ?? '');
  const details = [
    table?.name ?? t(guest.status === 'absent' ? 'common.status.absent' : 'common.unseated'),
    guest.meal !== 'standard' && t(`common.meal.${guest.meal}`),
    groupOf(doc, guest)?.name,
    ...guest.circleIds.map((id) => byId(doc.circles).get(id)?.name),
  ];
  return (
    <PersonRow
      tone={isShown ? 'action' : 'quiet'}
      title={fullName(guest)}
      meta={details.filter(Boolean).join(' · ')}
      trailing={isShown && <Icon name="locate" tone="action" />}
      onPress={onPress}
    />
  );
}

interface FindSheetProps {
  search: Search;
  /** The match whose chair the plan shows. */
  shown: Guest | null;
  height: number;
  actions: ReactNode;
  setFocus: (focus: Focus | null) => void;
}

/**
 * Lights up every match on the plan. A tap on one shows their chair and leaves the list where it is, so that a
 * second tap finds nothing new under the finger.
 */
export function FindSheet({ search, shown, height, actions, setFocus }: FindSheetProps): ReactElement {
  const t = useT();
  const { typed, setTyped, found, matches } = search;

  function show(guest: Guest): void {
    Keyboard.dismiss();
    if (guest.status === 'absent') router.push(eventRoute(guest.eventId, 'guests/edit', { guest: guest.id }));
    else setFocus(guest.tableId === null ? focusOnGuest(guest) : { on: 'find', shownId: guest.id });
  }

  const tableCount = new Set(matches?.flatMap((guest) => guest.tableId ?? [])).size;
  const counts = [
    t('common.guests', { count: found.length }),
    tableCount > 0 && t('common.tables', { count: tableCount }),
  ];
  return (
    <SheetSurface
      holdsList
      title={t('roomPlan.find.title')}
      subtitle={counts.filter(Boolean).join(' · ')}
      actions={
        <>
          {shown && (
            <IconButton
              icon="person-outline"
              label={t('roomPlan.openTable', { name: fullName(shown) })}
              onPress={() => setFocus(focusOnGuest(shown))}
            />
          )}
          {actions}
        </>
      }
      onClose={() => setFocus(null)}
      style={{ height }}
    >
      <SearchField
        autoFocus
        label={t('roomPlan.find.field')}
        value={typed}
        onChangeText={(text) => {
          setTyped(text);
          if (shown) setFocus({ on: 'find' });
        }}
      />
      <FlatList
        data={found}
        extraData={shown}
        initialNumToRender={6}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <Text tone="quiet">{t(matches ? 'common.noMatches' : 'roomPlan.find.nobody')}</Text>
        }
        renderItem={({ item }) => (
          <MatchRow guest={item} isShown={item === shown} onPress={() => show(item)} />
        )}
      />
    </SheetSurface>
  );
}
