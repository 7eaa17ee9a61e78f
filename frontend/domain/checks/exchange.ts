import { seatedAt, separatedFrom } from '../event/lookup';
import type { EventDocument, Guest } from '../event/schema';
import { isHeadTable } from '../floorPlan/tableOrder';
import { groupOf, hasNoChair, keepsChair } from '../seating/byHand';
import type { SeparationIssue } from './issues';

/** Less than one broken tie, so a head table is only the last among equals. */
const HEAD_TABLE = 0.5;

/** 1 when the guest would leave behind some of a group that is kept together. */
function tiesBroken(doc: EventDocument, guest: Guest, table: readonly Guest[]): number {
  const hasKin = table.some((other) => other !== guest && other.groupId === guest.groupId);
  return Number(hasKin && groupOf(doc, guest)?.keepTogether === true);
}

/**
 * With no chair to move to, one of a separated pair can still change places with a guest elsewhere.
 * This is the exchange that breaks no separation or lock and splits the fewest groups, if any exists.
 */
export function exchangeFor(doc: EventDocument, { table, pair }: SeparationIssue): [Guest, Guest] | null {
  const rivals = separatedFrom(doc.separations);
  const canReplace = (guest: Guest, leaver: Guest, company: readonly Guest[]): boolean =>
    company.every((other) => other === leaver || !rivals.get(guest.id)?.has(other.id));

  const here = seatedAt(doc, table.id);
  let best: { guests: [Guest, Guest]; cost: number } | null = null;
  for (const mover of pair.filter((guest) => !keepsChair(guest, table))) {
    const moverCost = tiesBroken(doc, mover, here);
    for (const otherTable of doc.tables) {
      if (otherTable === table || (best && best.cost <= moverCost)) continue;
      const there = seatedAt(doc, otherTable.id);
      for (const partner of there) {
        if (keepsChair(partner, otherTable) || hasNoChair(partner, otherTable)) continue;
        if (!canReplace(mover, partner, there) || !canReplace(partner, mover, here)) continue;
        const cost = moverCost + tiesBroken(doc, partner, there) + (isHeadTable(otherTable) ? HEAD_TABLE : 0);
        if (!best || cost < best.cost) best = { guests: [mover, partner], cost };
      }
    }
  }
  return best?.guests ?? null;
}
