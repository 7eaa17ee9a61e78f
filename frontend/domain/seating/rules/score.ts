import { byId } from '../../event/lookup';
import type { EventDocument } from '../../event/schema';
import { areCompanions, neighboursOf } from './chairs';
import {
  byTable,
  type Facts,
  factsOf,
  NONE,
  type Seating,
  seatingFrom,
  seatingOf,
  type Seats,
} from './facts';
import { FIGURES, type Score } from './figures';
import { SCORED_RULES } from './list';
import { householdsOf, shareASet } from './people';
import { costAt, type NeedTerm, type PairsTerm, type Setting, type Term } from './rule';

/** A seating, with the guests at each table. */
interface Seated extends Seating {
  sitting: number[][];
}

function countPairs({ guests }: PairsTerm, facts: Facts, { tableOf, chairOf }: Seating): number {
  const { setOf } = householdsOf(facts);
  const neighbours = neighboursOf(facts.tables);
  const earlier = new Map<number, number[]>();
  let pairs = 0;
  for (const guest of guests) {
    const table = tableOf[guest];
    if (table === facts.nowhere) continue;
    const others = earlier.get(table);
    if (!others) {
      earlier.set(table, [guest]);
      continue;
    }
    const household = setOf[guest];
    const { isLong } = neighbours[table];
    for (let index = 0; index < others.length; index++) {
      const other = others[index];
      if (household !== NONE && household === setOf[other]) continue;
      if (!isLong || areCompanions(facts, table, chairOf[guest], chairOf[other])) pairs++;
    }
    others.push(guest);
  }
  return pairs;
}

function countShortfall({ wants, sets }: NeedTerm, facts: Facts, { sitting, chairOf }: Seated): number {
  let total = 0;
  for (let table = 0; table < facts.nowhere; table++) {
    const guests = sitting[table];
    for (const guest of guests) {
      let short = wants[guest];
      for (let index = 0; index < guests.length && short > 0; index++) {
        const other = guests[index];
        if (other === guest || !shareASet(sets[guest], sets[other])) continue;
        if (areCompanions(facts, table, chairOf[guest], chairOf[other])) short--;
      }
      total += short;
    }
  }
  return total;
}

function costOf(term: Term, facts: Facts, seated: Seated): number {
  const { tableOf, chairOf, sitting } = seated;
  switch (term.shape) {
    case 'place':
      return term.guests.reduce((total, guest) => total + costAt(term, tableOf[guest]), 0);
    case 'fill':
      return facts.tables.reduce((total, { seats }, table) => {
        const standing = sitting[table].filter((guest) => chairOf[guest] >= seats).length;
        const count = sitting[table].length;
        return total + term.cost(table, count, Math.max(standing, count - seats));
      }, 0);
    case 'pairs':
      return term.weight * countPairs(term, facts, seated);
    case 'need':
      return term.weight * countShortfall(term, facts, seated);
    case 'custom':
      return term.cost(seated);
    case 'spread':
      // Where tables stand only ever breaks ties.
      return 0;
  }
}

/** Works the score out from nothing. It yields after each term, with the number of guests that it looked at. */
export function* scoring({ facts, home }: Setting, seating: Seating): Generator<number, Score, void> {
  const seated = { ...seating, sitting: byTable(facts, seating.tableOf) };
  const score = Object.fromEntries(FIGURES.map((figure) => [figure, 0])) as Score;
  for (const rule of SCORED_RULES) {
    for (const term of rule.terms({ facts, home })) {
      const cost = costOf(term, facts, seated);
      if (term.level === 'comfort') score.comfort -= cost;
      else if (term.level in score) score[term.level as keyof Score] += cost;
      yield 'guests' in term ? term.guests.length : home.length;
    }
  }
  return score;
}

function scoreOf(setting: Setting, seating: Seating): Score {
  const work = scoring(setting, seating);
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
  }
}

/** The score of an event's seating. Lost seats and moves count against `before`. */
export function scoreEvent(before: EventDocument, after: EventDocument = before): Score {
  const facts = factsOf(after);
  const earlier = byId(before.guests);
  const home = facts.guests.map(
    ({ id }) => facts.tableIndex.get(earlier.get(id)?.tableId ?? null) ?? facts.nowhere,
  );
  return scoreOf({ facts, home }, seatingOf(facts));
}

/** The score of any seats, against the event as it stands. */
export function scoreSeats(doc: EventDocument, seats: Seats): Score {
  const facts = factsOf(doc);
  return scoreOf({ facts, home: seatingOf(facts).tableOf }, seatingFrom(facts, seats));
}
