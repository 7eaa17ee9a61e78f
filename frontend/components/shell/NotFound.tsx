import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState, Screen } from '@/components/ui';
import { useT } from '@/hooks/useT';

export function NotFound({ what }: { what: 'event' | 'page' }): ReactElement {
  const t = useT();
  return (
    <Screen title={t('common.appName')} onBack={null}>
      <EmptyState
        icon="help-circle-outline"
        title={t(`events.notFound.${what}.title`)}
        message={t(`events.notFound.${what}.message`)}
        action={{ label: t('events.backToEvents'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
