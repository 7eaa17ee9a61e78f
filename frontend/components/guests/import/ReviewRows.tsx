import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Dropdown, ListRow, type Option, Pill, Row, Stack, Text } from '@/components/ui';
import type { Outcome } from '@/domain/csv/merge';
import { explainFaults, type ReadRow } from '@/domain/csv/readRows';
import { fullName } from '@/domain/guests/names';
import { useT } from '@/hooks/useT';
import { space, type Tone } from '@/theme';

export function SectionTitle({ children }: { children: string }): ReactElement {
  return (
    <Text role="heading" variant="label" tone="quiet" style={styles.title}>
      {children}
    </Text>
  );
}

interface ChoiceRowProps<Value> {
  label: string;
  sample?: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Something of the file's on the left, and what the planner says it is on the right. */
export function ChoiceRow<Value extends string | null>({
  sample,
  ...choice
}: ChoiceRowProps<Value>): ReactElement {
  return (
    <Row style={styles.choice}>
      <Stack gap="none" grow>
        <Text variant="small" bold numberOfLines={2}>
          {choice.label}
        </Text>
        {Boolean(sample) && (
          <Text variant="meta" tone="quiet" numberOfLines={1}>
            {sample}
          </Text>
        )}
      </Stack>
      <Dropdown {...choice} hideLabel grow />
    </Row>
  );
}

const OUTCOME_TONES: Record<Outcome, Tone> = { added: 'success', updated: 'action', unchanged: 'quiet' };

/** A row as it would be imported, or with the reason why it would not. */
export function PreviewRow({ row, outcome }: { row: ReadRow; outcome: Outcome }): ReactElement {
  const t = useT();
  const { guest, faults, cells } = row;
  const number = t('csvImport.row', { row: `${row.number}` });
  if (faults.length > 0) {
    return (
      <Stack gap="none" style={styles.faulty}>
        <Row>
          <Stack grow>
            <Text bold numberOfLines={1}>
              {fullName(guest).trim() || cells.filter(Boolean).join(', ')}
            </Text>
          </Stack>
          <Pill tone="danger" icon="alert-circle" label={t('csvImport.outcome.error')} />
        </Row>
        <Text variant="meta" tone="danger">{`${number} · ${explainFaults(faults, t)}`}</Text>
      </Stack>
    );
  }
  // A known guest keeps whatever the row leaves blank.
  const status = guest.status ?? (outcome === 'added' ? 'pending' : null);
  const details = [
    number,
    guest.group,
    status && t(`common.status.${status}`),
    guest.meal && t(`common.meal.${guest.meal}`),
    guest.notes,
  ];
  return (
    <ListRow
      lines={2}
      title={fullName(guest)}
      meta={details.filter(Boolean).join(' · ')}
      trailing={<Pill tone={OUTCOME_TONES[outcome]} label={t(`csvImport.outcome.${outcome}`)} />}
    />
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: space.lg, paddingBottom: space.xs },
  choice: { paddingVertical: space.xs },
  faulty: { paddingVertical: space.sm },
});
