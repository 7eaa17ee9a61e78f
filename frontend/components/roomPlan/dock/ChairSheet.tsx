import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { chairName, SeatDetails } from '@/components/seating';
import { IconButton, Row, SheetSurface, Stack, Text, Touchable } from '@/components/ui';
import { byId } from '@/domain/event/lookup';
import type { Guest, Table } from '@/domain/event/schema';
import type { Tie } from '@/domain/floorPlan/people/ties';
import { fullName } from '@/domain/guests/names';
import { describeSeparation, describeWish } from '@/domain/wishes/wording';
import { useEvent } from '@/hooks/useEvent';
import { useT } from '@/hooks/useT';
import { size } from '@/theme';

import { type Focus, focusOnGuest, focusOnTable } from '../focus';
import { BadgeSwatch } from '../Swatch';

/** The guest's editor lists them all. */
const MOST_TIES = 12;

/** Says what a mark on the plan stands for, and leads to the guest who bears it. */
function TieRow({ tie, setFocus }: { tie: Tie; setFocus: (focus: Focus | null) => void }): ReactElement {
  const t = useT();
  const doc = useEvent();
  const { kind, guest, source } = tie;
  const asked =
    source && ('kind' in source ? describeWish(doc, source, t) : describeSeparation(doc, source, t));
  const title = asked ?? (guest ? fullName(guest) : '');
  const where = guest && (byId(doc.tables).get(guest.tableId ?? '')?.name ?? t('common.unseated'));
  const row = (
    <Row style={styles.tie}>
      <BadgeSwatch badge={kind} size={18} />
      <Text variant="small" style={styles.title}>
        {title}
      </Text>
      <Text variant="meta" tone="quiet" numberOfLines={1} style={styles.where}>
        {where}
      </Text>
    </Row>
  );
  if (!guest) return row;
  return (
    <Touchable label={`${title}, ${where}`} onPress={() => setFocus(focusOnGuest(guest))}>
      {row}
    </Touchable>
  );
}

interface ChairSheetProps {
  table: Table;
  seatIndex: number;
  sitter: Guest | null;
  ties: readonly Tie[];
  setFocus: (focus: Focus | null) => void;
}

export function ChairSheet({ table, seatIndex, sitter, ties, setFocus }: ChairSheetProps): ReactElement {
  const t = useT();
  const chair = sitter ? chairName(sitter, table, t) : t('common.chair', { number: seatIndex + 1 });
  return (
    <SheetSurface
      title={sitter ? fullName(sitter) : t('roomPlan.emptyChair')}
      subtitle={`${table.name} · ${chair}`}
      onClose={() => setFocus(null)}
      actions={
        <IconButton
          icon="list-outline"
          label={t('roomPlan.openTable', { name: table.name })}
          onPress={() => setFocus(focusOnTable(table.id))}
        />
      }
    >
      <SeatDetails
        {...{ table, seatIndex }}
        onMove={(guestIds) => setFocus({ on: 'move', guestIds })}
        onSwap={(guestId) => setFocus({ on: 'swap', guestIds: [guestId] })}
      />
      {ties.length > 0 && (
        <Stack gap="none">
          {ties.slice(0, MOST_TIES).map((tie) => (
            <TieRow key={tie.key} {...{ tie, setFocus }} />
          ))}
        </Stack>
      )}
    </SheetSurface>
  );
}

const styles = StyleSheet.create({
  tie: { minHeight: size.touch },
  title: { flex: 1 },
  where: { maxWidth: '35%' },
});
