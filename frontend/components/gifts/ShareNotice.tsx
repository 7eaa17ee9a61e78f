import type { ReactElement } from 'react';

import { AlertCard, type ButtonProps } from '@/components/ui';
import { useEvent } from '@/hooks/useEvent';
import { useT } from '@/hooks/useT';
import { confirm } from '@/stores/dialog';
import { forgetShare, keepSharing, retryExchange, shareGifts } from '@/stores/giftSharing';
import { isShareLost } from '@/stores/giftStatus';

import type { Notice } from './useShareState';

interface ShareNoticeProps {
  notice: Notice;
  isWorking: boolean;
}

export function ShareNotice({ notice, isWorking }: ShareNoticeProps): ReactElement {
  const t = useT();
  const { event, giftShare } = useEvent();
  const isBlocked = notice === 'offline' || notice === 'noServer' || notice === 'badAddress';
  const isLost = !isBlocked && isShareLost(notice);
  const isUnsharePending = giftShare?.isUnsharing && !isLost;
  const reason = t(`gifts.notice.${notice}.title`);
  const text = isUnsharePending
    ? { title: t('gifts.unshare.pendingTitle'), message: t('gifts.unshare.pendingMessage', { reason }) }
    : { title: reason, message: t(`gifts.notice.${notice}.message`) };
  if (isBlocked && !isUnsharePending)
    return <AlertCard {...text} tone="quiet" icon={notice === 'offline' ? 'cloud-offline' : undefined} />;

  const dropKey = (label: string, then?: (eventId: string) => Promise<void>): ButtonProps => ({
    label,
    async onPress() {
      const question = { title: t('gifts.share.dropTitle'), message: t('gifts.share.dropMessage') };
      if (!(await confirm({ ...question, label, destructive: true }))) return;
      await forgetShare(event.id);
      await then?.(event.id);
    },
  });
  const actions = [
    ...(isBlocked
      ? []
      : [{ label: t('common.retry'), busy: isWorking, onPress: () => retryExchange(event.id) }]),
    ...(isLost ? [dropKey(t('gifts.share.again'), shareGifts), dropKey(t('gifts.share.forget'))] : []),
    ...(isUnsharePending ? [{ label: t('gifts.unshare.cancel'), onPress: () => keepSharing(event.id) }] : []),
  ];
  return <AlertCard announced {...text} tone="warning" actions={actions} />;
}
