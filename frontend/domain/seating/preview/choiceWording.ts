import type { Translate } from '@/locales';

import { byId, groupBy } from '../../event/lookup';
import { guestNames, sentences } from '../../event/naming';
import type { EventDocument, Guest, Table } from '../../event/schema';
import { partyOf } from '../byHand';
import { freeSeats } from '../constraints';
import { describeHolds } from '../holdWording';
import { partyNames } from '../households';
import type { MadeChoice, Preview } from './preview';
import { type Bar, hasRoomFor, type Prospect } from './prospects';

const nameOf = (doc: EventDocument, tableId: string): string => byId(doc.tables).get(tableId)?.name ?? '';

/** A line in the list of the planner's choices, which must make sense away from where it was made. */
export function describeChoice({ choice, earlier: { after: doc } }: MadeChoice, t: Translate): string {
  const namesOf = (ids: string[]): string => partyNames(doc, partyOf(doc, ids), t);
  switch (choice.kind) {
    case 'place': {
      const names = namesOf(choice.guestIds);
      if (choice.tableId === null) return t('autoSeat.choice.out', { names });
      return t('autoSeat.choice.at', { names, table: nameOf(doc, choice.tableId) });
    }
    case 'swapParties':
      return t('autoSeat.choice.swap', { first: namesOf(choice.guestIds), second: namesOf(choice.otherIds) });
    case 'swapTables':
      return t('autoSeat.choice.swap', {
        first: nameOf(doc, choice.tableId),
        second: nameOf(doc, choice.otherId),
      });
    case 'wish':
      return choice.sentence;
    case 'remedy':
      return choice.remedy.title ?? choice.remedy.action;
  }
}

/** Who went where. Those whom the choice's own line names are left out, so that this tells its knock-on. */
export function describeMoves(
  { choice, moved }: MadeChoice,
  doc: EventDocument,
  t: Translate,
  most = Infinity,
): string {
  const others = choice.kind === 'place' ? moved.filter(({ id }) => !choice.guestIds.includes(id)) : moved;
  if (others.length === 0) return t(moved.length > 0 ? 'autoSeat.moves.nobodyElse' : 'autoSeat.moves.nobody');
  const told = [...groupBy(others, (guest) => guest.tableId ?? '')].map(([tableId, guests]) => {
    const names = partyNames(doc, guests, t, most);
    return tableId
      ? t('autoSeat.moves.to', { names, table: nameOf(doc, tableId) })
      : t('autoSeat.moves.out', { names });
  });
  return sentences(told, t);
}

function describeBar(bar: Bar, doc: EventDocument, t: Translate): string {
  switch (bar.kind) {
    case 'locked':
      return describeHolds(bar.holds, t);
    case 'reserved': {
      const circle = byId(doc.circles).get(bar.table.reservedFor ?? '')?.name ?? '';
      return t('autoSeat.prospect.reserved', { table: bar.table.name, circle });
    }
    case 'tableLock':
      return t('common.locked');
    default:
      return t(`autoSeat.prospect.${bar.kind}`);
  }
}

/** What forbids a swap or a seat, or what it breaks; null when it is plain. */
export function describeWarning(
  { bar, separated }: Prospect,
  doc: EventDocument,
  t: Translate,
): string | null {
  if (bar) return describeBar(bar, doc, t);
  return separated.length > 0 ? t('autoSeat.prospect.separated', { names: guestNames(separated, t) }) : null;
}

/** What choosing a table means for those who sit there. */
export function describeProspect(
  preview: Preview,
  party: readonly Guest[],
  table: Table,
  prospect: Prospect,
  t: Translate,
): string {
  const { after } = preview;
  const { leaving } = prospect;
  const warning = describeWarning(prospect, after, t);
  if (leaving.length > 0) {
    const key = hasRoomFor(preview, party, table, leaving.length) ? 'makesRoom' : 'makesRoomUnseated';
    const room = t(`autoSeat.prospect.${key}`, {
      count: leaving.length,
      names: partyNames(after, leaving, t),
    });
    return warning ? `${warning} · ${room}` : room;
  }
  if (warning) return warning;
  if (party.every((guest) => guest.tableId === table.id)) return t('autoSeat.prospect.proposed');
  return t('autoSeat.prospect.free', { count: freeSeats(after, table) });
}
