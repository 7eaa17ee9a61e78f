import type { Translate } from '@/locales';

import { byId } from '../event/lookup';
import type { EventDocument, Guest } from '../event/schema';
import { EXPORTED, guardFormula } from './exportFormat';

const BYTE_ORDER_MARK = '\ufeff';

const quoted = (text: string, special: RegExp): string =>
  special.test(text) ? `"${text.replace(/"/g, '""')}"` : text;

function cellsOf(
  doc: EventDocument,
  guest: Guest,
  t: Translate,
): Record<(typeof EXPORTED)[number], string | null> {
  const table = byId(doc.tables).get(guest.tableId ?? '');
  const chair = (guest.seatIndex ?? 0) + 1;
  return {
    ...guest,
    group: byId(doc.groups).get(guest.groupId ?? '')?.name ?? null,
    circles: guest.circleIds.map((id) => quoted(byId(doc.circles).get(id)?.name ?? '', /[";]/)).join('; '),
    status: t(`common.status.${guest.status}`),
    meal: t(`common.meal.${guest.meal}`),
    table: table?.name ?? null,
    chair: table && chair <= table.seats ? `${chair}` : null,
  };
}

/** Every guest, as Excel opens a file: with a byte-order mark and the region's separator. */
export function writeGuests(doc: EventDocument, t: Translate, separator: ',' | ';'): string {
  const rows = doc.guests.map((guest) => {
    const cells = cellsOf(doc, guest, t);
    return EXPORTED.map((field) => cells[field] ?? '');
  });
  const lines = [EXPORTED.map((field) => t(`csvImport.target.${field}`)), ...rows].map((cells) =>
    cells.map((cell) => quoted(guardFormula(cell), /[",;\t\r\n]/)).join(separator),
  );
  return `${BYTE_ORDER_MARK}${lines.join('\r\n')}\r\n`;
}
