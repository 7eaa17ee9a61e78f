import { LIMITS } from '@/constants/limits';

import type { Effort } from '../effort';
import { filled } from '../lists';
import { NONE } from '../model';

export interface Diner {
  guest: number;
  /** The chair that they had at this table, or NONE. */
  ownChair: number;
  /** They may not leave that chair. */
  bolted: boolean;
  /** Diners of one party want consecutive chairs. */
  party: number;
}

/** A table's chairs in order, each with its diner. */
export type Ring = (Diner | null)[];

/** Consecutive chairs for a party, as bits, and how many guests lose their own chair to it. */
interface Run {
  start: number;
  chairs: number;
  cost: number;
}

const NO_RUN: Run = { start: NONE, chairs: 0, cost: 100 };
const MOST_TRIES = 4000;

/** Gives each party consecutive chairs, and leaves as many diners as that allows on their own. */
export function layOutRuns(parties: Diner[][], size: number, wraps: boolean, effort: Effort): Ring {
  const ring: Ring = new Array<null>(size).fill(null);
  const diners = parties.flat();
  effort.spent += 12 * size;
  if (diners.every((diner) => diner.ownChair === NONE)) return ring.map((_, chair) => diners[chair] ?? null);

  const keepsChair = (diner: Diner, among: (chair: number) => boolean): boolean => {
    const { ownChair } = diner;
    if (ownChair === NONE || ownChair >= size || ring[ownChair] || !among(ownChair)) return false;
    ring[ownChair] = diner;
    return true;
  };
  // Runs are sets of bits, which a table crammed past the seat limit would overflow.
  const runs = size > LIMITS.seatsAtTable ? [] : chooseRuns(parties, size, wraps, effort);
  const loose: Diner[] = [];
  parties.forEach((party, index) => {
    const { start, chairs } = runs[index] ?? NO_RUN;
    if (start === NONE) return loose.push(...party);
    let next = start;
    for (const diner of party.filter((one) => !keepsChair(one, (chair) => (chairs & (1 << chair)) !== 0))) {
      while (ring[next % size]) next++;
      ring[next % size] = diner;
    }
  });
  for (const diner of loose.filter((one) => !keepsChair(one, () => true))) {
    const relative = ring.findIndex((other) => other?.party === diner.party);
    const next = ring.indexOf(null, relative + 1);
    ring[next === NONE ? ring.indexOf(null) : next] = diner;
  }
  return ring;
}

const chairBits = (diners: readonly Diner[], size: number): number =>
  diners.reduce(
    (bits, { ownChair }) => (ownChair === NONE || ownChair >= size ? bits : bits | (1 << ownChair)),
    0,
  );

function countBits(bits: number): number {
  let count = 0;
  for (let rest = bits; rest !== 0; rest &= rest - 1) count++;
  return count;
}

/** Branch and bound over a run for each party of two or more; single diners take what is left. */
function chooseRuns(parties: Diner[][], size: number, wraps: boolean, effort: Effort): Run[] {
  const bolted = chairBits(
    parties.flat().filter((diner) => diner.bolted),
    size,
  );
  const singles = chairBits(parties.filter((party) => party.length === 1).flat(), size);
  const options = parties.map((party) => {
    if (party.length === 1) return [];
    const own = chairBits(party, size);
    const runs: Run[] = [];
    for (let start = 0; start < (wraps ? size : size - party.length + 1); start++) {
      let chairs = 0;
      for (let offset = 0; offset < party.length; offset++) chairs |= 1 << ((start + offset) % size);
      if ((chairs & bolted) !== (own & bolted)) continue;
      runs.push({ start, chairs, cost: countBits(own & ~chairs) + countBits(singles & chairs) });
    }
    effort.spent += size * (10 + party.length);
    return runs.sort((a, b) => a.cost - b.cost);
  });

  const order = parties.flatMap((party, index) => (party.length > 1 ? [index] : []));
  let best = shuffleAlong(parties, options, order, size);
  let bestCost = order.reduce((total, party) => total + best[party].cost, 0);
  // Those with most to lose choose first, which finds a good layout early.
  const stayers = parties.map((party) => countBits(chairBits(party, size)));
  order.sort((a, b) => stayers[b] - stayers[a]);
  const chosen = parties.map(() => NO_RUN);
  let tries = 0;
  const choose = (depth: number, taken: number, cost: number): void => {
    if (depth === order.length) {
      best = [...chosen];
      bestCost = cost;
      return;
    }
    const runs = options[order[depth]];
    for (let index = 0; index <= runs.length; index++) {
      const run = runs[index] ?? NO_RUN;
      if (cost + run.cost >= bestCost || ++tries > MOST_TRIES) return;
      if ((run.chairs & taken) !== 0) continue;
      chosen[order[depth]] = run;
      choose(depth + 1, taken | run.chairs, cost + run.cost);
    }
  };
  choose(0, 0, 0);
  effort.spent += 3 * tries;
  return best;
}

/** The cheapest layout that keeps the parties' present order: an answer even if the search is cut short. */
function shuffleAlong(parties: Diner[][], options: Run[][], order: number[], size: number): Run[] {
  const firstChair = parties.map((party) => Math.max(...party.map((diner) => diner.ownChair)));
  const inOrder = [...order].sort((a, b) => firstChair[a] - firstChair[b]);
  const layouts = filled(size, 0).map((_, first) => {
    const runs = parties.map(() => NO_RUN);
    let taken = 0;
    let cost = 0;
    let next = first;
    for (const party of inOrder) {
      let gap = size;
      for (const run of options[party]) {
        const ahead = (run.start - next + size) % size;
        if (ahead >= gap || (run.chairs & taken) !== 0) continue;
        gap = ahead;
        runs[party] = run;
      }
      taken |= runs[party].chairs;
      cost += runs[party].cost;
      next = (next + gap + parties[party].length) % size;
    }
    return { runs, cost };
  });
  return layouts.reduce((a, b) => (b.cost < a.cost ? b : a)).runs;
}

/** How many more runs the ring has than parties; 0 when every party sits in one. */
export function countBreaks(ring: Ring, wraps: boolean): number {
  const seen: number[] = [];
  let breaks = 0;
  let previous = wraps ? ring[ring.length - 1] : null;
  for (let chair = 0; chair < ring.length; chair++) {
    const diner = ring[chair];
    if (diner && diner.party !== previous?.party) {
      if (seen.includes(diner.party)) breaks++;
      else seen.push(diner.party);
    }
    previous = diner;
  }
  return breaks;
}
