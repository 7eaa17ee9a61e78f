import type { SharedGift } from '@seating-planner/contract';
import { create } from 'zustand';

import type { FailureCode } from '@/services/giftShare';

export type ShareProblem = 'unreachable' | 'timeout' | 'busy' | 'refused' | 'notSaved' | 'notYours' | 'gone';

export interface ShareStatus {
  /** The exchange with the server that is under way, or else the last one. */
  task: 'share' | 'refresh' | 'unshare' | null;
  isWorking: boolean;
  problem: ShareProblem | null;
  /** The server's gifts that the planner must keep or remove before anything more is sent. */
  surprises: readonly SharedGift[];
}

export const AT_REST: ShareStatus = { task: null, isWorking: false, problem: null, surprises: [] };

/** How each event's dealings with the gift server stand, by event id. It is not stored. */
export const useGiftStatus = create<{ byEvent: ReadonlyMap<string, ShareStatus> }>(() => ({
  byEvent: new Map(),
}));

export const shareStatus = (eventId: string): ShareStatus =>
  useGiftStatus.getState().byEvent.get(eventId) ?? AT_REST;

export function setShareStatus(eventId: string, status: ShareStatus): void {
  useGiftStatus.setState(({ byEvent }) => ({ byEvent: new Map(byEvent).set(eventId, status) }));
}

const PROBLEMS: Partial<Record<FailureCode, ShareProblem>> = {
  unreachable: 'unreachable',
  timeout: 'timeout',
  too_many_requests: 'busy',
  wrong_secret: 'notYours',
  list_not_found: 'gone',
};

export const problemOf = (code: FailureCode): ShareProblem => PROBLEMS[code] ?? 'refused';

/** The link is of no more use to this device, so trying again cannot help. */
export const isShareLost = (problem: ShareProblem | null): boolean =>
  problem === 'gone' || problem === 'notYours';
