import { create } from 'zustand';

import type { Work } from '@/domain/work';
import { runInSlices } from '@/services/runInSlices';

/** Work that is over sooner would only flash a sheet. */
const SHOWN_AFTER_MS = 200;

export interface BackupWork {
  task: 'import' | 'export';
  progress: number;
  cancel: () => void;
}

export const useBackupWork = create<{ work: BackupWork | null }>(() => ({ work: null }));

/** Runs `steps` in slices, with progress and Cancel if they take long. Null when the planner cancels. */
export async function withProgress<Result>(
  task: BackupWork['task'],
  steps: Work<Result>,
): Promise<Result | null> {
  const controller = new AbortController();
  const cancel = (): void => controller.abort();
  let showAt = performance.now() + SHOWN_AFTER_MS;
  try {
    return await runInSlices(steps, controller.signal, (progress) => {
      if (performance.now() < showAt) return;
      showAt = performance.now() + SHOWN_AFTER_MS / 2;
      useBackupWork.setState({ work: { task, progress, cancel } });
    });
  } finally {
    useBackupWork.setState({ work: null });
  }
}
