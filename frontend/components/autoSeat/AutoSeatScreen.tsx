import { type ReactElement, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { byId } from '@/domain/event/lookup';
import type { EventDocument } from '@/domain/event/schema';
import type { RunOptions } from '@/domain/seating/preview/request';
import { firstPreview } from '@/domain/seating/preview/runs';
import { useEvent } from '@/hooks/useEvent';
import { useGoBack } from '@/hooks/useGoBack';
import { createAutoSeatRun } from '@/stores/autoSeatRun';

import { NothingToSeat, whatIsMissing } from './NothingToSeat';
import { PreviewScreen } from './preview/PreviewScreen';
import { Running } from './Running';
import { Setup } from './Setup';

interface AutoSeatScreenProps {
  tableIds: string[] | null;
  regroupId: string | null;
  /** Skips the options, for Recalculate and the Final check. Cancel then leaves the screen. */
  runsAtOnce: boolean;
}

/** A link may name tables or a group that are gone; it must then not run on the whole event instead. */
function isRunnable(doc: EventDocument, { tableIds, regroupId }: RunOptions): boolean {
  if (whatIsMissing(doc) || tableIds?.length === 0) return false;
  return regroupId === null || byId(doc.groups).has(regroupId);
}

export function AutoSeatScreen({ tableIds, regroupId, runsAtOnce }: AutoSeatScreenProps): ReactElement {
  const doc = useEvent();
  const goBack = useGoBack();
  const [run] = useState(createAutoSeatRun);
  const preview = useStore(run, (state) => state.shown);
  const isSlow = useStore(run, (state) => state.progress !== null);
  const [options, setOptions] = useState<RunOptions>(() => ({
    mode: 'fewestChanges',
    tableIds: tableIds?.filter((id) => byId(doc.tables).has(id)) ?? null,
    regroupId: null,
  }));
  const [linked, setLinked] = useState(() => {
    const asked = { ...options, regroupId };
    return runsAtOnce && isRunnable(doc, asked) ? { doc, asked } : null;
  });

  useEffect(() => {
    if (linked) void run.getState().start(firstPreview(linked.doc, linked.asked), 'first');
    return run.getState().cancel;
  }, [run, linked]);

  function start(asked: RunOptions): void {
    void run.getState().start(firstPreview(doc, asked), 'first');
  }

  function showOptions(): void {
    run.getState().discard();
    setLinked(null);
  }

  const cancel = linked ? goBack : showOptions;
  const missing = whatIsMissing(doc);
  if (missing) return <NothingToSeat missing={missing} />;
  if (preview) {
    const asked = linked?.asked ?? options;
    const rerun = (): void => (isRunnable(doc, asked) ? start(asked) : showOptions());
    return (
      <PreviewScreen
        run={run}
        preview={preview}
        isErrand={linked !== null}
        onCancel={cancel}
        onOptions={showOptions}
        onRerun={rerun}
      />
    );
  }
  if (linked || isSlow) return <Running run={run} onCancel={cancel} />;
  return <Setup options={options} onChange={setOptions} onRun={() => start(options)} />;
}
