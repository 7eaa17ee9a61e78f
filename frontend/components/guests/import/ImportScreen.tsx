import { type ReactElement, useState } from 'react';

import { AlertCard, EmptyState, Screen } from '@/components/ui';
import { LIMITS } from '@/constants/limits';
import { openSheet, type Sheet, tooBig } from '@/domain/csv/sheet';
import { Refusal } from '@/domain/event/refusal';
import { useT } from '@/hooks/useT';
import { pickFile } from '@/services/files';

import { ImportReview } from './ImportReview';

interface OpenedFile {
  name: string;
  sheet: Sheet;
  /** Counts the files picked, so that each starts with a review of its own. */
  turn: number;
}

export function ImportScreen(): ReactElement {
  const t = useT();
  const [file, setFile] = useState<OpenedFile | Refusal | null>(null);

  async function choose(): Promise<void> {
    try {
      const picked = await pickFile(LIMITS.csvBytes);
      if (!picked) return;
      const sheet = openSheet(picked.bytes);
      setFile((last) => ({ name: picked.name, sheet, turn: last && 'turn' in last ? last.turn + 1 : 0 }));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      setFile(error.key === 'common.limit.file' ? tooBig() : error);
    }
  }

  if (file && !(file instanceof Refusal)) {
    return <ImportReview key={file.turn} fileName={file.name} opened={file.sheet} onChooseAnother={choose} />;
  }
  return (
    <Screen title={t('csvImport.title')}>
      {file && <AlertCard tone="danger" title={t('csvImport.cannotImport')} message={file.explain(t)} />}
      <EmptyState
        icon="document-text-outline"
        title={t('csvImport.intro.title')}
        message={t('csvImport.intro.message')}
        action={{ label: t(file ? 'csvImport.chooseAnother' : 'csvImport.choose'), onPress: choose }}
      />
    </Screen>
  );
}
