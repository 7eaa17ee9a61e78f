import type { Messages } from '../types';

export const roomPlan: Messages<'roomPlan'> = {};
