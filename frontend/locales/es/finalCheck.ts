import type { Messages } from '../types';

export const finalCheck: Messages<'finalCheck'> = {};
