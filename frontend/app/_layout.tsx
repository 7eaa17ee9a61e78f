import type { ReactElement } from 'react';

import { AppShell } from '@/components/shell/AppShell';
import { AppStack } from '@/components/shell/AppStack';

// A link straight to an event still has the events list behind it.
export const unstable_settings = { anchor: 'index' };

export default function RootLayout(): ReactElement {
  return (
    <AppShell>
      <AppStack />
    </AppShell>
  );
}
