import type { Translate } from '@/locales';

import { guestNames, quotedList, sentences, tableNames } from '../../event/naming';
import type { EventDocument } from '../../event/schema';
import { fullName } from '../../guests/names';
import { describeWish } from '../../wishes/wording';
import { describeHolds } from '../holdWording';
import type { Cause } from './causes';

/** The cause as one or two whole sentences. */
export function describeCause(cause: Cause, doc: EventDocument, t: Translate): string {
  switch (cause.kind) {
    case 'shortOfSeats': {
      const { missing: count, closed } = cause;
      if (!closed) return t('autoSeat.cause.short.all', { count });
      return t(`autoSeat.cause.short.${closed.closure}`, { count, tables: tableNames(closed.tables, t) });
    }
    case 'roomClosed':
      return t(`autoSeat.cause.roomClosed.${cause.closure}`, {
        count: cause.tables.length,
        tables: tableNames(cause.tables, t),
      });
    case 'separated':
      if (cause.tables) return t('autoSeat.cause.separatedAt', { tables: tableNames(cause.tables, t) });
      return cause.party.length === 1
        ? t('autoSeat.cause.separatedGuest', { name: fullName(cause.party[0]) })
        : t('autoSeat.cause.separatedParty', { size: cause.party.length });
    case 'otherWishes': {
      const wishes = cause.wishes.map((wish) => describeWish(doc, wish, t));
      return t('autoSeat.cause.otherWishes', { wishes: quotedList(wishes, t) });
    }
    case 'noRoom': {
      const { size, tables } = cause;
      if (tables) return t('autoSeat.cause.noRoomAt', { count: size, tables: tableNames(tables, t) });
      return size === 1 ? t('autoSeat.cause.noSeat') : t('autoSeat.cause.noRoom', { size });
    }
    case 'separatedMembers':
      return t('autoSeat.cause.separatedMembers', { names: guestNames(cause.pair, t) });
    case 'tooLarge':
      return t('autoSeat.cause.tooLarge', {
        group: cause.group.name,
        size: cause.size,
        largest: cause.largest,
      });
    case 'held':
      return describeHolds(cause.holds, t);
    case 'heldWithoutRoom': {
      const full = t('autoSeat.cause.heldWithoutRoom', { table: cause.holds[0].table.name });
      return sentences([describeHolds(cause.holds, t), full], t);
    }
    case 'keptOut':
      return t('autoSeat.cause.keptOut', { names: guestNames(cause.guests, t) });
    case 'obstacle':
      return cause.obstacle.explain(t);
    case 'knowsOthers': {
      const { guests, table, because } = cause;
      const values = { names: guestNames(guests, t), table: table.name };
      if (because?.kind === 'noRoom') return t('autoSeat.cause.knowsOthersFull', values);
      const where = t('autoSeat.cause.knowsOthers', values);
      return because ? sentences([where, describeCause(because, doc, t)], t) : where;
    }
    case 'knownUnseated':
      return t('autoSeat.cause.knownUnseated');
  }
}
