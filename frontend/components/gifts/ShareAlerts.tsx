import { type ReactElement, useEffect } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useEventId } from '@/hooks/useEvent';
import { checkServer } from '@/stores/giftSharing';
import { space } from '@/theme';

import { ConflictQuestion } from './ConflictQuestion';
import { ShareNotice } from './ShareNotice';
import { useShareState } from './useShareState';

const CHECK_MS = 10_000;

/** What has stopped the sharing, pinned above the list. */
export function ShareAlerts(): ReactElement | null {
  const eventId = useEventId();
  const { notice, isStalled, problem, conflicts, isWorking } = useShareState();
  useEffect(() => {
    if (problem !== 'unreachable' || isWorking) return;
    const timer = setTimeout(() => checkServer(eventId), CHECK_MS);
    return () => clearTimeout(timer);
  }, [eventId, problem, isWorking]);

  if (!isStalled && conflicts.length === 0) return null;
  return (
    <ScrollView style={styles.frame} contentContainerStyle={styles.content}>
      {notice && isStalled ? (
        <ShareNotice notice={notice} isWorking={isWorking} />
      ) : (
        <ConflictQuestion conflicts={conflicts} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 0, flexShrink: 0, maxHeight: '60%' },
  content: { paddingHorizontal: space.md, paddingVertical: space.sm },
});
