import { describeMoves } from '@/domain/checks/wording';
import { byId } from '@/domain/event/lookup';
import type { EventDocument } from '@/domain/event/schema';
import { partyOf, swapParties, swapTableGuests } from '@/domain/seating/byHand';
import { partyFrom, partyName } from '@/domain/seating/byHand/parties';
import { currentT } from '@/stores/preferences';

import { editByHand } from './editByHand';

export async function swapPartiesByHand(
  doc: EventDocument,
  guestIdsA: readonly string[],
  guestIdsB: readonly string[],
): Promise<boolean> {
  const t = currentT();
  const parties = [guestIdsA, guestIdsB].map((ids) => partyOf(doc, ids));
  if (parties.some((party) => party.length === 0)) return false;
  const names = t.list(parties.map((party) => partyName(partyFrom(doc, party))));
  const told = parties.flat().every((guest) => guest.tableId)
    ? () => t('seating.did.swapped', { names })
    : describeMoves;
  return editByHand(
    doc,
    t('seating.step.swap', { names }),
    (now) => swapParties(now, guestIdsA, guestIdsB),
    told,
  );
}

export function swapTablesByHand(doc: EventDocument, tableAId: string, tableBId: string): Promise<boolean> {
  const t = currentT();
  const names = t.list([tableAId, tableBId].flatMap((id) => byId(doc.tables).get(id)?.name ?? []));
  return editByHand(
    doc,
    t('seating.step.swap', { names }),
    (now) => swapTableGuests(now, tableAId, tableBId),
    () => t('seating.did.swappedTables', { names }),
  );
}
