import type { Messages } from '../types';

export const csvImport: Messages<'csvImport'> = {};
