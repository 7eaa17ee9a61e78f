import type { Translate } from '@/locales';

import { fullName } from '../guests/names';
import type { Group, Guest, Table } from './schema';

export const MOST_NAMED = 2;

export const guestNames = (guests: readonly Guest[], t: Translate, most = MOST_NAMED): string =>
  t.list(guests.map(fullName), most);

export const tableNames = (tables: readonly Table[], t: Translate): string =>
  t.list(
    [...new Set(tables)].map(({ name }) => name),
    MOST_NAMED,
  );

export const quotedList = (texts: readonly string[], t: Translate): string =>
  t.list(
    texts.map((name) => t('autoSeat.quoted', { name })),
    MOST_NAMED,
  );

export const groupNames = (groups: readonly Group[], t: Translate): string =>
  quotedList(
    groups.map(({ name }) => name),
    t,
  );

export const sentences = (parts: readonly string[], t: Translate): string =>
  parts.join(t.language === 'zh-Hans' ? '' : ' ');
