// The lines of the review that show what the import would do.
import { Toggle } from '@/components/ui';
import { type ImportPlan, tickKey } from '@/domain/csv/plan';
import type { ReadRow } from '@/domain/csv/readRows';
import { byId } from '@/domain/event/lookup';
import type { EventDocument } from '@/domain/event/schema';
import { fullName } from '@/domain/guests/names';
import type { Translate } from '@/locales';

import { canResplit } from './NameParts';
import { PreviewRow } from './PreviewRow';
import { buttonsItem, type ReviewItem, section, TickRow } from './ReviewRows';
import type { ImportDraft } from './useImportDraft';

const PREVIEW_ROWS = 20;

/** One switch for each kind of change that comes unticked, where there are several. */
export function offerItems(plan: ImportPlan, draft: ImportDraft, t: Translate): ReviewItem[] {
  const offers = [...plan.entries.values()].flatMap(({ listed, changes }) =>
    changes.map((change) => ({ listed, change })),
  );
  const items = (['name', 'group', 'table'] as const).flatMap((field) => {
    const ofField = offers.filter(({ change }) => change.field === field && !change.isLocked);
    if (ofField.length === 0) return [];
    return {
      key: `offer ${field}`,
      draw: () => (
        <Toggle
          label={t(`csvImport.offers.${field}`)}
          hint={t('common.guests', { count: ofField.length })}
          value={ofField.every(({ change }) => change.isTicked)}
          onChange={(isTicked) =>
            draft.setTicked(
              ofField.map(({ listed }) => tickKey(listed, field)),
              isTicked,
            )
          }
        />
      ),
    };
  });
  return section(t('csvImport.offers.title'), items);
}

/**
 * The first rows, then every bad row past them and, for an updated list, every difference.
 * With no `showAll`, every row is shown in its place.
 */
export function rowItems(
  rows: readonly ReadRow[],
  plan: ImportPlan,
  draft: ImportDraft,
  showAll: (() => void) | null,
  t: Translate,
): ReviewItem[] {
  const item = (row: ReadRow): ReviewItem => ({
    key: `row ${row.number}`,
    draw: () => <PreviewRow row={row} plan={plan} draft={draft} />,
  });
  const first = showAll ? rows.slice(0, PREVIEW_ROWS) : rows;
  const later = rows.slice(first.length);
  const title =
    later.length > 0
      ? t('csvImport.previewOf', { shown: PREVIEW_ROWS, total: rows.length })
      : t('csvImport.preview');
  const hasSplits = first.some(({ people }) =>
    people.some(
      (person) =>
        person.naming === 'split' && plan.entries.get(person)?.outcome === 'added' && canResplit(person),
    ),
  );
  const isUpdate = plan.counts.updated + plan.counts.unchanged + plan.counts.unsure > 0;
  const differs = ({ people, faults }: ReadRow): boolean =>
    faults.length === 0 &&
    people.some((person) => {
      const entry = plan.entries.get(person);
      return !entry?.guest || entry.changes.length > 0;
    });
  return [
    ...section(title, first.map(item), hasSplits ? t('csvImport.names.hint') : undefined),
    ...(showAll && later.length > 0
      ? [buttonsItem([{ label: t('csvImport.showAll', { total: rows.length }), onPress: showAll }])]
      : []),
    ...section(t('csvImport.laterErrors'), later.filter(({ faults }) => faults.length > 0).map(item)),
    ...section(t('csvImport.laterChanges'), isUpdate ? later.filter(differs).map(item) : []),
  ];
}

export function missingItems(
  doc: EventDocument,
  { missing, markedAbsent }: ImportPlan,
  draft: ImportDraft,
  t: Translate,
): ReviewItem[] {
  if (missing.length === 0) return [];
  const all = {
    key: 'all missing',
    draw: () => (
      <Toggle
        label={t('csvImport.missing.all')}
        hint={t('csvImport.missing.hint')}
        value={markedAbsent.length === missing.length}
        onChange={(isAbsent) =>
          draft.setAbsent(
            missing.map(({ id }) => id),
            isAbsent,
          )
        }
      />
    ),
  };
  const items = missing.map((guest) => ({
    key: `missing ${guest.id}`,
    draw: () => (
      <TickRow
        label={[fullName(guest), byId(doc.groups).get(guest.groupId ?? '')?.name].filter(Boolean).join(' · ')}
        spokenLabel={t('csvImport.missing.one', { name: fullName(guest) })}
        value={draft.decisions.absent.has(guest.id)}
        onChange={(isAbsent) => draft.setAbsent([guest.id], isAbsent)}
      />
    ),
  }));
  return section(t('csvImport.missing.title'), [all, ...items]);
}
