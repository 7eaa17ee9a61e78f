import { guestsByGroup, seatedAt } from '../../event/lookup';
import type { EventDocument, Guest } from '../../event/schema';
import { groupOf } from '../byHand';
import type { Finding, FindingOf } from '../rules';

/** All who count towards a split, pending members with no seat included. */
export const membersOf = ({ parts, waiting }: FindingOf<'split'>): Guest[] => [
  ...parts.flatMap((part) => part.guests),
  ...waiting,
];

/** The guests, each with those of their household who sit with them and would move with them. */
export function partiesIn(doc: EventDocument, guests: readonly Guest[]): Guest[][] {
  const parties = new Map<Guest, Guest[]>();
  for (const guest of guests) {
    const group = groupOf(doc, guest);
    const members = group?.keepTogether ? (guestsByGroup(doc.guests).get(group.id) ?? []) : [guest];
    const party = members.filter(({ tableId, status }) => tableId === guest.tableId && status !== 'absent');
    parties.set(party[0], party);
  }
  return [...parties.values()];
}

/** The parties of which any one, taken to the right table, might end the finding. */
export function partiesToMove(doc: EventDocument, finding: Finding): Guest[][] {
  switch (finding.kind) {
    case 'split':
      return [membersOf(finding)];
    case 'thin':
    case 'reservation':
      return [[...finding.guests]];
    case 'overfull':
      return partiesIn(doc, seatedAt(doc, finding.table.id));
    default: {
      const parties = partiesIn(doc, finding.guests);
      const isAboutAPair =
        finding.kind === 'separation' || (finding.kind === 'wish' && !('placeId' in finding.wish));
      return isAboutAPair ? parties : [parties.flat()];
    }
  }
}
