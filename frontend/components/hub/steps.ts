import { router } from 'expo-router';

import type { IconName } from '@/components/ui';
import { eventRoute } from '@/constants/routes';
import type { NextStep } from '@/domain/event/nextStep';

export const STEP_ICONS: Record<NextStep, IconName> = {
  addGuests: 'person-add-outline',
  addTables: 'add',
  autoSeat: 'sparkles',
  check: 'shield-checkmark-outline',
  print: 'print-outline',
};

const ROUTES: Record<NextStep, (eventId: string) => string> = {
  addGuests: (id) => eventRoute(id, 'guests'),
  addTables: (id) => eventRoute(id, 'plan', { add: 'tables' }),
  autoSeat: (id) => eventRoute(id, 'auto-seat'),
  check: (id) => eventRoute(id, 'check'),
  print: (id) => eventRoute(id, 'exports', { document: 'floorPlan' }),
};

export const takeStep = (eventId: string, step: NextStep): void => router.push(ROUTES[step](eventId));
