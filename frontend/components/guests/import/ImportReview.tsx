import { type ReactElement, useMemo, useState } from 'react';
import { FlatList } from 'react-native';

import { Button, IconButton, Screen, Stack, Text, Toggle } from '@/components/ui';
import { applyImport } from '@/domain/csv/apply';
import { type ImportPlan, planImport } from '@/domain/csv/plan';
import type { ReadRow } from '@/domain/csv/readRows';
import type { Sheet } from '@/domain/csv/sheet';
import { Refusal } from '@/domain/event/refusal';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useT } from '@/hooks/useT';

import { attempt } from '../attempt';
import { LIST_LAYOUT } from '../listLayout';
import { mayMarkAbsent } from '../questions';
import { useFinish } from '../useFinish';
import { ImportNotices } from './ImportNotices';
import { columnItems, wordItems } from './mappingItems';
import { isUpdate, missingItems, offerItems, rowItems } from './previewItems';
import { questionItems, unsureTexts } from './questionItems';
import { useImportDraft } from './useImportDraft';

interface ImportReviewProps {
  fileName: string;
  opened: Sheet;
  onChooseAnother: () => void;
}

const updatedCount = ({ counts, markedAbsent }: ImportPlan): number => counts.updated + markedAbsent.length;

/** The mapping, the preview and the count of what would change. Nothing does until Import is pressed. */
export function ImportReview({ fileName, opened, onChooseAnother }: ImportReviewProps): ReactElement {
  const t = useT();
  const draft = useImportDraft(opened);
  const [showsAll, setShowsAll] = useState(false);
  const { doc, finish } = useFinish(draft.isAdjusted);
  const { sheet, reading, decisions } = draft;

  const outcome = useMemo(
    () =>
      reading instanceof Refusal
        ? reading
        : attempt(() => ({ ...reading, plan: planImport(doc, reading.rows, decisions, t) })),
    [doc, reading, decisions, t],
  );
  const refusal = outcome instanceof Refusal ? outcome.explain(t) : null;
  const review = outcome instanceof Refusal ? null : outcome;
  useAnnouncement(refusal);
  // An updated list is opened for its changes, which its columns would push off the screen.
  const [showsColumns, setShowsColumns] = useState(!review || !isUpdate(review.plan));
  const texts = review ? unsureTexts(review.rows, draft) : [];
  const questions = texts.length + (review?.plan.counts.unsure ?? 0);
  const added = review?.plan.counts.added ?? 0;
  const updated = review ? updatedCount(review.plan) : 0;
  const changes = added + updated;

  async function confirm(): Promise<void> {
    if (!review || !(await mayMarkAbsent(doc, review.plan.losingSeats, t))) return;
    const counts = [
      added > 0 && t('csvImport.count.added', { count: added }),
      updated > 0 && t('csvImport.count.updated', { count: updated }),
    ];
    finish(t('csvImport.done', { counts: counts.filter(Boolean).join(t('common.list.comma')) }), (now) =>
      applyImport(now, now === doc ? review.plan : planImport(now, review.rows, decisions, t), t),
    );
  }

  const items = review
    ? [
        ...questionItems(doc, texts, review.plan, draft, t),
        ...wordItems(draft, review.unknownWords, t),
        ...columnItems(draft, showsColumns ? null : () => setShowsColumns(true), t),
        ...offerItems(review.plan, draft, t),
        ...rowItems(review.rows, review.plan, draft, showsAll ? null : () => setShowsAll(true), t),
        ...missingItems(doc, review.plan, draft, t),
      ]
    : columnItems(draft, null, t);
  const ready =
    changes > 0
      ? t(updated > 0 ? 'csvImport.apply' : 'csvImport.confirm', { count: changes })
      : t('csvImport.nothing');

  return (
    <Screen
      layout="list"
      title={t('csvImport.title')}
      subtitle={fileName}
      actions={
        <IconButton
          icon="folder-open-outline"
          label={t('csvImport.chooseAnother')}
          onPress={onChooseAnother}
        />
      }
      footer={
        <>
          {review ? (
            <Counts plan={review.plan} rows={review.rows} />
          ) : (
            <Text variant="small" tone="danger" role="alert">
              {refusal}
            </Text>
          )}
          <Button
            variant="primary"
            label={questions > 0 ? t('csvImport.ask.first', { count: questions }) : ready}
            disabled={changes === 0 || questions > 0}
            onPress={confirm}
          />
        </>
      }
    >
      <FlatList
        {...LIST_LAYOUT}
        data={items}
        renderItem={({ item }) => item.draw()}
        ListHeaderComponent={
          <Stack gap="sm">
            <Toggle
              label={
                sheet.headerIndex > 0
                  ? t('csvImport.headerRow', { row: `${sheet.rows[sheet.headerIndex].number}` })
                  : t('csvImport.hasHeader')
              }
              hint={sheet.hasHeader && sheet.headerIndex > 0 ? t('csvImport.aboveHeader') : undefined}
              value={sheet.hasHeader}
              onChange={draft.setHasHeader}
            />
            {review && <ImportNotices doc={doc} plan={review.plan} />}
          </Stack>
        }
      />
    </Screen>
  );
}

function Counts({ plan, rows }: { plan: ImportPlan; rows: readonly ReadRow[] }): ReactElement {
  const t = useT();
  const counts = { ...plan.counts, updated: updatedCount(plan) };
  const outcomes = (['added', 'updated', 'unchanged'] as const).map((outcome) =>
    t(`csvImport.count.${outcome}`, { count: counts[outcome] }),
  );
  const errors = rows.filter(({ faults: [fault] }) => fault && fault.kind !== 'unsure').length;
  return (
    <Stack gap="none" role="status">
      <Text variant="small" centered>
        {outcomes.join(' · ')}
      </Text>
      {plan.missing.length > 0 && (
        <Text variant="small" tone="quiet" centered>
          {t('csvImport.missing.count', { count: plan.missing.length })}
        </Text>
      )}
      {errors > 0 && (
        <Text variant="small" tone="danger" centered>
          {t('csvImport.count.errors', { count: errors })}
        </Text>
      )}
    </Stack>
  );
}
