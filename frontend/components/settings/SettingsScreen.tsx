import type { ReactElement } from 'react';

import { BackupSheets } from '@/components/backup/BackupSheets';
import { Button, Card, ChipGroup, Screen, Text } from '@/components/ui';
import { LANGUAGE_NAMES, LANGUAGES } from '@/constants/languages';
import { useT } from '@/hooks/useT';
import { APPEARANCES } from '@/services/preferenceStorage';
import { exportBackup } from '@/stores/backup';
import { importBackup } from '@/stores/backupImport';
import { setPreferences, usePreferences } from '@/stores/preferences';

export function SettingsScreen(): ReactElement {
  const t = useT();
  const chosen = usePreferences((state) => state.chosen);
  return (
    <Screen title={t('common.screen.settings')}>
      <Card>
        <ChipGroup
          label={t('events.settings.language')}
          options={[
            { value: 'device' as const, label: t('events.settings.deviceLanguage') },
            ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
          ]}
          value={chosen.language}
          onChange={(language) => setPreferences({ language })}
        />
        <ChipGroup
          label={t('events.settings.appearance')}
          options={APPEARANCES.map((value) => ({ value, label: t(`events.settings.${value}`) }))}
          value={chosen.appearance}
          onChange={(appearance) => setPreferences({ appearance })}
        />
      </Card>
      <Card>
        <Text role="heading" variant="heading">
          {t('backup.title')}
        </Text>
        <Text variant="small" tone="quiet">
          {t('backup.about')}
        </Text>
        <Button variant="primary" icon="download-outline" label={t('backup.export')} onPress={exportBackup} />
        <Button icon="folder-open-outline" label={t('backup.import')} onPress={importBackup} />
      </Card>
      <Text variant="meta" tone="quiet" centered>
        {t('events.settings.privacy')}
      </Text>
      <BackupSheets />
    </Screen>
  );
}
