import { useCallback, useEffect, useState } from 'react';

import { type Proof, proofOf } from '@/domain/documents';
import type { ExportSettings } from '@/domain/documents/settings';
import { useBackgroundWork } from '@/hooks/useBackgroundWork';
import { useEvent } from '@/hooks/useEvent';
import { loadPaperFonts } from '@/services/printing';

import type { ChosenTables } from './useChosenTables';

/** The first page and the page count, worked out between frames. Null until they are those of these choices. */
export function useProof(settings: ExportSettings, tableIds: ChosenTables): Proof | null {
  const doc = useEvent();
  const proof = useBackgroundWork(
    useCallback(() => proofOf(doc, settings, { tableIds }), [doc, settings, tableIds]),
  );
  const [hasFonts, setHasFonts] = useState(false);
  useEffect(() => {
    // Should they fail, the page shows in the device's own fonts, and Generate reports it.
    void Promise.allSettled([loadPaperFonts()]).then(() => setHasFonts(true));
  }, []);
  return hasFonts ? proof : null;
}
