import { router } from 'expo-router';
import { type ReactElement, useCallback, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AlertCard, Button, Row, Screen, Stack, Text } from '@/components/ui';
import { eventRoute } from '@/constants/routes';
import { applyPreview, changesEvent, isStale, type Preview } from '@/domain/seating/preview/preview';
import { describeChanges } from '@/domain/seating/preview/rowWording';
import { useEdit } from '@/hooks/useEdit';
import { useEvent } from '@/hooks/useEvent';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useT } from '@/hooks/useT';
import type { AutoSeatRun } from '@/stores/autoSeatRun';
import { hideToast } from '@/stores/toast';

import { RunProgress } from '../Running';
import { PreviewSheets } from '../sheets/PreviewSheets';
import type { OpenSheet } from '../sheets/types';
import { LastChoice } from './LastChoice';
import { PlanStepper } from './PlanStepper';
import { PreviewList } from './PreviewList';
import { RoomView } from './RoomView';
import { usePreviewActions } from './usePreviewActions';

interface PreviewScreenProps {
  run: AutoSeatRun;
  preview: Preview;
  /** Opened by another screen for one job, so that Apply returns there. */
  isErrand: boolean;
  onCancel: () => void;
  onOptions: () => void;
  onRerun: () => void;
}

export function PreviewScreen(props: PreviewScreenProps): ReactElement {
  const { run, preview, isErrand, onCancel, onOptions, onRerun } = props;
  const t = useT();
  const doc = useEvent();
  const edit = useEdit();
  const actions = usePreviewActions(run);
  const isSlow = useStore(run, (state) => state.progress !== null);
  const hasChoices = useStore(run, ({ seen }) =>
    seen.some((one) => one.choices.length > 0 && changesEvent(one)),
  );
  const [sheets, setSheets] = useState<readonly OpenSheet[]>([]);
  const [showsRoom, setShowsRoom] = useState(false);
  const [isApplied, setApplied] = useState(false);
  const allowLeaving = useLeaveGuard(hasChoices, t('autoSeat.choices.unsaved'));
  const open = useCallback(
    (sheet: OpenSheet) => {
      if (!run.getState().isBusy) setSheets([sheet]);
    },
    [run],
  );
  // The list follows in slices between frames, and takes no tap until it shows this very plan.
  const listed = useDeferredValue<Preview | null>(preview, null);
  const showRoom = useCallback(() => setShowsRoom(true), []);

  function seeTables(): void {
    router.dismissTo(eventRoute(doc.event.id, 'tables'));
  }

  function apply(): void {
    if (run.getState().isBusy || isApplied) return;
    const changes = describeChanges(preview, t);
    const announcement = changes ? t('autoSeat.preview.applied', { changes }) : t('autoSeat.preview.saved');
    const outcome = edit(
      t('common.screen.autoSeat'),
      (current) => applyPreview(current, preview),
      announcement,
    );
    if (outcome === 'refused') return;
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
    if (!isApplied && isStale(preview, doc)) {
      const rerun = [{ label: t('autoSeat.stale.action'), onPress: onRerun }];
      return <AlertCard tone="warning" title={t('autoSeat.stale.title')} actions={rerun} />;
    }
    return changesEvent(preview) ? (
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

  return (
    <Screen
      title={t('autoSeat.preview.title')}
      subtitle={changesEvent(preview) ? t('autoSeat.preview.unsaved') : doc.event.name}
      layout="list"
      actions={
        preview.request.options.regroupId === null && (
          <View style={styles.another}>
            <Button
              compact
              icon="shuffle"
              label={t('autoSeat.preview.another')}
              disabled={isSlow}
              onPress={actions.tryAnother}
            />
          </View>
        )
      }
      footer={
        <>
          <LastChoice preview={preview} onOpen={open} onTakeBack={actions.takeBack} />
          {footer()}
        </>
      }
    >
      <PlanStepper run={run} />
      <View
        aria-busy={isSlow}
        style={[styles.grow, isSlow && styles.waiting, listed !== preview && styles.behind]}
      >
        {showsRoom ? (
          <RoomView preview={preview} onOpen={open} onShowList={() => setShowsRoom(false)} />
        ) : (
          listed && (
            <PreviewList preview={listed} onOpen={open} onRemedy={actions.takeRemedy} onShowRoom={showRoom} />
          )
        )}
      </View>
      <PreviewSheets preview={preview} sheets={sheets} onChange={setSheets} actions={actions} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  waiting: { opacity: 0.5 },
  behind: { pointerEvents: 'none' },
  another: { paddingHorizontal: 12, maxWidth: '55%' },
});
