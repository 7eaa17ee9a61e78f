import type { ReactElement } from 'react';

import { Button, Card, Stack, Text } from '@/components/ui';
import { useEvent } from '@/hooks/useEvent';
import { useT } from '@/hooks/useT';
import { shareGifts } from '@/stores/giftSharing';
import { isShareLost } from '@/stores/giftStatus';

import { LinkCard } from './LinkCard';
import { ShareNotice } from './ShareNotice';
import { useShareState } from './useShareState';

/** The link, or the offer of one, above the gifts. */
export function SharePanel(): ReactElement {
  const t = useT();
  const doc = useEvent();
  const { notice, isStalled, problem, isWorking, isCutOff } = useShareState();

  return (
    <Stack>
      {notice && !isStalled && <ShareNotice notice={notice} isWorking={false} />}
      {doc.giftShare && !isShareLost(problem) && <LinkCard share={doc.giftShare} />}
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
            busy={isWorking}
            onPress={() => shareGifts(doc.event.id)}
          />
        </Card>
      )}
    </Stack>
  );
}
