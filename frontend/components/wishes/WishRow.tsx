import type { ReactElement } from 'react';

import { Icon, IconButton, type IconName, ListRow, Row, Text } from '@/components/ui';
import type { WishEntry, WishState } from '@/domain/wishes/listing';
import { useT } from '@/hooks/useT';
import type { Tone } from '@/theme';

import { WISH_ICONS } from './kinds';

const LOOKS: Record<WishState | 'blocked', { icon: IconName; tone: Tone }> = {
  met: { icon: 'checkmark-circle', tone: 'success' },
  unmet: { icon: 'warning', tone: 'warning' },
  blocked: { icon: 'alert-circle', tone: 'danger' },
  waiting: { icon: 'time-outline', tone: 'quiet' },
  absent: { icon: 'remove-circle-outline', tone: 'quiet' },
};

/** A wish as its sentence, whether it is met, and why not where it cannot be. */
export function WishRow({ entry, onDrop }: { entry: WishEntry; onDrop: () => void }): ReactElement {
  const t = useT();
  const wish = entry.describe(t);
  const state = entry.explain ? 'blocked' : entry.state;
  const { icon, tone } = LOOKS[state];
  return (
    <ListRow
      icon={WISH_ICONS[entry.kind]}
      tone="accent"
      title={wish}
      actions={
        <IconButton icon="close" tone="quiet" label={t('circles.wishes.drop', { wish })} onPress={onDrop} />
      }
    >
      <Row gap="xs">
        <Icon name={icon} size={14} tone={tone} />
        <Text variant="meta" tone={tone} bold={tone !== 'quiet'}>
          {t(`circles.state.${state}`)}
        </Text>
      </Row>
      {entry.explain && (
        <Text variant="meta" tone="quiet">
          {entry.explain(t)}
        </Text>
      )}
    </ListRow>
  );
}
