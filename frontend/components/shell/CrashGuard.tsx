import { router } from 'expo-router';
import { Component, type ReactElement, type ReactNode } from 'react';

import { Button, EmptyState, Screen } from '@/components/ui';
import { useT } from '@/hooks/useT';
import { exportBackup } from '@/stores/backup';

/** Catches a screen that fails to draw. The events live outside React, so they can still be backed up. */
export class CrashGuard extends Component<{ children: ReactNode }, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return <CrashScreen onRetry={() => this.setState({ hasCrashed: false })} />;
  }
}

function CrashScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const t = useT();
  const backToEvents = (): void => {
    router.dismissTo('/');
    onRetry();
  };
  return (
    <Screen title={t('common.appName')} onBack={null}>
      <EmptyState
        icon="bandage-outline"
        title={t('events.crash.title')}
        message={t('events.crash.message')}
        action={{ label: t('events.backToEvents'), onPress: backToEvents }}
      >
        <Button icon="download-outline" label={t('backup.export')} onPress={exportBackup} />
        <Button variant="link" label={t('common.retry')} onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}
