import type { Messages } from '../types';

export const seating: Messages<'seating'> = {};
