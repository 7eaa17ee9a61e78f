import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button, Row } from '@/components/ui';
import { eventRoute } from '@/constants/routes';
import { tablesWithIssues } from '@/domain/seating/rules';
import { offersCircles } from '@/domain/circles/relevance';
import type { Table } from '@/domain/event/schema';
import { groupOf, whoSits } from '@/domain/seating/byHand';
import type { TableRow } from '@/domain/seating/byHand/tableRows';
import { useEvent, useEventId } from '@/hooks/useEvent';
import { useT } from '@/hooks/useT';
import { radius, space, themedStyles } from '@/theme';

import { SeatRow } from '../SeatRow';
import { useSeatingActions } from '../useSeatingActions';
import { type LineHandlers, TableHeading } from './TableHeading';

interface TableLineProps {
  row: TableRow;
  /** Given while tables are being chosen. */
  checked?: boolean;
  canFold: boolean;
  handlers: LineHandlers;
}

/** One slice of a table's card. The list holds slices, so that a long card is not drawn whole. */
export function TableLine({ row, checked, canFold, handlers }: TableLineProps): ReactElement {
  const styles = useStyles();
  const doc = useEvent();
  const { table } = row;
  switch (row.kind) {
    case 'heading':
      return (
        <View style={[styles.slice, styles.top, !row.open && styles.bottom, checked && styles.chosen]}>
          <TableHeading
            table={table}
            taken={row.guests.length}
            summary={row.open ? '' : whoSits(doc, row.guests)}
            hasIssue={table !== null && tablesWithIssues(doc).has(table.id)}
            open={row.open}
            canFold={canFold}
            checked={checked}
            handlers={handlers}
          />
        </View>
      );
    case 'guest':
      return (
        <View style={[styles.slice, styles.padded]}>
          <SeatRow
            guest={row.guest}
            table={table}
            groupName={groupOf(doc, row.guest)?.name}
            onPress={handlers.openGuest}
          />
        </View>
      );
    case 'foot':
      return (
        <Row wrap gap="none" style={[styles.slice, styles.padded, styles.bottom, styles.foot]}>
          {table ? (
            <TableLinks table={table} canReserve={offersCircles(doc)} handlers={handlers} />
          ) : (
            <AutoSeatLink />
          )}
        </Row>
      );
  }
}

const TableLinks = memo(function TableLinks({
  table,
  canReserve,
  handlers,
}: {
  table: Table;
  canReserve: boolean;
  handlers: LineHandlers;
}): ReactElement {
  const t = useT();
  const { recalculate } = useSeatingActions();
  const link = (action: string) =>
    ({
      compact: true,
      variant: 'link',
      label: action,
      spokenLabel: t('seating.about', { action, subject: table.name }),
    }) as const;
  return (
    <>
      <Button
        {...link(t('seating.action.seatParty'))}
        icon="person-add-outline"
        onPress={() => handlers.seatAt(table.id)}
      />
      <Button
        {...link(t('seating.action.swapTable'))}
        icon="swap-horizontal"
        onPress={() => handlers.swapTable(table.id)}
      />
      {!table.locked && (
        <Button
          {...link(t('seating.action.recalculate'))}
          icon="sparkles-outline"
          onPress={() => recalculate([table.id])}
        />
      )}
      {canReserve && (
        <Button
          {...link(t('circles.reserve.action'))}
          icon="ribbon-outline"
          onPress={() => handlers.reserve(table.id)}
        />
      )}
    </>
  );
});

function AutoSeatLink(): ReactElement {
  const t = useT();
  const eventId = useEventId();
  return (
    <Button
      compact
      variant="link"
      icon="sparkles-outline"
      label={t('common.screen.autoSeat')}
      onPress={() => router.push(eventRoute(eventId, 'auto-seat'))}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  slice: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  top: {
    marginTop: space.sm,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
  },
  bottom: { borderBottomWidth: 1, borderBottomLeftRadius: radius.lg, borderBottomRightRadius: radius.lg },
  chosen: { borderColor: colors.action },
  padded: { paddingHorizontal: space.md },
  foot: { justifyContent: 'space-between', columnGap: space.md, paddingBottom: space.xs },
}));
