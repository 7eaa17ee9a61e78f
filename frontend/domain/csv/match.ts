// Which guest each person in a file is. The name decides, and the rest only tells namesakes apart.
import { byId, groupBy } from '../event/lookup';
import type { EventDocument, Guest } from '../event/schema';
import { hostLabel, hostNameIn, isUnnamed } from '../guests/companions';
import { nameKey } from '../guests/duplicates';
import { foldText, fullName } from '../guests/names';
import { lookalikesAmong } from './lookalikes';
import type { ListedGuest } from './readRows';
import { statusOf } from './vocabulary';

/** The planner's answers to "same person?", by the listed guest's key: a guest's id, or null for someone new. */
export type Answers = ReadonlyMap<string, string | null>;

export interface Matching {
  matches: ReadonlyMap<ListedGuest, Guest>;
  /** Whom each of those about whom the planner is asked may be. They stay here once answered. */
  doubts: ReadonlyMap<ListedGuest, readonly Guest[]>;
}

const MOST_NAMESAKES_OFFERED = 6;

const namesOf = (guest: Guest): string[] => [fullName(guest), ...(guest.otherNames ?? [])];

/** The name to look for each guest under: their own or, where the file has no row left for that, an earlier one. */
function namesToMatch(guests: readonly Guest[], listed: readonly ListedGuest[]): Map<Guest, string> {
  const spareRows = new Map<string, number>();
  const count = (key: string, step: number): unknown => spareRows.set(key, (spareRows.get(key) ?? 0) + step);
  for (const person of listed) count(nameKey(person), 1);
  for (const guest of guests) count(nameKey(guest), -1);
  return new Map(
    guests.map((guest) => {
      const own = nameKey(guest);
      const isSpare = (spareRows.get(own) ?? 0) < 0;
      const other = isSpare && guest.otherNames?.map(foldText).find((key) => (spareRows.get(key) ?? 0) > 0);
      if (!other) return [guest, own];
      count(own, 1);
      count(other, -1);
      return [guest, other];
    }),
  );
}

/** What tells namesakes apart, each as the file and the event have it. */
function traitsIn(doc: EventDocument): Record<'name' | 'group' | 'seat' | 'reply' | 'words', Trait> {
  const nameIn = (items: readonly { id: string; name: string }[], id: string | null): string =>
    byId(items).get(id ?? '')?.name ?? '';
  const words = ({ dish, allergies, notes }: ListedGuest | Guest, circles: string[]): string =>
    [dish, allergies, notes, ...circles.sort()].join('\n');
  return {
    name: [(person) => person.firstName, (guest) => guest.firstName],
    group: [
      (person) => foldText(person.group ?? person.party?.name ?? ''),
      (guest) => foldText(nameIn(doc.groups, guest.groupId)),
    ],
    seat: [
      (person) => `${person.table ?? ''} ${person.chair}`,
      (guest) => {
        const table = byId(doc.tables).get(guest.tableId ?? '');
        const chair = (guest.seatIndex ?? 0) + 1;
        return `${table?.name ?? ''} ${table && chair <= table.seats ? chair : null}`;
      },
    ],
    reply: [
      (person) => `${statusOf(person.reply ?? 'pending')} ${person.meal ?? 'standard'}`,
      (guest) => `${guest.status} ${guest.meal}`,
    ],
    words: [
      (person) => words(person, person.circles.flat()),
      (guest) =>
        words(
          guest,
          guest.circleIds.map((id) => nameIn(doc.circles, id)),
        ),
    ],
  };
}

type Trait = [(person: ListedGuest) => string, (guest: Guest) => string];

class Matcher implements Matching {
  readonly matches = new Map<ListedGuest, Guest>();
  readonly doubts = new Map<ListedGuest, readonly Guest[]>();
  private readonly taken = new Set<Guest>();
  private readonly traits: ReturnType<typeof traitsIn>;

  constructor(
    private readonly doc: EventDocument,
    private readonly answers: Answers,
  ) {
    this.traits = traitsIn(doc);
  }

  private isFree = (guest: Guest): boolean => !this.taken.has(guest);
  private isOpen = (person: ListedGuest): boolean => !this.matches.has(person) && !this.doubts.has(person);

  private pair(person: ListedGuest, guest: Guest): void {
    this.matches.set(person, guest);
    this.taken.add(guest);
  }

  /** Pairs those who agree in all these traits, in their order. */
  private pairBy(people: readonly ListedGuest[], guests: readonly Guest[], traits: readonly Trait[]): void {
    const open = people.filter(this.isOpen);
    if (open.length === 0) return;
    const free = guests.filter(this.isFree).reverse();
    const waiting = groupBy(free, (guest) => traits.map(([, ofGuest]) => ofGuest(guest)).join('\n'));
    for (const person of open) {
      const guest = waiting.get(traits.map(([ofPerson]) => ofPerson(person)).join('\n'))?.pop();
      if (guest) this.pair(person, guest);
    }
  }

  private ask(person: ListedGuest, candidates: readonly Guest[]): void {
    if (candidates.length === 0) return;
    this.doubts.set(person, candidates);
    const chosen = candidates.find(({ id }) => id === this.answers.get(person.key));
    if (chosen && this.isFree(chosen)) this.pair(person, chosen);
  }

  private pairNamesakes(people: readonly ListedGuest[], guests: readonly Guest[]): void {
    const { name, group, seat, reply, words } = this.traits;
    for (const traits of [[name, group, seat, reply, words], [group, reply, words], [group, reply], [group]])
      this.pairBy(people, guests, traits);
    const [open, free] = [people.filter(this.isOpen), guests.filter(this.isFree)];
    // Who is who does not matter where the rows say the same, or say what the event already has.
    const said = open.map(
      (person) => reply[0](person) + words[0](person) + seat[0](person) + group[0](person),
    );
    const isAsItStands = (person: ListedGuest, place: number): boolean =>
      [reply, words].every(([ofPerson, ofGuest]) => ofPerson(person) === ofGuest(free[place]));
    const isMoot = open.length === free.length && (new Set(said).size === 1 || open.every(isAsItStands));
    if (!isMoot && new Set(free.map(({ groupId }) => groupId)).size > 1) {
      const offered = Math.min(free.length, MOST_NAMESAKES_OFFERED);
      // The guest in the same place comes first, since a sheet tends to keep its order.
      open.forEach((person, place) =>
        this.ask(
          person,
          Array.from({ length: offered }, (_, step) => free[(place + step) % free.length]),
        ),
      );
      return;
    }
    for (const traits of [[reply, words], [reply], []]) this.pairBy(open, free, traits);
  }

  byName(all: readonly ListedGuest[]): void {
    const named = all.filter(({ naming }) => naming !== 'unnamed');
    const names = namesToMatch(this.doc.guests, named);
    const guestsByName = groupBy(this.doc.guests, (guest) => names.get(guest) as string);
    for (const [key, listed] of groupBy(named, nameKey)) {
      const guests = guestsByName.get(key);
      if (!guests) continue;
      if (listed.length === 1 && guests.length === 1) this.pair(listed[0], guests[0]);
      else this.pairNamesakes(listed, guests);
    }
    // The planner may say that a guest of the same name is somebody else.
    for (const [person, guest] of this.matches) {
      if (this.answers.get(person.key) !== null) continue;
      this.matches.delete(person);
      this.taken.delete(guest);
      this.doubts.set(person, [guest]);
    }
  }

  byLikeness(all: readonly ListedGuest[]): void {
    const open = all.filter(
      (person) => person.naming !== 'unnamed' && this.isOpen(person) && !isUnnamed(person),
    );
    if (open.length === 0 || this.taken.size === this.doc.guests.length) return;
    const groups = byId(this.doc.groups);
    const lookalikes = lookalikesAmong(
      this.doc.guests.filter(this.isFree).flatMap((guest) =>
        namesOf(guest)
          .filter((name) => hostNameIn(name) === null)
          .map((name) => ({ item: guest, name, group: groups.get(guest.groupId ?? '')?.name ?? null })),
      ),
    );
    for (const person of open) this.ask(person, lookalikes(fullName(person), person.group));
  }

  /** A companion is known by their host, so that naming one, in the app or in the file, doubles nobody. */
  byHost(all: readonly ListedGuest[]): void {
    const parties = groupBy(all, (person) => (this.isOpen(person) ? person.host : null));
    if (parties.size === 0) return;
    const free = this.doc.guests.filter(this.isFree);
    const links = free.flatMap((guest) => namesOf(guest).map((name) => ({ guest, host: hostNameIn(name) })));
    const byHostName = groupBy(links, ({ host }) => host && foldText(host));
    const byGroup = groupBy(free, ({ groupId }) => groupId);

    // Those in their host's own group first, since two hosts may share a name.
    for (const isAtHome of [true, false]) {
      for (const [listedHost, companions] of parties) {
        const host = this.matches.get(listedHost);
        const keys = new Set(
          [fullName(listedHost), ...(host ? namesOf(host) : [])].map((name) => foldText(hostLabel(name))),
        );
        const theirs = [...keys]
          .flatMap((key) => byHostName.get(key) ?? [])
          .map(({ guest }) => guest)
          .filter((guest) => !isAtHome || guest.groupId === host?.groupId);
        const next = (test: (guest: Guest) => boolean): Guest | undefined =>
          theirs.find((guest) => this.isFree(guest) && test(guest));
        for (const person of companions.filter(this.isOpen)) {
          const guest = next((other) => person.naming === 'unnamed' || isUnnamed(other));
          if (guest) this.pair(person, guest);
        }
        if (isAtHome) continue;
        for (const person of companions.filter(this.isOpen)) {
          const atHome = person.naming === 'unnamed' ? (byGroup.get(host?.groupId ?? '') ?? []) : [];
          this.ask(
            person,
            [...new Set([...theirs, ...atHome])].filter(this.isFree).slice(0, MOST_NAMESAKES_OFFERED),
          );
        }
      }
    }
  }
}

/** Pairs the people in a file with guests, one to one. Where it is unsure, it says whom to ask about. */
export function matchGuests(doc: EventDocument, listed: readonly ListedGuest[], answers: Answers): Matching {
  const matcher = new Matcher(doc, answers);
  matcher.byName(listed);
  matcher.byLikeness(listed);
  matcher.byHost(listed);
  return matcher;
}
