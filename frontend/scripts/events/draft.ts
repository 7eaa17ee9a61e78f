import { LIMITS } from '@/constants/limits';
import { createEvent } from '@/domain/event/create';
import type { EventDocument, Guest, Meal, Table } from '@/domain/event/schema';
import { Random } from '@/domain/seating/solver/random';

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
const SPECIAL_MEALS: Meal[] = ['vegetarian', 'vegetarian', 'vegan', 'glutenFree', 'halal', 'kosher'];
const STAMP = '2027-01-01T00:00:00.000Z';

/** An event being made up. */
export class Draft {
  readonly random: Random;
  readonly doc: EventDocument;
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

  /** About `count` separations, each between two of the circles and never inside one. */
  separateAcross(circles: readonly Guest[][], count: number): void {
    const { random } = this;
    for (let made = 0; made < count && circles.length > 1; made++) {
      const first = random.below(circles.length);
      const second = (first + 1 + random.below(circles.length - 1)) % circles.length;
      this.separate(random.pick(circles[first]), random.pick(circles[second]));
    }
  }

  /** The event, with its tables in a grid and nothing left in the order that it was made. */
  finish(): EventDocument {
    const { tables, guests, groups } = this.doc;
    const columns = Math.ceil(Math.sqrt(tables.length * 1.3));
    const pitch = 170 + 19 * Math.max(10, ...tables.map((table) => table.seats));
    tables.forEach((table, index) => {
      table.x = pitch * ((index % columns) + 0.75);
      table.y = pitch * (Math.floor(index / columns) + 0.75);
    });
    this.random.shuffle(guests);
    this.random.shuffle(groups);
    const rows = Math.ceil(tables.length / columns) || 1;
    return { ...this.doc, room: { width: pitch * (columns + 0.5), depth: pitch * (rows + 0.5) } };
  }
}
