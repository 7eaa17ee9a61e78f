import { create } from 'zustand';

import type { Conflict } from '@/domain/gifts/conflicts';
import type { FailureCode } from '@/services/giftShare';

export type ShareProblem =
  | 'unreachable'
  | 'timeout'
  | 'busy'
  | 'refused'
  | 'dailyLimit'
  | 'serverFull'
  | 'tooLarge'
  | 'notSaved'
  | 'notYours'
  | 'gone';

export interface ShareStatus {
  isWorking: boolean;
  problem: ShareProblem | null;
  /** What the planner must settle before her edits are sent. */
  conflicts: readonly Conflict[];
}

export const AT_REST: ShareStatus = { isWorking: false, problem: null, conflicts: [] };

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
  daily_limit_reached: 'dailyLimit',
  server_full: 'serverFull',
  wrong_secret: 'notYours',
  list_not_found: 'gone',
};

export const problemOf = (code: FailureCode): ShareProblem => PROBLEMS[code] ?? 'refused';

/** The link seems of no more use to this device, so the app does not try again by itself. */
export const isShareLost = (problem: ShareProblem | null): boolean =>
  problem === 'gone' || problem === 'notYours';
