import type { Messages } from '../types';

export const gifts: Messages<'gifts'> = {};
