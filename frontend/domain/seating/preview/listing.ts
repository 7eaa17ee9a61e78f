import type { Language } from '@/constants/languages';

import { byId, idsOf, needsSeat } from '../../event/lookup';
import type { EventDocument, Guest, Table } from '../../event/schema';
import { tablesInOrder } from '../../floorPlan/tableOrder';
import { foldedName, searchFor } from '../../guests/names';
import { groupOf, type TableChoice, tableChoices } from '../byHand';
import { tableOf } from '../constraints';
import { householdsAt } from '../households';
import { type PartyRow, partyRows } from './diff';
import type { Preview } from './preview';
import { prospectOfSwap } from './prospects';
import { canPlace } from './request';

/** A table's rows in chair order, or with no table the rows of those who have no seat. */
export const rowsAt = (preview: Preview, tableId: string | null): PartyRow[] =>
  partyRows(
    preview,
    tableId ? householdsAt(preview.after, tableId).flat() : preview.after.guests.filter(needsSeat),
  );

/** A test for guests: true when their name, group, circles and table hold every word of the query. */
function guestSearch(doc: EventDocument, query: string): (guest: Guest) => boolean {
  if (query.trim() === '') return () => true;
  const matches = searchFor(query);
  return (guest) => {
    const circles = guest.circleIds.map((id) => byId(doc.circles).get(id));
    const named = [guest, groupOf(doc, guest), tableOf(doc, guest), ...circles];
    return matches(named.map((one) => (one ? foldedName(one) : '')).join(' '));
  };
}

export const rowsMatching = (preview: Preview, query: string): PartyRow[] =>
  partyRows(preview, preview.after.guests.filter(guestSearch(preview.after, query)));

/** The tables that a search finds, those that suit a party best first and those that it cannot have last. */
export function tableOptions(
  preview: Preview,
  party: readonly Guest[],
  query: string,
  language: Language,
): TableChoice[] {
  const ranked = tableChoices(preview.after, idsOf(party), query, language);
  const open = new Set(
    ranked.filter(({ table, isPresent }) => !isPresent && canPlace(preview.request, party, table)),
  );
  const present = ranked.filter((option) => option.isPresent);
  return [...new Set([...open, ...present, ...ranked])];
}

/** Whom a party could change places with, table by table and their own last. Those who cannot come at the end. */
export function swapPartners(
  preview: Preview,
  party: readonly Guest[],
  query: string,
  language: Language,
  only?: Table,
): PartyRow[] {
  const { after } = preview;
  const home = party[0].tableId;
  const others = tablesInOrder(after, language).flatMap(({ id }) => (id === home ? [] : id));
  const tableIds = only ? [only.id] : home ? [...others, null, home] : others;
  const isFound = guestSearch(after, query);
  const rows = tableIds
    .flatMap((tableId) => rowsAt(preview, tableId))
    .filter(({ guests }) => guests.some(isFound) && !guests.some((guest) => party.includes(guest)));
  const possible = new Set(rows.filter((row) => prospectOfSwap(preview, party, row.guests).bar === null));
  return [...possible, ...rows.filter((row) => !possible.has(row))];
}
