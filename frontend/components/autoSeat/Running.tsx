import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button, EmptyState, ProgressBar, Screen } from '@/components/ui';
import { useEvent } from '@/hooks/useEvent';
import { useT } from '@/hooks/useT';
import type { AutoSeatRun } from '@/stores/autoSeatRun';

/** The only part of the screen that renders as a run advances. */
export function RunProgress({ run, label }: { run: AutoSeatRun; label: string }): ReactElement {
  return <ProgressBar label={label} fraction={useStore(run, (state) => state.progress ?? 0)} />;
}

export function Running({ run, onCancel }: { run: AutoSeatRun; onCancel: () => void }): ReactElement {
  const t = useT();
  const title = t('autoSeat.running.title');
  return (
    <Screen
      title={t('common.screen.autoSeat')}
      subtitle={useEvent().event.name}
      footer={<Button label={t('common.cancel')} onPress={onCancel} />}
    >
      <EmptyState icon="sparkles" title={title} message={t('autoSeat.running.message')}>
        <View style={styles.bar}>
          <RunProgress run={run} label={title} />
        </View>
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({ bar: { width: 240 } });
