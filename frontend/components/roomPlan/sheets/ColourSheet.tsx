import type { ReactElement } from 'react';

import { type IconName, ListRow, Sheet, Stack } from '@/components/ui';
import { COLOUR_BY, type ColourBy } from '@/domain/floorPlan/colouring';
import { useT } from '@/hooks/useT';
import { setPreferences, usePreferences } from '@/stores/preferences';

const ICONS: Record<ColourBy, IconName> = {
  reply: 'mail-outline',
  circle: 'people-circle-outline',
  group: 'people-outline',
  meal: 'restaurant-outline',
};

export function ColourSheet({ onClose }: { onClose: () => void }): ReactElement {
  const t = useT();
  const chosen = usePreferences((state) => state.chosen.colourBy);
  return (
    <Sheet title={t('roomPlan.colour.title')} subtitle={t('roomPlan.colour.hint')} onClose={onClose}>
      <Stack gap="none">
        {COLOUR_BY.map((colourBy) => (
          <ListRow
            key={colourBy}
            icon={ICONS[colourBy]}
            title={t(`roomPlan.colour.${colourBy}`)}
            checked={colourBy === chosen}
            onPress={() => {
              onClose();
              setPreferences({ colourBy });
            }}
          />
        ))}
      </Stack>
    </Sheet>
  );
}
