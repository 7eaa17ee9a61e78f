// The lines of the review that say how the file is read.
import { TARGETS } from '@/domain/csv/headings';
import { targetOf } from '@/domain/csv/mapping';
import type { UnknownWords } from '@/domain/csv/readRows';
import { bodyOf, headerOf } from '@/domain/csv/sheet';
import { cachedBy } from '@/domain/event/lookup';
import type { Translate } from '@/locales';

import { mealOptions, statusOptions } from '../options';
import { buttonsItem, ChoiceRow, type ReviewItem, section } from './ReviewRows';
import type { ImportDraft } from './useImportDraft';

const SAMPLED_ROWS = 20;
const SAMPLES = 3;
const MOST_COLUMNS_NAMED = 12;

const targetOptions = cachedBy((t: Translate) =>
  TARGETS.map((value) => ({ value, label: t(`csvImport.target.${value}`) })),
);
const topRows = cachedBy((sheet: ImportDraft['sheet']) => bodyOf(sheet).slice(0, SAMPLED_ROWS));

/** With `unfold`, only the columns left out are named, above a button that shows them all. */
export function columnItems(
  { sheet, mapping, setTarget }: ImportDraft,
  unfold: (() => void) | null,
  t: Translate,
): ReviewItem[] {
  const titleOf = (column: number): string =>
    headerOf(sheet)?.cells[column] || t('csvImport.column', { number: column + 1 });
  const items = sheet.columns.map((column) => ({
    key: `column ${column}`,
    draw: () => (
      <ChoiceRow
        label={titleOf(column)}
        sample={[...new Set(topRows(sheet).map(({ cells }) => cells[column]))]
          .filter(Boolean)
          .slice(0, SAMPLES)
          .join(', ')}
        options={targetOptions(t)}
        value={targetOf(mapping, column)}
        onChange={(target) => setTarget(column, target)}
      />
    ),
  }));
  const leftOut = sheet.columns.filter((column) => targetOf(mapping, column) === 'ignore').map(titleOf);
  const hint =
    leftOut.length > 0 ? t('csvImport.leftOut', { columns: t.list(leftOut, MOST_COLUMNS_NAMED) }) : undefined;
  const folded = unfold && [buttonsItem([{ label: t('csvImport.showColumns'), onPress: unfold }])];
  return section(t('csvImport.columns'), folded ?? items, hint);
}

export function wordItems(
  { meanings, setMeaning }: ImportDraft,
  words: UnknownWords,
  t: Translate,
): ReviewItem[] {
  const items: ReviewItem[] = (['status', 'meal'] as const).flatMap((kind) => {
    const options = [
      { value: null, label: t('csvImport.words.skip') },
      ...(kind === 'status'
        ? statusOptions(t)
        : [{ value: 'dish' as const, label: t('csvImport.words.dish') }, ...mealOptions(t)]),
    ];
    return [...words[kind]].map(([wordKey, value]) => ({
      key: `${kind} ${wordKey}`,
      draw: () => (
        <ChoiceRow
          label={t(`csvImport.words.${kind}`, { value })}
          options={options}
          value={meanings[kind].get(wordKey) ?? null}
          onChange={(meaning) => setMeaning(kind, [wordKey], meaning)}
        />
      ),
    }));
  });
  const open = [...words.meal.keys()].filter((wordKey) => !meanings.meal.has(wordKey));
  const label = t(open.length > 1 ? 'csvImport.words.allDishes' : 'csvImport.words.dish');
  if (open.length > 0) items.push(buttonsItem([{ label, onPress: () => setMeaning('meal', open, 'dish') }]));
  return section(t('csvImport.words.title'), items);
}
