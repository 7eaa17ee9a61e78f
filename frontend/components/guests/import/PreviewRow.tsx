import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Divider, IconButton, Pill, Row, Stack, Text } from '@/components/ui';
import type { Change } from '@/domain/csv/changes';
import { explainFaults } from '@/domain/csv/faults';
import { type Entry, type ImportPlan, type Outcome, tickKey } from '@/domain/csv/plan';
import type { ReadRow } from '@/domain/csv/readRows';
import { fullName } from '@/domain/guests/names';
import { useT } from '@/hooks/useT';
import type { Translate } from '@/locales';
import { size, space, type Tone } from '@/theme';

import { PluralitySwitch, SplitName } from './NameParts';
import { TickRow } from './ReviewRows';
import type { ImportDraft } from './useImportDraft';

const OUTCOME_TONES: Record<Outcome, Tone> = {
  added: 'success',
  updated: 'action',
  unchanged: 'quiet',
  unsure: 'warning',
};

/** All that a newcomer arrives with. */
function detailsOf(
  { listed, status, group, circles, seat }: Entry,
  t: Translate,
): (string | null | undefined)[] {
  const { meal, dish, allergies, notes } = listed;
  return [
    // A party's own group would only repeat the names on the row.
    group?.name === listed.party?.name ? null : group?.name,
    t(`common.status.${status}`),
    meal && t(`common.meal.${meal}`),
    dish,
    circles.join(', '),
    seat?.at.name,
    notes,
    // Last, or what follows would read as more allergies.
    allergies && t('csvImport.detail', { label: t('csvImport.target.allergies'), value: allergies }),
  ];
}

function describeChange({ field, from, to, isLocked }: Change, t: Translate): string {
  const label = t(`csvImport.target.${field === 'name' ? 'fullName' : field}`);
  const change = t('csvImport.change', { label, from: from ?? t('csvImport.none'), to });
  return isLocked ? t('csvImport.locked', { change }) : change;
}

interface PersonProps {
  entry: Entry;
  draft: ImportDraft;
  /** The row's number and its button, for the first on it. */
  number: string | null;
  action: ReactElement;
}

function Person({ entry, draft, number, action }: PersonProps): ReactElement {
  const t = useT();
  const { listed, guest, outcome, changes, candidates } = entry;
  const meta = [number, ...(outcome === 'added' ? detailsOf(entry, t) : [])].filter(Boolean).join(' · ');
  const mayBeAnother =
    candidates.length === 0 &&
    changes.some(({ field, from }) => from && (field === 'group' || field === 'name'));
  return (
    <>
      <Row gap="xs">
        <SplitName
          name={guest ?? listed}
          onResplit={!guest && listed.naming === 'split' ? draft.names.resplit : undefined}
        />
        <Pill tone={OUTCOME_TONES[outcome]} label={t(`csvImport.outcome.${outcome}`)} />
        {action}
      </Row>
      {Boolean(meta) && (
        <Text variant="meta" tone="quiet" style={styles.meta}>
          {meta}
        </Text>
      )}
      {changes.map((change) => (
        <TickRow
          key={change.field}
          label={describeChange(change, t)}
          spokenLabel={`${fullName(guest ?? listed)}, ${describeChange(change, t)}`}
          value={change.isTicked}
          isLocked={change.isLocked}
          onChange={(isTicked) => draft.setTicked([tickKey(listed, change.field)], isTicked)}
        />
      ))}
      {mayBeAnother && listed.naming !== 'unnamed' && !listed.host && (
        <Row>
          <Button
            compact
            variant="link"
            label={t('csvImport.ask.someoneElse')}
            spokenLabel={`${fullName(listed)}, ${t('csvImport.ask.someoneElse')}`}
            onPress={() => draft.setAnswers(new Map(draft.decisions.answers).set(listed.key, null))}
          />
        </Row>
      )}
    </>
  );
}

interface PreviewRowProps {
  row: ReadRow;
  plan: ImportPlan;
  draft: ImportDraft;
}

/** Whom a row becomes and what it changes, or the reason why it is left out. */
export function PreviewRow({ row, plan, draft }: PreviewRowProps): ReactElement {
  const t = useT();
  const { people, faults, cells, question } = row;
  const values = { row: `${row.number}` };
  const number = t('csvImport.row', values);
  const isSkipped = draft.decisions.skipped.has(row.number);
  const isAsked = faults[0]?.kind === 'unsure';
  const isFaulty = faults.length > 0 && !isAsked;
  const gap = <View style={styles.gap} />;
  const skip = (
    <IconButton
      tone="quiet"
      icon={isSkipped ? 'arrow-undo-outline' : 'close'}
      label={t(isSkipped ? 'csvImport.restore' : 'csvImport.skip', values)}
      onPress={() => draft.setSkipped(row.number, !isSkipped)}
    />
  );
  const entries = people.flatMap((person) => plan.entries.get(person) ?? []);

  return (
    <>
      <Stack gap="none" style={styles.row}>
        {entries.map((entry, index) => (
          <Person
            key={entry.listed.key}
            entry={entry}
            draft={draft}
            number={index === 0 ? number : null}
            action={index === 0 ? skip : gap}
          />
        ))}
        {entries.length === 0 && (
          <Row gap="xs" style={styles.leftOut}>
            <Stack gap="none" grow>
              <Text bold numberOfLines={1} tone={isSkipped ? 'quiet' : 'text'}>
                {people.map(fullName).join(' · ') || cells.filter(Boolean).join(', ')}
              </Text>
              <Text variant="meta" tone={isFaulty ? 'danger' : 'quiet'}>
                {[number, explainFaults(faults, t)].filter(Boolean).join(' · ')}
              </Text>
            </Stack>
            {isFaulty ? (
              <Pill tone="danger" icon="alert-circle" label={t('csvImport.outcome.error')} />
            ) : (
              <Pill
                tone={isSkipped ? 'quiet' : 'warning'}
                label={t(isSkipped ? 'csvImport.outcome.skipped' : 'csvImport.outcome.unsure')}
              />
            )}
            {!isFaulty && skip}
          </Row>
        )}
        {question !== null && entries.some(({ guest }) => !guest) && (
          <PluralitySwitch text={question} controls={draft.names} />
        )}
      </Stack>
      <Divider />
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.xs },
  leftOut: { minHeight: size.touch, paddingVertical: space.xs },
  meta: { marginTop: -space.xs, paddingBottom: space.xs, pointerEvents: 'none' },
  gap: { width: size.touch },
});
