import type { Messages } from '../types';

export const autoSeat: Messages<'autoSeat'> = {};
