import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, ChipGroup, type IconName, Row, Screen, Text, Toggle } from '@/components/ui';
import { LANGUAGE_NAMES, LANGUAGES } from '@/constants/languages';
import { isThemed } from '@/domain/documents';
import { DOCUMENT_KINDS, type DocumentKind, ORIENTATIONS, PAPERS } from '@/domain/documents/settings';
import { useEvent } from '@/hooks/useEvent';
import { useT } from '@/hooks/useT';
import { space } from '@/theme';

import { GenerateButtons } from './GenerateButtons';
import { Readiness } from './Readiness';
import { ThemePicker } from './ThemePicker';
import { useExportSettings } from './useExportSettings';

const ICONS: Record<DocumentKind, IconName> = {
  floorPlan: 'map-outline',
  byTable: 'list-outline',
  alphabetical: 'text-outline',
  meals: 'restaurant-outline',
  placeCards: 'id-card-outline',
  tents: 'triangle-outline',
  chart: 'easel-outline',
};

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
      <Card>
        <ChipGroup
          label={t('documents.choice.document')}
          options={DOCUMENT_KINDS.map((value) => ({
            value,
            label: t(`documents.kind.${value}`),
            icon: ICONS[value],
          }))}
          value={kind}
          onChange={(document) => choose({ document })}
        />
        <Text variant="small" aria-live="polite">
          {t(`documents.about.${kind}`)}
        </Text>
      </Card>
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
        <Row wrap style={styles.pair}>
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

const styles = StyleSheet.create({ pair: { alignItems: 'flex-start', columnGap: space.md, rowGap: 12 } });
