import { isSameData } from './history';

/** What a form should save: the rest may have been changed elsewhere while it was open. */
export function changedFields<Fields extends object>(initial: Fields, current: Fields): Partial<Fields> {
  const changed = Object.entries(current).filter(([key, value]) => !isSameData(value, initial[key as never]));
  return Object.fromEntries(changed) as Partial<Fields>;
}
