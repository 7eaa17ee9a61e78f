import { formatPrice } from '@seating-planner/contract';
import type { ReactElement } from 'react';

import { ListRow, Pill } from '@/components/ui';
import type { Gift } from '@/domain/gifts/schema';
import { useT } from '@/hooks/useT';

export function GiftRow({ gift, onPress }: { gift: Gift; onPress: () => void }): ReactElement {
  const t = useT();
  const price = gift.price === null ? null : formatPrice(gift.price, t.language);
  const meta = [price, gift.note?.replace(/\s+/g, ' ')].filter(Boolean).join(' · ');
  const state = t(gift.reserved ? 'gifts.reserved' : 'gifts.free');
  return (
    <ListRow
      title={gift.title}
      meta={meta}
      lines={2}
      spokenLabel={[gift.title, price, state].filter(Boolean).join(', ')}
      trailing={
        gift.reserved ? (
          <Pill label={state} tone="success" icon="checkmark-circle" />
        ) : (
          <Pill label={state} tone="quiet" />
        )
      }
      onPress={onPress}
    />
  );
}
