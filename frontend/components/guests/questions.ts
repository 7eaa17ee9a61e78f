import { byId } from '@/domain/event/lookup';
import type { EventDocument, Guest } from '@/domain/event/schema';
import { guestNames, sentences } from '@/domain/event/naming';
import type { Translate } from '@/locales';
import { confirm } from '@/stores/dialog';

/** A sentence naming those of the guests whose seat, or whose table, is locked. Null when there are none. */
function lockWarning(doc: EventDocument, guests: readonly Guest[], t: Translate): string | null {
  const tables = byId(doc.tables);
  const locked = guests.filter((guest) => guest.locked || tables.get(guest.tableId ?? '')?.locked);
  return locked.length === 0
    ? null
    : t('guests.ask.lockedSeats', { count: locked.length, names: guestNames(locked, t) });
}

/** Asks before guests with locked seats are marked absent, which frees those seats. */
export async function mayMarkAbsent(
  doc: EventDocument,
  guests: readonly Guest[],
  t: Translate,
): Promise<boolean> {
  const message = lockWarning(doc, guests, t);
  return (
    message === null ||
    confirm({ title: t('seating.locks.title'), message, label: t('guests.ask.markAbsent') })
  );
}

export function mayDelete(doc: EventDocument, guests: readonly Guest[], t: Translate): Promise<boolean> {
  const warning = lockWarning(doc, guests, t);
  const effect = t('guests.ask.deleteEffect', { count: guests.length });
  return confirm({
    title: t('guests.ask.delete', { names: guestNames(guests, t) }),
    message: warning ? sentences([effect, warning], t) : effect,
    label: t('common.delete'),
    destructive: true,
  });
}
