import { LIMITS } from '@/constants/limits';
import { createEvent } from '@/domain/event/create';
import type { Circle, EventDocument, Guest, Meal, RoomElement, Table } from '@/domain/event/schema';
import { tableSize } from '@/domain/floorPlan/tableLayout';
import { Random } from '@/domain/seating/solver/random';
import type { WishDraft } from '@/domain/wishes/edits';

const FIRST_NAMES = (
  'Ana Luis Mei Théo Chloé Omar Priya Jonas Sofía Mateo Hana Noah Amara Élodie Kenji Inès Tomás Freya ' +
  'Yusuf Clara Ravi Lucía Hugo Zoë Kwame Nadia Felix Camille Diego Leila Arthur Maya Iván Grace Samir ' +
  'Margot Pablo Ingrid Daniel Aisha Louis Carmen Ethan Noor Bruno Alice Emeka Julia Rafael Saoirse'
).split(' ');
const LAST_NAMES = (
  "Ruiz Martin Okafor Nguyen Dubois García Patel Schmidt O'Brien Rossi Haddad Kowalski Silva Tanaka " +
  'Lefèvre Johnson Muñoz Andersson Cohen Mensah Petrov Moreau Fernández Kim Walker Costa Yilmaz Novak ' +
  'Bernard Singh Torres Müller Diallo Evans Navarro Laurent Ibáñez Clarke Sato Jansen Romero Fontaine ' +
  'Hughes Adeyemi Vargas Lindqvist Marchand Reyes Bennett Khan Delgado Girard Murphy Bianchi Ortega ' +
  'Chen Wang Li Zhang Liu'
).split(' ');
export const HOUSEHOLDS = [1, 1, 1, 1, 2, 2, 2, 2, 2, 2, 2, 2, 3, 3, 3, 4, 4, 4, 5, 6];
const SPECIAL_MEALS: Meal[] = ['vegetarian', 'vegetarian', 'vegan', 'glutenFree', 'halal', 'kosher'];
const STAMP = '2027-01-01T00:00:00.000Z';

/** An event being made up. */
export class Draft {
  readonly random: Random;
  readonly doc: EventDocument;
  private readonly walls: number[] = [];
  private readonly pairs = new Set<string>();

  constructor(name: string, seed: number) {
    this.random = new Random(seed);
    this.doc = createEvent(name, '2027-06-12', `${name}-${seed}`);
    Object.assign(this.doc.event, { createdAt: STAMP, updatedAt: STAMP });
  }

  private owned(prefix: string, list: readonly unknown[]): { id: string; eventId: string } {
    return { id: `${prefix}${list.length + 1}`, eventId: this.doc.event.id };
  }

  addTable(seats: number): Table {
    const { tables } = this.doc;
    const table: Table = {
      ...this.owned('t', tables),
      name: `Table ${tables.length + 1}`,
      nameTyped: false,
      reservedFor: null,
      shape: 'round',
      seats,
      x: 0,
      y: 0,
      rotation: 0,
      pinned: false,
      locked: false,
      sides: 'both',
      width: null,
      height: null,
    };
    tables.push(table);
    return table;
  }

  /** Tables of the given sizes, drawn at random, for `total` seats or just over. */
  addTables(total: number, sizes: readonly number[]): Table[] {
    const drawn: number[] = [];
    for (let left = total; left > 0; left -= drawn[drawn.length - 1])
      drawn.push(sizes.filter((size) => size >= left).sort((a, b) => a - b)[0] ?? this.random.pick(sizes));
    return drawn.map((seats) => this.addTable(seats));
  }

  addCircle(name = `Circle ${this.doc.circles.length + 1}`): Circle {
    const circle = { ...this.owned('c', this.doc.circles), name, mix: false, nameTyped: true };
    this.doc.circles.push(circle);
    return circle;
  }

  join(guests: readonly Guest[], { id }: Circle): void {
    for (const guest of guests) guest.circleIds = [...guest.circleIds, id];
  }

  addWish(wish: Required<WishDraft>): void {
    this.doc.wishes.push({ ...this.owned('w', this.doc.wishes), ...wish });
  }

  /** An element at the middle of the room's front wall, or at 1 its back wall. */
  addElement(kind: RoomElement['kind'], wall: 0 | 1): RoomElement {
    const { roomElements } = this.doc;
    const place = { x: 0, y: 0, rotation: 0, width: 200, height: 60, pinned: false };
    roomElements.push({ ...this.owned('e', roomElements), kind, name: null, ...place });
    this.walls.push(wall);
    return roomElements[roomElements.length - 1];
  }

  /** One guest, or a keep-together group. A large one has several last names. */
  addParty(size: number): Guest[] {
    const { random, doc } = this;
    let lastName = random.pick(LAST_NAMES);
    const group = { ...this.owned('f', doc.groups), name: `${lastName} family`, keepTogether: true };
    if (size > 1) doc.groups.push(group);
    return Array.from({ length: size }, (_, index) => {
      if (index > 0 && index % 4 === 0 && size > 6) lastName = random.pick(LAST_NAMES);
      const adultMeal = random.oneIn(5) ? random.pick(SPECIAL_MEALS) : 'standard';
      const guest: Guest = {
        ...this.owned('g', doc.guests),
        firstName: random.pick(FIRST_NAMES),
        lastName,
        groupId: size > 1 ? group.id : null,
        status: random.oneIn(7) ? 'pending' : 'confirmed',
        meal: index % 4 > 1 && random.oneIn(2) ? 'kids' : adultMeal,
        circleIds: [],
        dish: null,
        allergies: null,
        notes: null,
        tableId: null,
        seatIndex: null,
        locked: false,
      };
      doc.guests.push(guest);
      return guest;
    });
  }

  /** Parties of the given sizes, drawn at random, that come to exactly `total` guests. */
  addParties(total: number, sizes: readonly number[]): Guest[][] {
    const smallest = Math.min(...sizes);
    const parties: Guest[][] = [];
    for (let left = total; left > 0; left -= parties[parties.length - 1].length) {
      const fitting = sizes.filter((size) => size === left || size <= left - smallest);
      parties.push(this.addParty(fitting.length > 0 ? this.random.pick(fitting) : left));
    }
    return parties;
  }

  seat(guests: readonly Guest[], table: Table): void {
    const taken = this.doc.guests.filter((guest) => guest.tableId === table.id).length;
    guests.forEach((guest, index) => Object.assign(guest, { tableId: table.id, seatIndex: taken + index }));
  }

  separate(a: Guest, b: Guest): void {
    const { separations } = this.doc;
    const pair = [a.id, b.id].sort().join();
    if (a === b || this.pairs.has(pair) || separations.length === LIMITS.separations) return;
    this.pairs.add(pair);
    separations.push({ ...this.owned('s', separations), guestAId: a.id, guestBId: b.id });
  }

  /** About `count` separations, each between two of the sets and never inside one. */
  separateAcross(sets: readonly Guest[][], count: number): void {
    const { random } = this;
    for (let made = 0; made < count && sets.length > 1; made++) {
      const first = random.below(sets.length);
      const second = (first + 1 + random.below(sets.length - 1)) % sets.length;
      this.separate(random.pick(sets[first]), random.pick(sets[second]));
    }
  }

  /** The event, with its tables in a grid. */
  arranged(): EventDocument {
    const { tables, roomElements } = this.doc;
    const columns = Math.ceil(Math.sqrt(tables.length * 1.3));
    const reachOf = (table: Table): number =>
      table.shape === 'round' || table.seats <= 10
        ? 19 * table.seats
        : Math.max(...Object.values(tableSize(table)));
    const pitch = 170 + Math.max(190, ...tables.map(reachOf));
    tables.forEach((table, index) => {
      table.x = pitch * ((index % columns) + 0.75);
      table.y = pitch * (Math.floor(index / columns) + 0.75);
    });
    const rows = Math.ceil(tables.length / columns) || 1;
    const room = { width: pitch * (columns + 0.5), depth: pitch * (rows + 0.5) };
    roomElements.forEach((element, index) => {
      element.x = room.width / 2;
      element.y = this.walls[index] ? room.depth - element.height / 2 : element.height / 2;
    });
    // Copies, since whatever is worked out from a list is kept for as long as that list lasts.
    return {
      ...this.doc,
      room,
      guests: [...this.doc.guests],
      tables: [...tables],
      wishes: [...this.doc.wishes],
    };
  }

  /** The event, with nothing left in the order that it was made. */
  finish(): EventDocument {
    this.random.shuffle(this.doc.guests);
    this.random.shuffle(this.doc.groups);
    return this.arranged();
  }
}
