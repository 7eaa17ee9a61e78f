import { useEventId } from '@/hooks/useEvent';
import { useOnline } from '@/hooks/useOnline';
import { giftServer } from '@/services/giftShare';
import { AT_REST, type ShareStatus, useGiftStatus } from '@/stores/giftStatus';

interface ShareState extends ShareStatus {
  /** Why no request can be made at all. */
  blocker: 'offline' | 'noServer' | 'badAddress' | null;
  isCutOff: boolean;
}

export function useShareState(): ShareState {
  const eventId = useEventId();
  const online = useOnline();
  const status = useGiftStatus(({ byEvent }) => byEvent.get(eventId) ?? AT_REST);
  const blocker = giftServer.lacking ?? (online ? null : 'offline');
  return { ...status, blocker, isCutOff: blocker !== null || status.problem === 'unreachable' };
}
