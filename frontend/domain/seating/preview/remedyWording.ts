import type { Translate } from '@/locales';

import { byId } from '../../event/lookup';
import type { EventDocument, Group } from '../../event/schema';
import { fullName } from '../../guests/names';
import { groupNames, guestNames, tableNames } from './causeWording';
import type { Amendment } from './draft';
import type { Remedy } from './remedies';

/** The label of a remedy's button. */
export function describeRemedy(remedy: Remedy, t: Translate): string {
  switch (remedy.kind) {
    case 'place':
      return remedy.table
        ? t('autoSeat.remedy.place', { table: remedy.table.name })
        : t('autoSeat.remedy.leaveOut');
    case 'addTables':
      return remedy.party.length > 0
        ? t('autoSeat.remedy.ownTable', { size: remedy.seats })
        : t('autoSeat.remedy.addTables', { count: remedy.count });
    case 'addChairs':
      return t('autoSeat.remedy.addChairs', { count: remedy.count, table: remedy.table.name });
    case 'unlock': {
      const names = remedy.tables.length > 0 ? tableNames(remedy.tables, t) : guestNames(remedy.guests, t);
      return t('autoSeat.remedy.unlock', { names });
    }
    case 'acceptSplit':
      return remedy.groups.length > 1
        ? t('autoSeat.remedy.acceptAll', { count: remedy.groups.length })
        : t('autoSeat.remedy.acceptSplit');
    default:
      return t(`autoSeat.remedy.${remedy.kind}`);
  }
}

/** What accepting a split does, and where to take that back later. */
export const describeAcceptance = (groups: readonly Group[], t: Translate): string =>
  t('autoSeat.accepted', { groups: groupNames(groups, t) });

/** A line in the list of the planner's choices, which must make sense away from the card it came from. */
export function describeAmendment(amendment: Amendment, doc: EventDocument, t: Translate): string {
  const { remedy, party, newTables } = amendment;
  const table = byId(doc.tables).get(amendment.tableId ?? '')?.name;
  const names = guestNames(party, t);
  switch (remedy.kind) {
    case 'place':
      return table ? t('autoSeat.amendment.at', { names, table }) : t('autoSeat.amendment.out', { names });
    case 'seatAnyway':
      return t('autoSeat.amendment.anyway', {
        name: fullName(remedy.guest),
        table: remedy.table.name,
        names: guestNames(remedy.foes, t),
      });
    case 'addTables':
      return t('autoSeat.amendment.tables', { tables: tableNames(newTables, t), size: remedy.seats });
    case 'acceptSplit':
      return t('autoSeat.amendment.split', { groups: groupNames(remedy.groups, t) });
    default:
      return describeRemedy(remedy, t);
  }
}
