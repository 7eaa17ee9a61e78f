import type { ReactElement } from 'react';

import { Card, ChipGroup, Row, Screen, Toggle } from '@/components/ui';
import { LANGUAGE_NAMES, LANGUAGES } from '@/constants/languages';
import { isThemed } from '@/domain/documents';
import { ORIENTATIONS, PAPERS } from '@/domain/documents/settings';
import { useEvent } from '@/hooks/useEvent';
import { useT } from '@/hooks/useT';

import { DocumentPicker } from './DocumentPicker';
import { GenerateButtons } from './GenerateButtons';
import { Readiness } from './Readiness';
import { ThemePicker } from './ThemePicker';
import { useExportSettings } from './useExportSettings';

export function ExportsScreen(): ReactElement {
  const t = useT();
  const { event } = useEvent();
  const [settings, choose] = useExportSettings();
  const kind = settings.document;

  return (
    <Screen
      title={t('common.screen.exports')}
      subtitle={event.name}
      footer={<GenerateButtons settings={settings} />}
    >
      <DocumentPicker value={kind} onChange={(document) => choose({ document })} />
      <Readiness kind={kind} />
      <Card>
        {isThemed(kind) && <ThemePicker value={settings.theme} onChange={(theme) => choose({ theme })} />}
        {kind === 'placeCards' && (
          <Toggle
            label={t('documents.choice.mealOnCards')}
            value={settings.mealOnCards}
            onChange={(mealOnCards) => choose({ mealOnCards })}
          />
        )}
        <Row wrap gap="md">
          <ChipGroup
            label={t('documents.choice.paper')}
            options={PAPERS.map((value) => ({ value, label: value }))}
            value={settings.paper}
            onChange={(paper) => choose({ paper })}
          />
          <ChipGroup
            label={t('documents.choice.orientation')}
            options={ORIENTATIONS.map((value) => ({ value, label: t(`documents.orientation.${value}`) }))}
            value={settings.orientation}
            onChange={(orientation) => choose({ orientation })}
          />
        </Row>
        <ChipGroup
          label={t('documents.choice.language')}
          options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
          value={settings.language}
          onChange={(language) => choose({ language })}
        />
      </Card>
    </Screen>
  );
}
