import type { ReactElement } from 'react';

import { AppShell } from '@/components/shell/AppShell';
import { AppStack } from '@/components/shell/AppStack';

export default function RootLayout(): ReactElement {
  return (
    <AppShell>
      <AppStack />
    </AppShell>
  );
}
