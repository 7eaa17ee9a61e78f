import { type ReactElement, useState } from 'react';
import { FlatList } from 'react-native';

import { Button, Divider, ProgressBar, Sheet } from '@/components/ui';
import { useScreenFocus } from '@/hooks/useScreenFocus';
import { useT } from '@/hooks/useT';
import { cancelImport, finishImport, type ImportRow, useImport } from '@/stores/backupImport';
import { type BackupWork, useBackupWork } from '@/stores/backupProgress';

import { ImportChoiceRow } from './ImportChoiceRow';

/** What importing and exporting show over a screen that can start them. */
export function BackupSheets(): ReactElement | null {
  const rows = useImport((state) => state.rows);
  const work = useBackupWork((state) => state.work);
  if (!useScreenFocus()) return null;
  return (
    <>
      {rows && <ImportSheet rows={rows} />}
      {work && <ProgressSheet {...work} />}
    </>
  );
}

function ImportSheet({ rows }: { rows: readonly ImportRow[] }): ReactElement {
  const t = useT();
  const [isStoring, setStoring] = useState(false);
  const count = rows.filter((row) => row.choice !== 'skip').length;
  const finish = (): void => {
    setStoring(true);
    void finishImport().finally(() => setStoring(false));
  };
  return (
    <Sheet
      title={t('backup.import')}
      subtitle={t('backup.review.about')}
      holdsList
      onClose={() => !isStoring && cancelImport()}
      footer={
        <Button
          variant="primary"
          label={count > 0 ? t('backup.review.import', { count }) : t('backup.review.nothingChosen')}
          disabled={count === 0}
          busy={isStoring}
          onPress={finish}
        />
      }
    >
      <FlatList
        data={[...rows].sort((a, b) => Number(a.isIdentical) - Number(b.isIdentical))}
        keyExtractor={({ doc }) => doc.event.id}
        renderItem={({ item }) => <ImportChoiceRow row={item} />}
        ItemSeparatorComponent={Divider}
      />
    </Sheet>
  );
}

function ProgressSheet({ task, progress, cancel }: BackupWork): ReactElement {
  const t = useT();
  const title = t(`backup.working.${task}`);
  return (
    <Sheet title={title} onClose={cancel} footer={<Button label={t('common.cancel')} onPress={cancel} />}>
      <ProgressBar label={title} fraction={progress} />
    </Sheet>
  );
}
