import type { PlanColours } from '@/domain/floorPlan/drawing/primitives';
import { useTheme } from '@/theme';
import { planColours } from '@/theme/plan';

export const usePlanColours = (): PlanColours => planColours[useTheme().mode];
