import { type ReactElement, useMemo } from 'react';
import { FlatList } from 'react-native';

import { AlertCard, Button, IconButton, Screen, Stack, Text, Toggle } from '@/components/ui';
import { importGuests, losingSeats, type MergePlan, planMerge } from '@/domain/csv/merge';
import { validGuests } from '@/domain/csv/readRows';
import type { Sheet } from '@/domain/csv/sheet';
import { Refusal } from '@/domain/event/refusal';
import { countNamesakes } from '@/domain/guests/duplicates';
import { guestNames } from '@/domain/seating/preview/causeWording';
import { useT } from '@/hooks/useT';

import { attempt } from '../attempt';
import { LIST_LAYOUT } from '../listLayout';
import { mayMarkAbsent } from '../questions';
import { useFinish } from '../useFinish';
import { columnItems, rowItems, wordItems } from './reviewItems';
import { useImportDraft } from './useImportDraft';

interface ImportReviewProps {
  fileName: string;
  opened: Sheet;
  onChooseAnother: () => void;
}

/** The mapping, the preview and the count of what would change. Nothing does until Import is pressed. */
export function ImportReview({ fileName, opened, onChooseAnother }: ImportReviewProps): ReactElement {
  const t = useT();
  const draft = useImportDraft(opened);
  const { doc, finish } = useFinish(draft.isAdjusted);
  const { sheet, reading } = draft;

  const review = useMemo(() => {
    if (reading instanceof Refusal) return reading;
    const guests = validGuests(reading.rows);
    return attempt(() => ({ ...reading, guests, plan: planMerge(doc, guests) }));
  }, [doc, reading]);
  const isRefused = review instanceof Refusal;
  const changes = isRefused ? 0 : review.plan.added.length + review.plan.updated.length;
  const namesakes = isRefused ? 0 : countNamesakes(doc.guests, review.plan.added);
  const unseated = isRefused ? [] : losingSeats(review.plan);
  const headerRow = sheet.rows[sheet.headerIndex].number;

  async function confirm(): Promise<void> {
    if (isRefused || !(await mayMarkAbsent(doc, unseated, t))) return;
    const added = t('csvImport.count.added', { count: review.plan.added.length });
    const updated = t('csvImport.count.updated', { count: review.plan.updated.length });
    finish(t('csvImport.done', { added, updated }), (now) => importGuests(now, review.guests));
  }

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
          {isRefused ? (
            <Text variant="small" tone="danger" role="alert">
              {review.explain(t)}
            </Text>
          ) : (
            <Counts plan={review.plan} errors={review.rows.length - review.guests.length} />
          )}
          <Button
            variant="primary"
            label={changes > 0 ? t('csvImport.confirm', { count: changes }) : t('csvImport.nothing')}
            disabled={changes === 0}
            onPress={confirm}
          />
        </>
      }
    >
      <FlatList
        {...LIST_LAYOUT}
        data={[
          ...columnItems(draft, t),
          ...(isRefused
            ? []
            : [...wordItems(draft, review.unknownWords, t), ...rowItems(review.rows, review.plan, t)]),
        ]}
        renderItem={({ item }) => item.draw()}
        ListHeaderComponent={
          <Stack gap="sm">
            <Toggle
              label={t('csvImport.hasHeader')}
              hint={
                sheet.hasHeader && sheet.headerIndex > 0
                  ? t('csvImport.headerRow', { row: `${headerRow}` })
                  : undefined
              }
              value={sheet.hasHeader}
              onChange={draft.setHasHeader}
            />
            {namesakes > 0 && (
              <AlertCard
                tone="warning"
                title={t('guests.namesakes.title', { count: namesakes })}
                message={t('guests.namesakes.message')}
              />
            )}
            {unseated.length > 0 && (
              <AlertCard
                tone="warning"
                title={t('csvImport.nowAbsent', { names: guestNames(unseated, t) })}
                message={t('guests.absentHint')}
              />
            )}
          </Stack>
        }
      />
    </Screen>
  );
}

function Counts({ plan, errors }: { plan: MergePlan; errors: number }): ReactElement {
  const t = useT();
  const outcomes = (['added', 'updated', 'unchanged'] as const).map((outcome) =>
    t(`csvImport.count.${outcome}`, { count: plan[outcome].length }),
  );
  return (
    <Stack gap="none" role="status">
      <Text variant="small" centered>
        {outcomes.join(' · ')}
      </Text>
      {errors > 0 && (
        <Text variant="small" tone="danger" centered>
          {t('csvImport.count.errors', { count: errors })}
        </Text>
      )}
    </Stack>
  );
}
