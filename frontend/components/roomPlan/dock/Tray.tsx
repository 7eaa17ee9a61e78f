import {
  type ReactElement,
  type ReactNode,
  useDeferredValue,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { FlatList, Keyboard, View } from 'react-native';

import { Icon, SearchField, SheetSurface, STATUS_LOOKS, Text, Touchable } from '@/components/ui';
import { needsSeat } from '@/domain/event/lookup';
import type { Guest } from '@/domain/event/schema';
import { fullName } from '@/domain/guests/names';
import { type Party, partiesAmong } from '@/domain/seating/byHand';
import { partyFrom, partyName } from '@/domain/seating/byHand/parties';
import { useEvent } from '@/hooks/useEvent';
import { useT } from '@/hooks/useT';
import { stopScrollWhile } from '@/services/canvasPlatform';
import { hideToast } from '@/stores/toast';
import { radius, size, space, themedStyles } from '@/theme';

import { Liftable } from '../carry/Liftable';
import type { Carry } from '../carry/useCarry';
import { TableChoices } from './PickSheet';

function PartyTile({
  party,
  carry,
  isPicked,
  onPress,
}: {
  party: Party;
  carry: Carry;
  isPicked: boolean;
  onPress: () => void;
}): ReactElement {
  const styles = useStyles();
  const t = useT();
  const { group, guests } = party;
  const name = group?.name ?? fullName(guests[0]);
  const detail = group
    ? t('common.guests', { count: guests.length })
    : t(`common.status.${guests[0].status}`);
  const look = group ? ({ icon: 'people', tone: 'accent' } as const) : STATUS_LOOKS[guests[0].status];
  return (
    <Liftable {...{ guests, carry }}>
      <View collapsable={false} style={styles.cell}>
        <Touchable
          role="radio"
          aria-checked={isPicked}
          label={`${name}, ${detail}`}
          onPress={onPress}
          style={[styles.tile, isPicked && styles.picked]}
        >
          <Icon name={look.icon} size={16} tone={look.tone} />
          <Text
            variant="small"
            bold={group !== null}
            tone={isPicked ? 'action' : 'text'}
            numberOfLines={2}
            style={styles.name}
          >
            {name}
          </Text>
          {group && (
            <Text variant="small" bold tone="accent" style={styles.count}>
              {guests.length}
            </Text>
          )}
        </Touchable>
      </View>
    </Liftable>
  );
}

/** Keeps the list still under a finger that carries guests out of it. */
function StillWhileCarrying({
  carry: { finger },
  children,
}: {
  carry: Carry;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  const view = useRef<View>(null);
  useEffect(() => stopScrollWhile(view.current, () => finger.get() !== null), [finger]);
  return (
    <View ref={view} style={styles.list}>
      {children}
    </View>
  );
}

interface TrayProps {
  carry: Carry;
  picked: readonly Guest[];
  hasRoom: boolean;
  height: number;
  actions: ReactNode;
  onPick: (guestIds: readonly string[]) => void;
  onClose: () => void;
}

/** The guests and groups without a seat. A tap takes one in hand, for a tap on the plan to seat; a hold drags it there. */
export function Tray({ carry, picked, hasRoom, height, actions, onPick, onClose }: TrayProps): ReactElement {
  const t = useT();
  const doc = useEvent();
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed);
  const waiting = useMemo(() => doc.guests.filter(needsSeat), [doc.guests]);
  const parties = useMemo(() => {
    const found = partiesAmong(doc, waiting, query);
    // Most guests are seated with their group, so groups lead until a name is typed.
    return query ? found : [...found.filter(({ group }) => group), ...found.filter(({ group }) => !group)];
  }, [doc, waiting, query]);
  // A search whose last match has just been seated has done its job.
  const [lastWaiting, setLastWaiting] = useState(waiting);
  if (lastWaiting !== waiting) {
    setLastWaiting(waiting);
    if (parties.length === 0) setTyped('');
  }

  if (waiting.length === 0) {
    const subtitle = t(doc.guests.length > 0 ? 'roomPlan.tray.allSeated' : 'roomPlan.tray.noGuests');
    return <SheetSurface title={t('roomPlan.tray.title')} subtitle={subtitle} onClose={onClose} />;
  }
  const isPicked = ({ guests }: Party): boolean => guests.length === picked.length && guests[0] === picked[0];
  const heading =
    picked.length > 0
      ? {
          title: partyName(partyFrom(doc, picked)),
          subtitle: t(hasRoom ? 'roomPlan.pick.table' : 'roomPlan.pick.noRoom'),
        }
      : {
          title: t('roomPlan.tray.title'),
          subtitle: `${t('roomPlan.tray.waiting', { count: waiting.length })} · ${t('roomPlan.tray.hint')}`,
        };
  return (
    <SheetSurface holdsList {...heading} actions={actions} onClose={onClose} style={{ height }}>
      {picked.length > 0 ? (
        <TableChoices guests={picked} onSeated={() => onPick([])} />
      ) : (
        <SearchField label={t('seating.picker.searchGuests')} value={typed} onChangeText={setTyped} />
      )}
      <StillWhileCarrying carry={carry}>
        <FlatList
          role="radiogroup"
          aria-label={t('common.unseated')}
          data={parties}
          extraData={picked}
          numColumns={2}
          initialNumToRender={8}
          windowSize={5}
          keyboardShouldPersistTaps="handled"
          ListEmptyComponent={<Text tone="quiet">{t('common.noMatches')}</Text>}
          renderItem={({ item }) => (
            <PartyTile
              party={item}
              carry={carry}
              isPicked={isPicked(item)}
              onPress={() => {
                Keyboard.dismiss();
                // The news of the last party would cover tables that this one may want.
                hideToast();
                onPick(isPicked(item) ? [] : item.guests.map((guest) => guest.id));
              }}
            />
          )}
        />
      </StillWhileCarrying>
    </SheetSurface>
  );
}

const useStyles = themedStyles((colors) => ({
  list: { flex: 1, marginHorizontal: -3 },
  cell: { width: '50%', padding: 3 },
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: size.touch,
    paddingHorizontal: space.sm + 2,
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.subtle,
  },
  picked: { borderColor: colors.action, backgroundColor: colors.tint.action },
  name: { flex: 1, lineHeight: 17 },
  count: { flexShrink: 0 },
}));
