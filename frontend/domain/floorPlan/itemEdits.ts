import type { Translate } from '@/locales';

import { newId } from '../event/ids';
import { checkCount, optionalName } from '../event/limits';
import { withoutSeat } from '../event/lookup';
import { Refusal } from '../event/refusal';
import { type ElementKind, type EventDocument, FARTHEST, type RoomElement } from '../event/schema';
import { withoutDanglingWishes } from '../wishes/edits';
import { freeSpot } from './freeFloor';
import { clamp, type Pose, type RoomPoint, type Shape, type Size, wholeDegrees } from './geometry';
import { bodyOf, dimensionsOf, findItem, isTable, type ItemRef, type PlanItem } from './items';
import { smallestSize } from './tableLayout';
import { nextTableNames } from './tableNames';

const ELEMENT_SIZES: Record<ElementKind, Size> = {
  entrance: { width: 200, height: 100 },
  stage: { width: 500, height: 250 },
  danceFloor: { width: 500, height: 500 },
  buffet: { width: 370, height: 90 },
  bar: { width: 300, height: 100 },
  kidsArea: { width: 300, height: 300 },
  pillar: { width: 50, height: 50 },
  roundItem: { width: 120, height: 120 },
  rectItem: { width: 180, height: 80 },
};

export const SHORTEST_ELEMENT = 20;
export const LONGEST_ITEM = 5_000;

/** Changes some fields of one item. An item that is gone, or already so, leaves the event as it is. */
export function patchItem(doc: EventDocument, ref: ItemRef, patch: Partial<PlanItem>): EventDocument {
  const item = findItem(doc, ref);
  if (!item || Object.entries(patch).every(([field, value]) => item[field as keyof PlanItem] === value))
    return doc;
  const apply = <Item extends PlanItem>(items: Item[]): Item[] =>
    items.map((other) => (other === item ? { ...other, ...patch } : other));
  return isTable(item)
    ? { ...doc, tables: apply(doc.tables) }
    : { ...doc, roomElements: apply(doc.roomElements) };
}

/** A pose as it is stored: in whole centimetres and degrees, and on the floor. */
export function storedPose({ x, y, rotation }: Pose): Pose {
  // Adding zero turns -0, which JSON cannot hold, into 0.
  const coordinate = (value: number): number => clamp(Math.round(value), -FARTHEST, FARTHEST) + 0;
  return { x: coordinate(x), y: coordinate(y), rotation: wholeDegrees(rotation) };
}

/** Moves and turns an item. Drags, buttons and keys all end here. */
export function placeItem(doc: EventDocument, ref: ItemRef, pose: Partial<Pose>): EventDocument {
  const item = findItem(doc, ref);
  if (!item) return doc;
  if (item.pinned) throw new Refusal('roomPlan.pinnedRefusal');
  return patchItem(doc, ref, storedPose({ ...item, ...pose }));
}

export const smallestItemSize = (item: PlanItem): Size =>
  isTable(item) ? smallestSize(item) : { width: SHORTEST_ELEMENT, height: SHORTEST_ELEMENT };

/** Resizes an item about its centre. A round item or a square table follows the width alone. */
export function resizeItem(doc: EventDocument, ref: ItemRef, change: Partial<Size>): EventDocument {
  const item = findItem(doc, ref);
  if (!item) return doc;
  const size = { ...bodyOf(item), ...change };
  const least = smallestItemSize(item);
  const width = clamp(Math.round(size.width), least.width, LONGEST_ITEM);
  const height = clamp(Math.round(size.height), least.height, LONGEST_ITEM);
  return patchItem(doc, ref, { width, height: dimensionsOf(item).length > 1 ? height : width });
}

/** Gives an item the place and turn in which a finger left it, and a room element the size too. */
export function dropItem(doc: EventDocument, ref: ItemRef, body: Shape): EventDocument {
  const placed = placeItem(doc, ref, storedPose(body));
  const element = ref.kind === 'element' ? (findItem(doc, ref) as RoomElement | undefined) : undefined;
  const isResized = element && (element.width !== body.width || element.height !== body.height);
  return isResized ? resizeItem(placed, ref, body) : placed;
}

export function setPinned(doc: EventDocument, ref: ItemRef, pinned: boolean): EventDocument {
  return patchItem(doc, ref, { pinned });
}

/** A blank name gives the element that of its kind again. */
export const renameElement = (doc: EventDocument, id: string, name: string): EventDocument =>
  patchItem(doc, { kind: 'element', id }, { name: optionalName(name) });

/** The new element is the last of the event's. */
export function addElement(doc: EventDocument, kind: ElementKind, near?: RoomPoint): EventDocument {
  const element: RoomElement = {
    id: newId(),
    eventId: doc.event.id,
    kind,
    name: null,
    x: 0,
    y: 0,
    rotation: 0,
    pinned: false,
    ...ELEMENT_SIZES[kind],
  };
  const spot = freeSpot(doc, element, near);
  return { ...doc, roomElements: [...doc.roomElements, { ...element, ...spot }] };
}

/** An empty copy beside the original, last in its list. */
export function duplicateItem(doc: EventDocument, ref: ItemRef, t: Translate): EventDocument {
  const item = findItem(doc, ref);
  if (!item) return doc;
  const fresh = { id: newId(), pinned: false, ...freeSpot(doc, item, item) };
  if (!isTable(item)) return { ...doc, roomElements: [...doc.roomElements, { ...item, ...fresh }] };
  checkCount('tables', doc.tables.length + 1);
  const [name] = nextTableNames(doc.tables, 1, t);
  return {
    ...doc,
    tables: [...doc.tables, { ...item, ...fresh, name, nameTyped: false, locked: false, reservedFor: null }],
  };
}

/** A table's guests lose their seats and stay on the list. */
export function deleteItem(doc: EventDocument, { kind, id }: ItemRef): EventDocument {
  if (kind === 'element')
    return withoutDanglingWishes({ ...doc, roomElements: doc.roomElements.filter((item) => item.id !== id) });
  return withoutDanglingWishes({
    ...doc,
    tables: doc.tables.filter((table) => table.id !== id),
    guests: doc.guests.map((guest) => (guest.tableId === id ? withoutSeat(guest) : guest)),
  });
}
