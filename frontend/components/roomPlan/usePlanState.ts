import { useMemo, useState } from 'react';

import { byId } from '@/domain/event/lookup';
import type { EventDocument } from '@/domain/event/schema';
import { setPreferences, usePreferences } from '@/stores/preferences';

import { type Focus, focusOnGuest, type Subject, subjectOf } from './focus';

/** Room moves the furniture. People moves the guests, and there the furniture stays put. */
export const MODES = ['room', 'people'] as const;
export type PlanMode = (typeof MODES)[number];

export type TableTab = 'guests' | 'position' | 'details';

/** What the planner is doing on the plan. */
export interface PlanState {
  mode: PlanMode;
  setMode: (mode: PlanMode) => void;
  focus: Focus | null;
  subject: Subject | null;
  /** Also changes the mode, where the focus belongs to one. */
  setFocus: (focus: Focus | null) => void;
  /** It stays from table to table, since planners do one job at a time. */
  tab: TableTab;
  setTab: (tab: TableTab) => void;
}

/** Null for what both modes have: a table and its chairs. */
function modeOf(focus: Focus | null): PlanMode | null {
  if (!focus || focus.on === 'chair') return null;
  return focus.on !== 'item' ? 'people' : focus.ref.kind === 'element' ? 'room' : null;
}

/** `link` is what the screen was opened for: a guest to show, or tables to add. */
export function usePlanState(doc: EventDocument, link: { guest?: string; add?: string }): PlanState {
  const isAnyoneSeated = doc.guests.some((guest) => guest.tableId !== null);
  const [focus, setBareFocus] = useState(() => focusOnGuest(byId(doc.guests).get(link.guest ?? '')));
  const [mode, setBareMode] = useState<PlanMode>(() => {
    if (focus) return 'people';
    return isAnyoneSeated && !link.add ? usePreferences.getState().chosen.planMode : 'room';
  });
  const [tab, setTab] = useState<TableTab>('guests');
  const subject = useMemo(() => subjectOf(doc, focus), [doc, focus]);
  if (focus && !subject) setBareFocus(null);

  function enter(next: PlanMode): void {
    if (next === mode) return;
    setBareMode(next);
    setTab(next === 'room' ? 'position' : 'guests');
    // Drawing an empty room says nothing of how the planner wants a seated one to open.
    if (isAnyoneSeated) setPreferences({ planMode: next });
  }

  return {
    ...{ mode, focus, subject, tab, setTab },
    setMode: (next) => {
      enter(next);
      if ((modeOf(focus) ?? next) !== next) setBareFocus(null);
    },
    setFocus: (next) => {
      enter(modeOf(next) ?? mode);
      setBareFocus(next);
    },
  };
}
