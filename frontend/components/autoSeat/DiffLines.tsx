import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName, PersonRow, Pill, Row, Text } from '@/components/ui';
import { byId, seatedAt } from '@/domain/event/lookup';
import type { Table } from '@/domain/event/schema';
import type { Outcome, PartyRow } from '@/domain/seating/preview/diff';
import { withMatchesFirst } from '@/domain/seating/preview/listing';
import type { Motive } from '@/domain/seating/preview/motives';
import type { Review } from '@/domain/seating/preview/review';
import { describeMotive, describeOutcome, rowMembers, rowTitle } from '@/domain/seating/preview/rowWording';
import { useT } from '@/hooks/useT';
import { radius, space, themedStyles, type Tone } from '@/theme';

const LOOKS: Record<Outcome, { icon: IconName; tone: Tone }> = {
  seated: { icon: 'add-circle-outline', tone: 'success' },
  moved: { icon: 'arrow-forward-circle-outline', tone: 'action' },
  newChair: { icon: 'sync-circle-outline', tone: 'accent' },
  lostSeat: { icon: 'remove-circle-outline', tone: 'danger' },
  stays: { icon: 'checkmark-circle-outline', tone: 'quiet' },
  stillUnseated: { icon: 'alert-circle-outline', tone: 'warning' },
};

interface TableHeadingProps {
  review: Review;
  table: Table | null;
}

/** The top of a table's card. Its rows are separate items of the list, and draw the rest of it. */
export const TableHeading = memo(function TableHeading({ review, table }: TableHeadingProps): ReactElement {
  const styles = useStyles();
  const t = useT();
  const { before, after, summary } = review;
  return (
    <Row style={[styles.band, styles.top]}>
      <Text role="heading" bold numberOfLines={2}>
        {table?.name ?? t('autoSeat.figure.unseated')}
      </Text>
      {table && !byId(before.tables).has(table.id) && (
        <Pill tone="accent" label={t('autoSeat.list.newTable')} />
      )}
      <Text variant="meta" tone="quiet" style={styles.count}>
        {table
          ? t('autoSeat.occupancy', { taken: seatedAt(after, table.id).length, seats: table.seats })
          : t('common.guests', { count: summary.unseated.after })}
      </Text>
    </Row>
  );
});

interface PartyLineProps {
  row: PartyRow;
  motive: Motive | undefined;
  query: string;
  isLast: boolean;
  onPress: (row: PartyRow) => void;
}

export const PartyLine = memo(function PartyLine({
  row,
  motive,
  query,
  isLast,
  onPress,
}: PartyLineProps): ReactElement {
  const styles = useStyles();
  const t = useT();
  const { guests, hold, outcome } = row;
  const isLocked = hold === 'guestLock' || hold === 'tableLock';
  const isChosen = hold === 'choice';
  const note = isLocked ? t('common.locked') : isChosen && t('autoSeat.list.chosen');
  const { icon, tone } = LOOKS[outcome];
  const title = rowTitle(row, t);
  const members = rowMembers(withMatchesFirst(row, query), t);
  const change = note ? `${describeOutcome(row, t)} · ${note}` : describeOutcome(row, t);
  const reason = motive && describeMotive(motive, row, t);
  const ink = isChosen ? 'action' : tone;
  return (
    <View style={[styles.band, isLast && styles.bottom]}>
      <PersonRow
        title={title}
        meta={members}
        spokenLabel={[title, members, change, reason].filter(Boolean).join(', ')}
        lines={2}
        tone={ink}
        initial={guests.length > 1 ? t.number(guests.length) : undefined}
        trailing={
          <Icon name={isLocked ? 'lock-closed' : isChosen ? 'bookmark' : icon} size={22} tone={ink} />
        }
        onPress={isLocked || hold === 'scope' ? undefined : () => onPress(row)}
      >
        <Text variant="meta" tone={ink} bold={ink !== 'quiet'}>
          {change}
        </Text>
        {Boolean(reason) && <Text variant="meta">{reason}</Text>}
      </PersonRow>
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  band: {
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  top: {
    marginTop: 12,
    paddingVertical: 12,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
  },
  bottom: { borderBottomWidth: 1, borderBottomLeftRadius: radius.lg, borderBottomRightRadius: radius.lg },
  count: { marginLeft: 'auto', flexShrink: 0 },
}));
