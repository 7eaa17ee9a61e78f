import { hasUnsentChanges } from '@/domain/gifts/sharing';
import { useEvent } from '@/hooks/useEvent';
import { useOnline } from '@/hooks/useOnline';
import { giftServer } from '@/services/giftShare';
import { AT_REST, type ShareProblem, type ShareStatus, useGiftStatus } from '@/stores/giftStatus';

export type Notice = ShareProblem | 'offline' | 'noServer' | 'badAddress';

interface ShareState extends ShareStatus {
  notice: Notice | null;
  /** The notice is about something that the planner has asked for, so it must stay in view. */
  isStalled: boolean;
  isCutOff: boolean;
}

export function useShareState(): ShareState {
  const doc = useEvent();
  const online = useOnline();
  const status = useGiftStatus(({ byEvent }) => byEvent.get(doc.event.id) ?? AT_REST);
  const blocker = giftServer.lacking ?? (online ? null : 'offline');
  return {
    ...status,
    notice: blocker ?? status.problem,
    isStalled: blocker ? hasUnsentChanges(doc) : status.problem !== null,
    isCutOff: blocker !== null || status.problem === 'unreachable',
  };
}
