import type { ReactElement } from 'react';

import { ChipGroup, Toggle } from '@/components/ui';
import { isStationery } from '@/domain/documents';
import { type ExportSettings, PLAN_LAYOUTS } from '@/domain/documents/settings';
import { useT } from '@/hooks/useT';

import { ThemePicker } from './ThemePicker';
import type { Choose } from './useExportSettings';

/** The choices that only some documents have. */
export function DocumentOptions({
  settings,
  choose,
}: {
  settings: ExportSettings;
  choose: Choose;
}): ReactElement {
  const t = useT();
  const kind = settings.document;
  const toggle = (name: 'mealOnCards' | 'mealsOnPlan' | 'notesOnList', hint?: string): ReactElement => (
    <Toggle
      label={t(`documents.choice.${name}`)}
      hint={hint}
      value={settings[name]}
      onChange={(value) => choose({ [name]: value })}
    />
  );
  return (
    <>
      {kind === 'floorPlan' && (
        <ChipGroup
          label={t('documents.choice.planLayout')}
          options={PLAN_LAYOUTS.map((value) => ({ value, label: t(`documents.planLayout.${value}`) }))}
          value={settings.planLayout}
          onChange={(planLayout) => choose({ planLayout })}
        />
      )}
      {kind === 'floorPlan' && settings.planLayout !== 'setUp' && toggle('mealsOnPlan')}
      {kind === 'byTable' && toggle('notesOnList', t('documents.choice.notesHint'))}
      {isStationery(kind) && <ThemePicker value={settings.theme} onChange={(theme) => choose({ theme })} />}
      {kind === 'placeCards' && toggle('mealOnCards')}
    </>
  );
}
