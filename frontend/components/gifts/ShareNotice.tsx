import type { SharedGift } from '@seating-planner/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AlertCard, type ButtonProps } from '@/components/ui';
import { useEventId } from '@/hooks/useEvent';
import { useT } from '@/hooks/useT';
import { forgetShare, retryExchange, settleSurprises, shareGifts } from '@/stores/giftSharing';
import { isShareLost, type ShareProblem } from '@/stores/giftStatus';

const NAMED_GIFTS = 8;

interface ShareNoticeProps {
  notice: ShareProblem | 'offline' | 'noServer' | 'badAddress';
  isWorking: boolean;
}

export function ShareNotice({ notice, isWorking }: ShareNoticeProps): ReactElement {
  const t = useT();
  const eventId = useEventId();
  const text = { title: t(`gifts.notice.${notice}.title`), message: t(`gifts.notice.${notice}.message`) };
  if (notice === 'offline') return <AlertCard {...text} tone="quiet" icon="cloud-offline" />;
  if (notice === 'noServer' || notice === 'badAddress') return <AlertCard {...text} tone="quiet" />;

  const actions: ButtonProps[] = isShareLost(notice)
    ? [
        {
          label: t('gifts.share.again'),
          onPress: () => forgetShare(eventId).then(() => shareGifts(eventId)),
        },
        { label: t('gifts.share.forget'), onPress: () => forgetShare(eventId) },
      ]
    : [{ label: t('common.retry'), busy: isWorking, onPress: () => retryExchange(eventId) }];
  return (
    <View role="alert">
      <AlertCard {...text} tone="warning" actions={actions} />
    </View>
  );
}

export function SurpriseQuestion({ gifts }: { gifts: readonly SharedGift[] }): ReactElement {
  const t = useT();
  const eventId = useEventId();
  // The reserved ones matter most, so they are the last to be cut from the sentence.
  const names = [...gifts]
    .sort((a, b) => Number(b.reserved) - Number(a.reserved))
    .map(({ title, reserved }) => t(`gifts.surprise.${reserved ? 'reservedGift' : 'freeGift'}`, { title }));
  return (
    <View role="alert">
      <AlertCard
        tone="warning"
        title={t('gifts.surprise.title', { count: gifts.length })}
        message={t('gifts.surprise.message', { gifts: t.list(names, NAMED_GIFTS) })}
        actions={(['keep', 'remove'] as const).map((choice) => ({
          label: t(`gifts.surprise.${choice}`),
          onPress: () => settleSurprises(eventId, choice),
        }))}
      />
    </View>
  );
}
