import type { ReactElement } from 'react';

import { exportGuests } from '@/components/guests/import/exportGuests';
import { Card, ChipGroup, ListRow, RowGroup, Screen } from '@/components/ui';
import { LANGUAGE_NAMES, LANGUAGES } from '@/constants/languages';
import { firstUnmetNeed } from '@/domain/documents';
import { ORIENTATIONS, PAPERS } from '@/domain/documents/settings';
import { useEvent } from '@/hooks/useEvent';
import { useT } from '@/hooks/useT';

import { DocumentOptions } from './DocumentOptions';
import { DocumentPicker } from './DocumentPicker';
import { FirstPage } from './FirstPage';
import { GenerateButtons } from './GenerateButtons';
import { Readiness } from './Readiness';
import { TableChoice } from './TableChoice';
import { useChosenTables } from './useChosenTables';
import { useExportSettings } from './useExportSettings';

export function ExportsScreen(): ReactElement {
  const t = useT();
  const doc = useEvent();
  const [settings, choose] = useExportSettings();
  const kind = settings.document;
  const [tableIds, setTableIds] = useChosenTables(kind);

  return (
    <Screen
      title={t('common.screen.exports')}
      subtitle={doc.event.name}
      footer={<GenerateButtons settings={settings} tableIds={tableIds} />}
    >
      <DocumentPicker value={kind} onChange={(document) => choose({ document })} />
      <Readiness settings={settings} />
      {firstUnmetNeed(doc, kind) === null && <FirstPage settings={settings} tableIds={tableIds} />}
      <Card>
        <DocumentOptions settings={settings} choose={choose} />
        <TableChoice kind={kind} value={tableIds} onChange={setTableIds} />
        <ChipGroup
          label={t('documents.choice.paper')}
          options={PAPERS.map((value) => ({ value, label: t(`documents.paperName.${value}`) }))}
          value={settings.paper}
          onChange={(paper) => choose({ paper })}
        />
        <ChipGroup
          label={t('documents.choice.orientation')}
          options={ORIENTATIONS.map((value) => ({ value, label: t(`documents.orientation.${value}`) }))}
          value={settings.orientation}
          onChange={(orientation) => choose({ orientation })}
        />
        <ChipGroup
          label={t('documents.choice.language')}
          options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
          value={settings.language}
          onChange={(language) => choose({ language })}
        />
      </Card>
      <RowGroup>
        <ListRow
          icon="download-outline"
          title={t('csvImport.export.action')}
          meta={t('csvImport.export.hint')}
          disabled={doc.guests.length === 0}
          onPress={() => exportGuests(doc, t)}
        />
      </RowGroup>
    </Screen>
  );
}
