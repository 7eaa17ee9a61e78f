import { type ReactElement, useEffect, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Button, Divider, EmptyState, Screen } from '@/components/ui';
import { useEvent } from '@/hooks/useEvent';
import { useOnline } from '@/hooks/useOnline';
import { useT } from '@/hooks/useT';
import { refreshGifts } from '@/stores/giftSharing';
import { isShareLost, shareStatus } from '@/stores/giftStatus';
import { getEvent } from '@/stores/library';
import { space } from '@/theme';

import { GiftEditor } from './GiftEditor';
import { GiftRow } from './GiftRow';
import { ShareAlerts } from './ShareAlerts';
import { SharePanel } from './SharePanel';

export function GiftsScreen(): ReactElement {
  const t = useT();
  const { event, gifts, giftShare } = useEvent();
  const online = useOnline();
  const [editing, setEditing] = useState<{ giftId: string | null } | null>(null);
  useEffect(() => {
    const { isWorking, problem } = shareStatus(event.id);
    if (online && getEvent(event.id)?.giftShare && !isWorking && !isShareLost(problem))
      void refreshGifts(event.id);
  }, [event.id, online]);

  const add = { label: t('gifts.add'), icon: 'add', onPress: () => setEditing({ giftId: null }) } as const;
  const reserved = gifts.filter((gift) => gift.reserved).length;
  const hasGifts = gifts.length > 0;

  return (
    <Screen
      title={t('common.screen.gifts')}
      subtitle={hasGifts ? t('gifts.summary', { reserved, count: gifts.length }) : event.name}
      layout="list"
      footer={hasGifts && <Button {...add} variant="primary" />}
    >
      <ShareAlerts />
      <FlatList
        data={gifts}
        keyExtractor={(gift) => gift.id}
        renderItem={({ item }) => <GiftRow gift={item} onPress={() => setEditing({ giftId: item.id })} />}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={<SharePanel />}
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={
          <EmptyState
            icon="gift-outline"
            title={t('gifts.empty.title')}
            message={giftShare ? undefined : t('gifts.empty.message')}
            action={add}
          />
        }
        contentContainerStyle={styles.content}
      />
      {editing && (
        <GiftEditor
          gift={gifts.find((gift) => gift.id === editing.giftId) ?? null}
          onClose={() => setEditing(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: space.md, paddingTop: space.sm },
  header: { marginBottom: space.sm },
});
