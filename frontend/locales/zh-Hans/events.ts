import type { Messages } from '../types';

export const events: Messages<'events'> = {};
