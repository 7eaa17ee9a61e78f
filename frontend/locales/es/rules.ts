import type { Messages } from '../types';

export const rules: Messages<'rules'> = {};
