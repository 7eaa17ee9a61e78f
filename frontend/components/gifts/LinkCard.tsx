import { fillPath, LIST_PAGE } from '@seating-planner/contract';
import type { ReactElement } from 'react';

import { Button, Card, Divider, Icon, type IconName, Row, Stack, Text } from '@/components/ui';
import { linkReach } from '@/domain/gifts/linkReach';
import type { GiftShare } from '@/domain/gifts/schema';
import { hasUnsentChanges } from '@/domain/gifts/sharing';
import { useEvent } from '@/hooks/useEvent';
import { useT } from '@/hooks/useT';
import { giftServer } from '@/services/giftShare';
import { canSendLinks, copyLink, openLink, sendLink } from '@/services/giftShare/links';
import { confirm } from '@/stores/dialog';
import { refreshGifts, unshareGifts } from '@/stores/giftSharing';
import { showToast } from '@/stores/toast';
import type { Tone } from '@/theme';

import { useShareState } from './useShareState';

export function LinkCard({ share }: { share: GiftShare }): ReactElement {
  const t = useT();
  const doc = useEvent();
  const url =
    share.url ?? (giftServer.url && giftServer.url + fillPath(LIST_PAGE, { id: share.remoteListId }));
  const { isWorking, isCutOff } = useShareState();
  const { isUnsharing } = share;
  const time = new Date(share.lastSyncedAt).toLocaleString(t.language, {
    day: 'numeric',
    month: 'short',
    hour: 'numeric',
    minute: '2-digit',
  });

  async function unshare(): Promise<void> {
    const agreed = await confirm({
      title: t('gifts.unshare.title'),
      message: t('gifts.unshare.message'),
      label: t('gifts.unshare.action'),
      destructive: true,
    });
    if (agreed) await unshareGifts(doc.event.id);
  }

  return (
    <Card>
      {url && <GuestLink url={url} />}
      {hasUnsentChanges(doc) ? (
        <Remark
          icon="cloud-upload-outline"
          tone={isWorking ? 'quiet' : 'warning'}
          text={t(isUnsharing ? 'gifts.state.unsharing' : 'gifts.state.unsent')}
        />
      ) : (
        <Remark icon="cloud-done-outline" tone="quiet" text={t('gifts.state.checked', { time })} />
      )}
      <Row wrap>
        <Button
          compact
          grow
          label={t('gifts.refresh')}
          icon="refresh"
          disabled={isCutOff || isUnsharing}
          busy={isWorking && !isUnsharing}
          onPress={() => refreshGifts(doc.event.id)}
        />
        <Button
          compact
          grow
          label={t('gifts.unshare.action')}
          disabled={isCutOff}
          busy={isUnsharing && isWorking}
          onPress={unshare}
        />
      </Row>
    </Card>
  );
}

function GuestLink({ url }: { url: string }): ReactElement {
  const t = useT();
  const reach = linkReach(url);
  const attempt = (action: (link: string) => Promise<void>) => () =>
    action(url).catch(() => showToast(t('gifts.link.failed'), { tone: 'danger' }));
  const copy = (link: string): Promise<void> =>
    copyLink(link).then(() => showToast(t('gifts.link.copied'), { tone: 'success' }));
  return (
    <>
      <Stack gap="xs">
        <Text role="heading" variant="label" tone="quiet">
          {t('gifts.link.title')}
        </Text>
        <Text selectable variant="small" tone="action">
          {url}
        </Text>
      </Stack>
      {reach !== 'internet' && <Remark icon="wifi" tone="warning" text={t(`gifts.link.${reach}`)} />}
      <Row wrap>
        {canSendLinks() && (
          <Button compact grow variant="action" label={t('gifts.link.send')} onPress={attempt(sendLink)} />
        )}
        <Button compact grow label={t('gifts.link.copy')} onPress={attempt(copy)} />
        <Button compact grow label={t('gifts.link.open')} onPress={attempt(openLink)} />
      </Row>
      <Divider />
    </>
  );
}

function Remark({ icon, tone, text }: { icon: IconName; tone: Tone; text: string }): ReactElement {
  return (
    <Row>
      <Icon name={icon} size={16} tone={tone} />
      <Text variant="meta" tone={tone}>
        {text}
      </Text>
    </Row>
  );
}
