import { byId, guestsByGroup } from '../event/lookup';
import type { Circle, EventDocument, Group } from '../event/schema';
import { deleteGroup } from '../guests/groups';
import { attendingMembers } from '../seating/byHand/room';
import { isPairWish } from '../wishes/schema';
import { addToCircle, circleNamed, ensureCircles } from './edits';

/** Whether a group is to be kept together though no table could take it. */
export function outgrowsTables(doc: EventDocument, group: Group): boolean {
  const size = attendingMembers(doc, group.id).length;
  return group.keepTogether && doc.tables.length > 0 && doc.tables.every(({ seats }) => seats < size);
}

/** The group becomes the circle of its name, which takes over its wishes. Nobody moves. */
export function makeCircleOfGroup(doc: EventDocument, groupId: string): EventDocument {
  const group = byId(doc.groups).get(groupId);
  if (!group) return doc;
  const named = ensureCircles(doc, [group.name]);
  const circleId = (circleNamed(named, group.name) as Circle).id;
  const memberIds = (guestsByGroup(doc.guests).get(groupId) ?? []).map(({ id }) => id);
  const wishes = doc.wishes.map((wish) =>
    !isPairWish(wish) && wish.groupId === groupId ? { ...wish, groupId: null, circleId } : wish,
  );
  return deleteGroup({ ...addToCircle(named, memberIds, circleId), wishes }, groupId);
}
