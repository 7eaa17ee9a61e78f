// The lines of the review that must be answered before anything is imported.
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ChipGroup, Stack, Text } from '@/components/ui';
import { type Entry, type ImportPlan, withAllAnswered } from '@/domain/csv/plan';
import type { ReadRow } from '@/domain/csv/readRows';
import { byId } from '@/domain/event/lookup';
import type { EventDocument, Guest } from '@/domain/event/schema';
import { fullName } from '@/domain/guests/names';
import { useT } from '@/hooks/useT';
import type { Translate } from '@/locales';
import { space } from '@/theme';

import { type NameControls, PluralityQuestion } from './NameParts';
import { buttonsItem, type ReviewItem, section } from './ReviewRows';
import type { ImportDraft } from './useImportDraft';

/** The texts that may be one guest or two. */
export const unsureTexts = (rows: readonly ReadRow[], { decisions }: ImportDraft): string[] => [
  ...new Set(
    rows.flatMap(({ number, faults: [fault] }) =>
      fault?.kind === 'unsure' && !decisions.skipped.has(number) ? fault.value : [],
    ),
  ),
];

export function pluralityItems(texts: readonly string[], controls: NameControls, t: Translate): ReviewItem[] {
  const items = texts.map((text) => ({
    key: `one or two ${text}`,
    draw: () => <PluralityQuestion text={text} controls={controls} />,
  }));
  const all = buttonsItem([
    { label: t('csvImport.ask.allOne'), onPress: () => controls.setPlurality(texts, 'one') },
    { label: t('csvImport.ask.allTwo'), onPress: () => controls.setPlurality(texts, 'several') },
  ]);
  return texts.length > 1 ? [all, ...items] : items;
}

interface SamePersonProps {
  doc: EventDocument;
  entry: Entry;
  draft: ImportDraft;
  /** The guests whom other rows already are. */
  taken: ReadonlySet<Guest | null>;
}

function SamePerson({ doc, entry, draft, taken }: SamePersonProps): ReactElement {
  const t = useT();
  const { listed, guest, candidates, outcome } = entry;
  const inGroup = (name: string, group?: string | null): string => (group ? `${name} (${group})` : name);
  const question = t('csvImport.ask.same', {
    row: `${listed.row}`,
    name: inGroup(fullName(listed), listed.group),
  });
  const options = candidates
    .filter((candidate) => candidate === guest || !taken.has(candidate))
    .map((candidate) => ({
      value: candidate.id,
      label: t('csvImport.ask.yes', {
        name: inGroup(fullName(candidate), byId(doc.groups).get(candidate.groupId ?? '')?.name),
      }),
    }));
  return (
    <Stack gap="none" style={styles.question}>
      <Text bold tone={outcome === 'unsure' ? 'warning' : 'text'}>
        {question}
      </Text>
      <ChipGroup<string | null | false>
        hideLabel
        label={question}
        options={[...options, { value: null, label: t('csvImport.ask.no') }]}
        value={outcome !== 'unsure' && (guest?.id ?? null)}
        onChange={(answer) =>
          draft.setAnswers(new Map(draft.decisions.answers).set(listed.key, answer || null))
        }
      />
    </Stack>
  );
}

export function questionItems(
  doc: EventDocument,
  texts: readonly string[],
  plan: ImportPlan,
  draft: ImportDraft,
  t: Translate,
): ReviewItem[] {
  const entries = [...plan.entries.values()];
  const taken = new Set(entries.map(({ guest }) => guest));
  const asked = entries.filter(({ candidates }) => candidates.length > 0);
  const answerAll = (areSame: boolean) => (): void =>
    draft.setAnswers(withAllAnswered(plan, draft.decisions.answers, areSame));
  const disabled = plan.counts.unsure === 0;
  const all = buttonsItem([
    { label: t('csvImport.ask.allSame'), onPress: answerAll(true), disabled },
    { label: t('csvImport.ask.allNew'), onPress: answerAll(false), disabled },
  ]);
  return section(t('csvImport.ask.title'), [
    ...pluralityItems(texts, draft.names, t),
    ...(asked.length > 2 ? [all] : []),
    ...asked.map((entry) => ({
      key: `same ${entry.listed.key}`,
      draw: () => <SamePerson doc={doc} entry={entry} draft={draft} taken={taken} />,
    })),
  ]);
}

const styles = StyleSheet.create({ question: { paddingVertical: space.sm } });
