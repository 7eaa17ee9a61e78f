import type { ReactElement } from 'react';

import { type Target, TARGETS } from '@/domain/csv/headings';
import { targetOf } from '@/domain/csv/mapping';
import { type MergePlan, outcomeOf } from '@/domain/csv/merge';
import type { ReadRow, UnknownWords } from '@/domain/csv/readRows';
import { bodyOf, headerOf } from '@/domain/csv/sheet';
import type { Translate } from '@/locales';

import { mealOptions, statusOptions } from '../options';
import { ChoiceRow, PreviewRow, SectionTitle } from './ReviewRows';
import type { ImportDraft } from './useImportDraft';

const PREVIEW_ROWS = 20;
const SAMPLES = 3;

/** A line of the review. A wrong mapping can give thousands, so each is drawn only when it scrolls into view. */
export interface ReviewItem {
  key: string;
  draw: () => ReactElement;
}

const section = (title: string, items: ReviewItem[]): ReviewItem[] =>
  items.length === 0 ? [] : [{ key: title, draw: () => <SectionTitle>{title}</SectionTitle> }, ...items];

const targetLabel = (target: Target, t: Translate): string =>
  t(target === 'fullName' || target === 'ignore' ? `csvImport.${target}` : `guests.field.${target}`);

export function columnItems({ sheet, mapping, setTarget }: ImportDraft, t: Translate): ReviewItem[] {
  const options = TARGETS.map((value) => ({ value, label: targetLabel(value, t) }));
  const top = bodyOf(sheet).slice(0, PREVIEW_ROWS);
  const items = sheet.columns.map((column) => ({
    key: `column ${column}`,
    draw: () => (
      <ChoiceRow
        label={headerOf(sheet)?.cells[column] || t('csvImport.column', { number: column + 1 })}
        sample={[...new Set(top.map(({ cells }) => cells[column]))]
          .filter(Boolean)
          .slice(0, SAMPLES)
          .join(', ')}
        options={options}
        value={targetOf(mapping, column)}
        onChange={(target) => setTarget(column, target)}
      />
    ),
  }));
  return section(t('csvImport.columns'), items);
}

export function wordItems(
  { meanings, setMeaning }: ImportDraft,
  words: UnknownWords,
  t: Translate,
): ReviewItem[] {
  const items = (['status', 'meal'] as const).flatMap((kind) => {
    const options = [
      { value: null, label: t('csvImport.words.skip') },
      ...(kind === 'status' ? statusOptions(t) : mealOptions(t)),
    ];
    return [...words[kind]].map(([wordKey, value]) => ({
      key: `${kind} ${wordKey}`,
      draw: () => (
        <ChoiceRow
          label={t(`csvImport.words.${kind}`, { value })}
          options={options}
          value={meanings[kind].get(wordKey) ?? null}
          onChange={(meaning) => setMeaning(kind, wordKey, meaning)}
        />
      ),
    }));
  });
  return section(t('csvImport.words.title'), items);
}

/** The first rows, then every bad row past them and, for an updated list, every change. */
export function rowItems(rows: readonly ReadRow[], plan: MergePlan, t: Translate): ReviewItem[] {
  const item = (row: ReadRow): ReviewItem => ({
    key: `row ${row.number}`,
    draw: () => <PreviewRow row={row} outcome={outcomeOf(plan, row.guest)} />,
  });
  const title =
    rows.length > PREVIEW_ROWS
      ? t('csvImport.previewOf', { shown: PREVIEW_ROWS, total: rows.length })
      : t('csvImport.preview');
  const later = rows.slice(PREVIEW_ROWS);
  const laterErrors = later.filter(({ faults }) => faults.length > 0);
  const laterChanges = later.filter(
    ({ faults, guest }) =>
      plan.matches.size > 0 && faults.length === 0 && outcomeOf(plan, guest) !== 'unchanged',
  );
  return [
    ...section(title, rows.slice(0, PREVIEW_ROWS).map(item)),
    ...section(t('csvImport.laterErrors'), laterErrors.map(item)),
    ...section(t('csvImport.laterChanges'), laterChanges.map(item)),
  ];
}
