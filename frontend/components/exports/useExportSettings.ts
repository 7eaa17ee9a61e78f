import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { defaultExportSettings, DOCUMENT_KINDS, type ExportSettings } from '@/domain/documents/settings';
import { useEdit } from '@/hooks/useEdit';
import { useEvent } from '@/hooks/useEvent';
import { useT } from '@/hooks/useT';

/** The event's remembered choices. A `?document=` in the address takes the place of the remembered one. */
export function useExportSettings(): [ExportSettings, (change: Partial<ExportSettings>) => void] {
  const t = useT();
  const edit = useEdit();
  const remembered = useEvent().exportSettings ?? defaultExportSettings(t.language);
  const { document } = useLocalSearchParams();
  const [asked, setAsked] = useState(DOCUMENT_KINDS.find((kind) => kind === document));
  const settings = { ...remembered, document: asked ?? remembered.document };

  const choose = (change: Partial<ExportSettings>): void => {
    edit(t('common.screen.exports'), (doc) => ({ ...doc, exportSettings: { ...settings, ...change } }));
    setAsked(undefined);
  };
  return [settings, choose];
}
