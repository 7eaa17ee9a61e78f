import type { Messages } from '../types';

export const guests: Messages<'guests'> = {};
