import type { ReactElement } from 'react';

import { Button, Card, Stack, Text } from '@/components/ui';
import { useEvent } from '@/hooks/useEvent';
import { useOnline } from '@/hooks/useOnline';
import { useT } from '@/hooks/useT';
import { giftServer } from '@/services/giftShare';
import { shareGifts } from '@/stores/giftSharing';
import { AT_REST, isShareLost, useGiftStatus } from '@/stores/giftStatus';

import { LinkCard } from './LinkCard';
import { ShareNotice, SurpriseQuestion } from './ShareNotice';

/** Everything about sharing, above the gifts. */
export function SharePanel(): ReactElement {
  const t = useT();
  const doc = useEvent();
  const online = useOnline();
  const status = useGiftStatus(({ byEvent }) => byEvent.get(doc.event.id) ?? AT_REST);
  const blocker = giftServer.lacking ?? (online ? null : 'offline');
  const notice = blocker ?? status.problem;
  const isCutOff = blocker !== null || status.problem === 'unreachable';

  return (
    <Stack>
      {notice && <ShareNotice notice={notice} isWorking={status.isWorking} />}
      {status.surprises.length > 0 && <SurpriseQuestion gifts={status.surprises} />}
      {doc.giftShare && !isShareLost(status.problem) && (
        <LinkCard share={doc.giftShare} status={status} isCutOff={isCutOff} />
      )}
      {!doc.giftShare && (
        <Card>
          <Stack gap="xs">
            <Text role="heading" bold>
              {t('gifts.share.title')}
            </Text>
            <Text variant="small" tone="quiet">
              {t('gifts.share.message')}
            </Text>
          </Stack>
          <Button
            label={t('gifts.share.action')}
            icon="link"
            variant={doc.gifts.length > 0 ? 'action' : 'outline'}
            disabled={isCutOff}
            busy={status.isWorking}
            onPress={() => shareGifts(doc.event.id)}
          />
        </Card>
      )}
    </Stack>
  );
}
