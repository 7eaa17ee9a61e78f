import type { Translate } from '@/locales';

import { addToCircle, circleNamed, ensureCircles, reserveTable, setMix } from '../circles/edits';
import { seatHosts } from '../circles/ownTables';
import { createEvent } from '../event/create';
import type { Circle, EventDocument, Meal } from '../event/schema';
import { addGuests, type NewGuest } from '../guests/edits';
import { blankGroup } from '../guests/groups';
import { fullName } from '../guests/names';
import { addSeparation } from '../guests/separations';
import { addWish } from '../wishes/edits';
import { ALLERGIES, FEUDS, GUESTS, HOSTS, OVERLAPS, PAIR_WISHES, PLACE_WISHES } from './households';
import { withSampleRoom } from './room';

type CircleKey = keyof typeof GUESTS | keyof typeof OVERLAPS | 'children';

const CIRCLES = [...Object.keys(GUESTS), ...Object.keys(OVERLAPS), 'children'] as CircleKey[];
const DISHES = ['beef', 'salmon', 'beef'] as const;

const circleId = (doc: EventDocument, key: CircleKey, t: Translate): string =>
  (circleNamed(doc, t(`circles.given.${key}`)) as Circle).id;

const guestId = (doc: EventDocument, name: string): string =>
  doc.guests.find((guest) => fullName(guest) === name)?.id as string;

/** 120 guests in circles, with wishes and two reserved tables, in a furnished room. Only the couple is seated. */
export function sampleWedding(t: Translate): EventDocument {
  const names = CIRCLES.map((key) => t(`circles.given.${key}`));
  const empty = ensureCircles(createEvent(t('events.sample.name')), names, { nameTyped: false });
  return [withSampleRoom, withGuests, withOverlaps, withReservations, withWishes].reduce(
    (doc, add) => add(doc, t),
    empty,
  );
}

function withGuests(doc: EventDocument, t: Translate): EventDocument {
  const groups = [...doc.groups];
  const guests = Object.entries(GUESTS).flatMap(([circle, lines]) =>
    lines.flatMap((line) => {
      const [members, family] = line.split(': ').reverse();
      const group = family ? blankGroup(doc, t('events.sample.family', { name: family })) : null;
      if (group) groups.push(group);
      return members.split(', ').map((member, index) => ({
        ...readMember(member, family, index, t),
        groupId: group?.id,
        circleIds: [circleId(doc, member.includes('*') ? 'children' : (circle as CircleKey), t)],
      }));
    }),
  );
  return addGuests({ ...doc, groups }, guests);
}

function readMember(member: string, family: string | undefined, index: number, t: Translate): NewGuest {
  const [name, meal = 'standard'] = member.replace(/[?!*]/g, '').split('/');
  const [firstName, lastName = family] = name.split(' ');
  const status = member.includes('?') ? 'pending' : member.includes('!') ? 'absent' : 'confirmed';
  const allergy = ALLERGIES[`${firstName} ${lastName}` as keyof typeof ALLERGIES];
  const hasChosen = meal === 'standard' && status === 'confirmed';
  return {
    ...{ firstName, lastName, status, meal: meal as Meal },
    dish: hasChosen ? t(`events.sample.${DISHES[(index + name.length) % DISHES.length]}`) : null,
    allergies: allergy ? t(`events.sample.${allergy}`) : null,
  };
}

function withOverlaps(doc: EventDocument, t: Translate): EventDocument {
  const joined = Object.entries(OVERLAPS).reduce(
    (now, [circle, names]) =>
      addToCircle(
        now,
        names.map((name) => guestId(doc, name)),
        circleId(doc, circle as CircleKey, t),
      ),
    doc,
  );
  return setMix(joined, circleId(doc, 'photographers', t), true);
}

function withReservations(doc: EventDocument, t: Translate): EventDocument {
  const [head, children] = doc.tables;
  const reserved = reserveTable(doc, children.id, circleId(doc, 'children', t));
  const hostIds = HOSTS.map((name) => guestId(doc, name));
  return seatHosts(reserveTable(reserved, head.id, circleId(doc, 'headTable', t)), head, hostIds);
}

function withWishes(doc: EventDocument, t: Translate): EventDocument {
  const pairs = PAIR_WISHES.map(([a, kind, b]) => ({
    kind,
    guestAId: guestId(doc, a),
    guestBId: guestId(doc, b),
  }));
  const places = PLACE_WISHES.map(([who, kind, place]) => ({
    kind,
    placeId: (doc.roomElements.find((element) => element.kind === place) ?? doc.tables[0]).id,
    ...(who.includes(' ')
      ? { guestId: guestId(doc, who) }
      : { circleId: circleId(doc, who as CircleKey, t) }),
  }));
  const wished = [...pairs, ...places].reduce((now, wish) => addWish(now, wish), doc);
  return FEUDS.reduce((now, [a, b]) => addSeparation(now, guestId(doc, a), guestId(doc, b)), wished);
}
