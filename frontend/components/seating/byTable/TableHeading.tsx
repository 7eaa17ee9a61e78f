import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ReservedPill } from '@/components/circles';
import { Icon, IconButton, Pill, Row, Stack, Text, Touchable } from '@/components/ui';
import type { Guest, Table } from '@/domain/event/schema';
import { useT } from '@/hooks/useT';
import { size, space } from '@/theme';

import { useSeatingActions } from '../useSeatingActions';

export interface LineHandlers {
  setOpen: (table: Table | null, open: boolean) => void;
  toggleChosen: (tableId: string) => void;
  openGuest: (guest: Guest) => void;
  seatAt: (tableId: string) => void;
  reserve: (tableId: string) => void;
  swapTable: (tableId: string) => void;
}

interface TableHeadingProps {
  /** Null for the unseated. */
  table: Table | null;
  taken: number;
  summary: string;
  hasIssue: boolean;
  open: boolean;
  canFold: boolean;
  checked?: boolean;
  handlers: LineHandlers;
}

/** A table's name and occupancy, and while it is closed, who sits there. Its props are plain, so an edit elsewhere skips it. */
export const TableHeading = memo(function TableHeading(props: TableHeadingProps): ReactElement {
  const { table, taken, summary, hasIssue, open, canFold, checked, handlers } = props;
  const t = useT();
  const { lockTable } = useSeatingActions();
  const isChoosing = checked !== undefined;
  const title = table?.name ?? t('common.unseated');
  const fold = canFold ? () => handlers.setOpen(table, !open) : undefined;
  const onPress = isChoosing && table ? () => handlers.toggleChosen(table.id) : fold;
  const spoken = [
    title,
    table ? t('seating.occupancy', { taken, seats: table.seats }) : t('common.guests', { count: taken }),
    hasIssue && t('seating.hasIssue'),
    table?.locked && t('common.locked'),
    summary,
  ];
  const tone = !table ? 'warning' : taken > table.seats ? 'danger' : taken < table.seats ? 'action' : 'quiet';

  const content = (
    <>
      <Row style={table && !isChoosing && styles.besideLock}>
        {isChoosing && (
          <Icon
            name={table?.locked ? 'lock-closed' : checked ? 'checkmark-circle' : 'ellipse-outline'}
            size={24}
            tone={checked ? 'action' : 'quiet'}
          />
        )}
        {!isChoosing && onPress && (
          <Icon name={open ? 'chevron-down' : 'chevron-forward'} size={18} tone="quiet" />
        )}
        <Stack grow>
          <Text variant="heading" numberOfLines={2}>
            {title}
          </Text>
        </Stack>
        {hasIssue && <Icon name="warning" size={18} tone="warning" />}
        <Pill tone={tone} label={table ? `${taken}/${table.seats}` : t.number(taken)} />
      </Row>
      {table?.reservedFor && (
        <Row>
          <ReservedPill table={table} />
        </Row>
      )}
      {summary !== '' && (
        <Text variant="meta" tone="quiet" numberOfLines={2}>
          {summary}
        </Text>
      )}
    </>
  );

  return (
    <>
      {onPress ? (
        <Touchable
          label={spoken.filter(Boolean).join(', ')}
          role={isChoosing ? 'checkbox' : 'button'}
          aria-checked={checked}
          aria-expanded={isChoosing ? undefined : open}
          disabled={isChoosing && table?.locked}
          onPress={onPress}
          style={styles.target}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.target}>{content}</View>
      )}
      {table && !isChoosing && (
        <View style={styles.lock}>
          <IconButton
            icon={table.locked ? 'lock-closed' : 'lock-open-outline'}
            tone={table.locked ? 'accent' : 'quiet'}
            label={t(table.locked ? 'seating.step.unlock' : 'seating.step.lock', { name: table.name })}
            onPress={() => lockTable(table, !table.locked)}
          />
        </View>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  target: { gap: space.xs, paddingHorizontal: space.md, paddingVertical: 13 },
  besideLock: { paddingRight: size.touch - space.sm },
  lock: { position: 'absolute', top: space.xs, right: space.xs },
});
