import { router } from 'expo-router';
import { type ReactElement, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AlertCard, Button, Icon, Row, Screen, Stack, Text, Touchable } from '@/components/ui';
import { eventRoute } from '@/constants/routes';
import type { PartyRow } from '@/domain/seating/preview/diff';
import { applyReview, isStale, type Review } from '@/domain/seating/preview/review';
import { useEdit } from '@/hooks/useEdit';
import { useEvent } from '@/hooks/useEvent';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useT } from '@/hooks/useT';
import type { AutoSeatRun } from '@/stores/autoSeatRun';
import { hideToast } from '@/stores/toast';
import { size, space } from '@/theme';

import { ChoicesSheet } from './ChoicesSheet';
import { ChooseSheet } from './ChooseSheet';
import { DiffList } from './DiffList';
import { RunProgress } from './Running';
import { useRevisions } from './useRevisions';

interface PreviewProps {
  run: AutoSeatRun;
  review: Review;
  /** Opened by another screen for one job, so that Apply returns there. */
  isErrand: boolean;
  onCancel: () => void;
  onOptions: () => void;
  onRerun: () => void;
}

export function Preview({ run, review, isErrand, onCancel, onOptions, onRerun }: PreviewProps): ReactElement {
  const t = useT();
  const doc = useEvent();
  const edit = useEdit();
  const { take, takeBack, tryAnother } = useRevisions(run);
  const isSlow = useStore(run, (state) => state.progress !== null);
  const [sheet, setSheet] = useState<PartyRow | 'choices' | null>(null);
  const [isApplied, setApplied] = useState(false);
  const choices = review.draft.amendments.length;
  const allowLeaving = useLeaveGuard(choices > 0 && review.changesEvent, t('autoSeat.choices.unsaved'));
  const closeSheet = (): void => setSheet(null);
  const openSheet = useCallback(
    (which: PartyRow | 'choices') => {
      if (!run.getState().isBusy) setSheet(which);
    },
    [run],
  );

  function seeTables(): void {
    router.dismissTo(eventRoute(doc.event.id, 'tables'));
  }

  function apply(): void {
    if (run.getState().isBusy || isApplied) return;
    const count = review.changedGuests;
    const announcement = count > 0 ? t('autoSeat.preview.applied', { count }) : t('autoSeat.preview.saved');
    if (
      edit(t('common.screen.autoSeat'), (current) => applyReview(current, review), announcement) === 'refused'
    )
      return;
    setApplied(true);
    allowLeaving();
    if (isErrand && router.canGoBack()) router.back();
    else seeTables();
  }

  function cancel(): void {
    hideToast();
    allowLeaving();
    onCancel();
  }

  function footer(): ReactElement {
    if (isSlow) {
      return (
        <Row gap="md">
          <Stack gap="sm" grow>
            <Text variant="small">{t('autoSeat.running.again')}</Text>
            <RunProgress run={run} label={t('autoSeat.running.again')} />
          </Stack>
          <Button label={t('common.cancel')} onPress={run.getState().cancel} />
        </Row>
      );
    }
    if (!isApplied && isStale(review, doc)) {
      const actions = [{ label: t('autoSeat.stale.action'), onPress: onRerun }];
      return <AlertCard tone="warning" title={t('autoSeat.stale.title')} actions={actions} />;
    }
    return review.changesEvent ? (
      <Row>
        <Button label={t('common.cancel')} onPress={cancel} />
        <Button grow variant="primary" icon="checkmark" label={t('autoSeat.preview.apply')} onPress={apply} />
      </Row>
    ) : (
      <Row>
        <Button label={t('autoSeat.preview.options')} onPress={onOptions} />
        <Button grow variant="primary" label={t('autoSeat.preview.seeTables')} onPress={seeTables} />
      </Row>
    );
  }

  const choicesLabel = t('autoSeat.choices.button', { count: choices });
  return (
    <Screen
      title={t('autoSeat.preview.title')}
      subtitle={review.changesEvent ? t('autoSeat.preview.unsaved') : doc.event.name}
      layout="list"
      actions={
        (review.changedGuests > 0 || review.draft.options.mode === 'startOver') && (
          <View style={styles.another}>
            <Button
              compact
              icon="shuffle"
              label={t('autoSeat.preview.another')}
              disabled={isSlow}
              onPress={tryAnother}
            />
          </View>
        )
      }
      footer={
        <>
          {choices > 0 && (
            <Touchable label={choicesLabel} onPress={() => openSheet('choices')} style={styles.choices}>
              <Icon name="bookmark" size={18} tone="action" />
              <Text variant="small" bold style={styles.grow}>
                {choicesLabel}
              </Text>
              <Text variant="small" bold tone="action">
                {t('autoSeat.choices.review')}
              </Text>
            </Touchable>
          )}
          {footer()}
        </>
      }
    >
      <View aria-busy={isSlow} style={[styles.grow, isSlow && styles.waiting]}>
        <DiffList review={review} onRemedy={take} onPressRow={openSheet} />
      </View>
      {sheet === 'choices' && (
        <ChoicesSheet
          review={review}
          onClose={closeSheet}
          onWithdraw={(amendmentId) => {
            closeSheet();
            takeBack(amendmentId);
          }}
        />
      )}
      {sheet !== null && sheet !== 'choices' && (
        <ChooseSheet
          review={review}
          row={sheet}
          onClose={closeSheet}
          onChoose={(remedy) => {
            closeSheet();
            take(remedy);
          }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  waiting: { opacity: 0.5 },
  another: { paddingHorizontal: 12, maxWidth: '55%' },
  choices: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.touch,
    marginTop: -space.sm,
    marginBottom: -space.xs,
  },
});
