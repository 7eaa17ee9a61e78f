import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';

import { DOCUMENT_KINDS, type ExportSettings, settingsInUse, withChoice } from '@/domain/documents/settings';
import { useEdit } from '@/hooks/useEdit';
import { useEvent } from '@/hooks/useEvent';
import { useT } from '@/hooks/useT';
import { deviceRegion } from '@/services/deviceLanguage';

export type Choose = (choice: Partial<ExportSettings>) => void;

/** The event's remembered choices. A `?document=` in the address takes the place of the remembered one. */
export function useExportSettings(): [ExportSettings, Choose] {
  const t = useT();
  const edit = useEdit();
  const stored = useEvent().exportSettings;
  const { document } = useLocalSearchParams();
  const [asked, setAsked] = useState(DOCUMENT_KINDS.find((kind) => kind === document));
  const settings = useMemo(
    () => ({ ...settingsInUse(stored, t.language, deviceRegion()), ...(asked && { document: asked }) }),
    [stored, t.language, asked],
  );

  const choose: Choose = (choice) => {
    const touched = { ...(asked && { document: asked }), ...choice };
    edit(t('common.screen.exports'), (doc) => ({
      ...doc,
      exportSettings: withChoice(doc.exportSettings, touched),
    }));
    setAsked(undefined);
  };
  return [settings, choose];
}
