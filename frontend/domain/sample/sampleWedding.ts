import type { Translate } from '@/locales';

import { createEvent } from '../event/create';
import { newId } from '../event/ids';
import type { ElementKind, EventDocument, Meal, Table } from '../event/schema';
import { numberedName } from '../floorPlan/tableNames';
import { addGuests, type NewGuest } from '../guests/edits';
import { fullName } from '../guests/names';
import { CIRCLES, FAMILIES, FEUDS, ON_THEIR_OWN } from './households';

const ROOM = { width: 2_100, depth: 2_100 };

/** Kind, centre and size. */
const FURNITURE: [ElementKind, number, number, number, number][] = [
  ['danceFloor', 1_050, 720, 520, 480],
  ['stage', 1_800, 170, 440, 220],
  ['bar', 290, 130, 400, 110],
  ['buffet', 370, 1_980, 520, 100],
  ['kidsArea', 1_820, 1_930, 400, 220],
  ['entrance', 1_050, 2_050, 240, 80],
];

/** Centre and seats of each round table: either side of the dance floor, then behind it. */
const ROUNDS = [
  ...[520, 880].flatMap((y) => [220, 570, 1_530, 1_880].map((x) => [x, y, 8])),
  ...[480, 860, 1_240, 1_620].map((x) => [x, 1_260, 8]),
  ...[650, 1_450].map((x) => [x, 1_640, 10]),
];

/** About 120 guests, none seated yet, in a furnished room. */
export function sampleWedding(t: Translate): EventDocument {
  const doc = createEvent(t('events.sample.name'));
  return withFeuds(withGuests(withRoom(doc, t), t));
}

function withRoom(doc: EventDocument, t: Translate): EventDocument {
  const placed = (x: number, y: number) => ({
    id: newId(),
    eventId: doc.event.id,
    x,
    y,
    rotation: 0,
    pinned: false,
  });
  const table = (name: string, x: number, y: number, seats: number): Table => ({
    ...placed(x, y),
    ...{ name, seats, shape: 'round', sides: 'both', locked: false, width: null, height: null },
    nameTyped: false,
    reservedFor: null,
  });
  return {
    ...doc,
    room: ROOM,
    roomElements: FURNITURE.map(([kind, x, y, width, height]) => ({
      ...placed(x, y),
      kind,
      name: null,
      width,
      height,
    })),
    tables: [
      { ...table(t('events.sample.headTable'), 1_050, 250, 6), shape: 'rect', sides: 'one' },
      ...ROUNDS.map(([x, y, seats], index) => table(numberedName(index + 1, t), x, y, seats)),
    ],
  };
}

function withGuests(doc: EventDocument, t: Translate): EventDocument {
  const families = FAMILIES.map((line) => line.split(': ')).map(([name, members]) => ({
    name: t('events.sample.family', { name }),
    members: readMembers(members, name),
  }));
  const circles = Object.entries(CIRCLES).map(([key, members]) => ({
    name: t(`events.sample.${key as keyof typeof CIRCLES}`),
    members: readMembers(members),
  }));
  const parties = [...circles, ...families].map((party) => ({ ...party, id: newId() }));
  const groups = parties.map(({ id, name }) => ({ id, eventId: doc.event.id, name, keepTogether: true }));
  const grouped = parties.flatMap(({ id, members }) => members.map((member) => ({ ...member, groupId: id })));
  return addGuests({ ...doc, groups }, [...grouped, ...readMembers(ON_THEIR_OWN)]);
}

function readMembers(members: string, familyName?: string): NewGuest[] {
  return members.split(', ').map((member) => {
    const [name, meal = 'standard'] = member.replace(/[?!]/, '').split('/');
    const [firstName, lastName = familyName] = name.split(' ');
    const status = member.includes('?') ? 'pending' : member.includes('!') ? 'absent' : 'confirmed';
    return { firstName, lastName, status, meal: meal as Meal };
  });
}

function withFeuds(doc: EventDocument): EventDocument {
  const ids = new Map(doc.guests.map((guest) => [fullName(guest), guest.id]));
  const separations = FEUDS.map((names) => {
    const [guestAId, guestBId] = names.map((name) => ids.get(name) as string);
    return { id: newId(), eventId: doc.event.id, guestAId, guestBId };
  });
  return { ...doc, separations };
}
