import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, Row, Text } from '@/components/ui';
import type { EventDocument } from '@/domain/event/schema';
import { findAdvice } from '@/domain/seating/rules';
import { useT } from '@/hooks/useT';
import { space } from '@/theme';

import { type MarkKind, MARKS, marksOf } from './marks';

/** What the signs on the cards mean: only those in use. */
export const MarksLegend = memo(function MarksLegend({ doc }: { doc: EventDocument }): ReactElement {
  const t = useT();
  const used = new Set(doc.guests.flatMap((guest) => (guest.tableId ? marksOf(guest, false) : [])));
  if (findAdvice(doc).some(({ kind }) => kind === 'stranded')) used.add('stranded');
  return (
    <Row wrap gap="xs" style={styles.legend}>
      {(Object.keys(MARKS) as MarkKind[])
        .filter((kind) => used.has(kind))
        .map((kind) => (
          <Row key={kind} gap="xs">
            <Icon name={MARKS[kind].icon} tone={MARKS[kind].tone} size={12} />
            <Text variant="meta" tone="quiet">
              {t(`autoSeat.mark.${kind}`)}
            </Text>
          </Row>
        ))}
    </Row>
  );
});

const styles = StyleSheet.create({ legend: { columnGap: space.md, paddingTop: space.sm } });
