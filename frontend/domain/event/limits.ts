import { LIMITS } from '@/constants/limits';

import { Refusal } from './refusal';

/** Refuses a collection that would grow to `total` items, past its limit. */
export function checkCount(
  kind: 'guests' | 'tables' | 'separations' | 'circles' | 'circlesOfGuest' | 'wishes' | 'gifts',
  total: number,
): void {
  if (total > LIMITS[kind]) throw new Refusal(`common.limit.${kind}`, { limit: LIMITS[kind] });
}

/** Trims an optional name, and refuses one that is too long. */
export function optionalName(text: string | null | undefined): string | null {
  const name = text?.trim().replace(/\s+/g, ' ') ?? '';
  if (name.length > LIMITS.nameLength) throw new Refusal('common.limit.name', { limit: LIMITS.nameLength });
  return name || null;
}

/** Trims a name, and refuses one that is blank or too long. */
export function requiredName(text: string): string {
  const name = optionalName(text);
  if (name === null) throw new Refusal('common.nameRequired');
  return name;
}

/** Trims a note, and refuses one that is too long. */
export function optionalNote(text: string | null | undefined): string | null {
  const note = text?.trim() ?? '';
  if (note.length > LIMITS.noteLength) throw new Refusal('common.limit.note', { limit: LIMITS.noteLength });
  return note || null;
}
