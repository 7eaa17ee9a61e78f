import { keepOfflineCopy, type NewVersion } from '@/services/offlineCopy';

import { saveNow } from './persistence';
import { currentT } from './preferences';
import { showToast } from './toast';

/** A new version of the web build takes over at the next start, or sooner if the planner says so. */
export function followNewVersions(): void {
  keepOfflineCopy((version) => {
    if (version.wasWaiting) return void takeOver(version);
    const t = currentT();
    showToast(t('common.newVersion.ready'), {
      action: { label: t('common.newVersion.restart'), onPress: () => takeOver(version) },
    });
  });
}

async function takeOver({ activate, restart }: NewVersion): Promise<void> {
  await activate();
  // After a failed write the changes are only in this page, so it stays, and shows its Retry.
  if (await saveNow()) restart();
}
