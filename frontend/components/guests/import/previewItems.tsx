// The lines of the review that show what the import would do.
import { Toggle } from '@/components/ui';
import { type ImportPlan, tickKey } from '@/domain/csv/plan';
import type { ListedGuest, ReadRow } from '@/domain/csv/readRows';
import { byId } from '@/domain/event/lookup';
import type { EventDocument, Guest } from '@/domain/event/schema';
import { namesakesOf } from '@/domain/guests/duplicates';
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

/** True when the event already has some of the file's people. */
export const isUpdate = ({ counts }: ImportPlan): boolean =>
  counts.updated + counts.unchanged + counts.unsure > 0;

/**
 * The first rows and every bad row past them or, for an updated list, only the bad rows and the
 * differences. With no `showAll`, every row is shown in its place.
 */
export function rowItems(
  rows: readonly ReadRow[],
  plan: ImportPlan,
  draft: ImportDraft,
  showAll: (() => void) | null,
  t: Translate,
): ReviewItem[] {
  const isSplit = (person: ListedGuest): boolean =>
    person.naming === 'split' && plan.entries.get(person)?.outcome === 'added' && canResplit(person);
  const list = (title: string, listed: readonly ReadRow[]): ReviewItem[] =>
    section(
      title,
      listed.map((row) => ({
        key: `row ${row.number}`,
        draw: () => <PreviewRow row={row} plan={plan} draft={draft} />,
      })),
      listed.some(({ people }) => people.some(isSplit)) ? t('csvImport.names.hint') : undefined,
    );
  if (!showAll || (!isUpdate(plan) && rows.length <= PREVIEW_ROWS)) return list(t('csvImport.preview'), rows);

  const isBad = ({ faults }: ReadRow): boolean => faults.length > 0;
  const more = buttonsItem([{ label: t('csvImport.showAll', { total: rows.length }), onPress: showAll }]);
  if (!isUpdate(plan)) {
    return [
      ...list(
        t('csvImport.previewOf', { shown: PREVIEW_ROWS, total: rows.length }),
        rows.slice(0, PREVIEW_ROWS),
      ),
      more,
      ...list(t('csvImport.laterErrors'), rows.slice(PREVIEW_ROWS).filter(isBad)),
    ];
  }
  const differs = (person: ListedGuest): boolean => {
    const entry = plan.entries.get(person);
    return !entry?.guest || entry.changes.length > 0;
  };
  const bad = rows.filter(isBad);
  const changed = rows.filter((row) => !isBad(row) && row.people.some(differs));
  return [
    ...list(t('csvImport.errors'), bad),
    ...list(t('csvImport.changes'), changed),
    ...(bad.length + changed.length < rows.length ? [more] : []),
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
  const groupOfNamesake = (guest: Guest): string | false | undefined =>
    namesakesOf(doc.guests, guest).length > 1 && byId(doc.groups).get(guest.groupId ?? '')?.name;
  const items = missing.map((guest) => ({
    key: `missing ${guest.id}`,
    draw: () => (
      <TickRow
        label={[fullName(guest), groupOfNamesake(guest)].filter(Boolean).join(' · ')}
        spokenLabel={t('csvImport.missing.one', { name: fullName(guest) })}
        value={draft.decisions.absent.has(guest.id)}
        onChange={(isAbsent) => draft.setAbsent([guest.id], isAbsent)}
      />
    ),
  }));
  return section(
    t('csvImport.missing.title'),
    missing.length > 1 ? [all, ...items] : items,
    t('csvImport.missing.hint'),
  );
}
