import { groupBy } from '../../../event/lookup';
import type { Work } from '../../../work';
import { NONE, type Seating, sittingOf } from '../../rules/facts';
import { householdsOf, shareASet } from '../../rules/people';
import type { CustomTerm, FillTerm, NeedTerm, PlaceTerm } from '../../rules/rule';
import { type Effort, stepsToRead } from '../effort';
import { lawfulCost } from '../lawful';
import { emptyLists, filled } from '../lists';
import type { Situation } from '../situation';
import { RANK_WEIGHTS, weightOf, type Weights } from '../weights';
import type { Units } from './units';

/** A guest who may be short of companions whom they know, outside their own unit. */
export interface Need {
  short: number;
  weight: number;
  /** Pairs of a set that they are in and how many of their unit are in it. */
  sets: number[];
  own: readonly (readonly number[])[];
}

/** A custom term whose cost can change. */
export interface Link {
  units: number[];
  /** What it takes to work out. */
  steps: number;
  gathers: boolean;
  /** It bears on who is next to whom. */
  readsChairs: boolean;
  /** It forbids its units to share a table. */
  repels: boolean;
  /** Its weight in the rank, or else in the cost. One of the two is 0. */
  rankWeight: number;
  weight: number;
  cost: (seating: Seating) => number;
}

/**
 * The terms, compiled by unit into lists that an interpreter runs through quickly. A `rank` is in the figures
 * above comfort. A `cost` is in what comes below them, in whole numbers.
 */
export class Costs {
  /** By unit, then by table. The rank is infinite where the unit may not go. */
  readonly rankAt: Float64Array[] = [];
  readonly costAt: Int32Array[] = [];
  /** By unit, what `rankAt` leaves out: with it, a rank of 0 is no cost at all. */
  readonly baseRank: number[];
  /** By table, then by the number of its guests. */
  readonly fillRank: number[][] = [];
  readonly fillCost: number[][] = [];
  /** By unit, triples of a set, the unit's guests in it, and that times the cost of a pair. */
  readonly entries: number[][];
  /** By set: its units, their guests in it, all its guests, and the cost of two of its guests at one table. */
  readonly setUnits: number[][] = [];
  readonly setCounts: number[][] = [];
  readonly setSizes: number[] = [];
  readonly pairCost: number[] = [];
  /** By unit, whether its companions matter to it. */
  readonly hasPairs: boolean[];
  readonly needs: Need[][];
  needSets: NeedTerm['sets'] = [];
  readonly links: Link[] = [];
  readonly linksOf: number[][];
  /** By unit, pairs of a spread and the unit's guests in it. */
  readonly spreadsOf: number[][];
  readonly spreadWeights: number[] = [];
  private readonly sets = new Map<readonly number[], number>();

  private constructor(
    private readonly situation: Situation,
    private readonly units: Units,
  ) {
    const count = units.members.length;
    this.hasPairs = units.members.map(() => false);
    this.baseRank = filled(count, 0);
    this.entries = emptyLists(count);
    this.needs = emptyLists(count);
    this.linksOf = emptyLists(count);
    this.spreadsOf = emptyLists(count);
  }

  static *compile(situation: Situation, units: Units, weights: Weights, effort: Effort): Work<Costs> {
    const costs = new Costs(situation, units);
    const columns = situation.facts.nowhere + 1;
    const places = emptyLists<PlaceTerm>(situation.home.length);
    const fills: FillTerm[] = [];
    let need: NeedTerm | undefined;
    for (const term of situation.terms) {
      const weight = weightOf(term.level, weights);
      if (weight === 0 && !RANK_WEIGHTS[term.level]) continue;
      if (term.shape === 'fill') fills.push(term);
      else if (term.shape === 'need') need = term;
      else if (term.shape === 'place') for (const guest of term.guests) places[guest].push(term);
      else if (term.shape === 'pairs') costs.addPairs(term.guests, Math.round(term.weight * weight));
      else if (term.shape === 'spread') costs.addSpread(term.guests, term.weight * weight);
      else if (term.reads !== 'chairs') costs.addLink(term, weight);
      effort.spent += 'guests' in term ? 10 + 6 * term.guests.length : 0;
      if (effort.sliceIsOver) yield effort.pause();
    }

    const ranks = new Float64Array(units.members.length * columns);
    const rest = new Int32Array(ranks.length);
    for (let unit = 0; unit < units.members.length; unit++) {
      costs.rankAt.push(ranks.subarray(unit * columns, (unit + 1) * columns));
      costs.costAt.push(rest.subarray(unit * columns, (unit + 1) * columns));
      effort.spent += costs.addPlaces(unit, places, weights);
      if (need) effort.spent += costs.addNeeds(unit, need, weightOf(need.level, weights));
      if (effort.sliceIsOver) yield effort.pause();
    }
    for (let table = 0; table < columns - 1; table++) {
      effort.spent += costs.addFills(table, fills, weights);
      if (effort.sliceIsOver) yield effort.pause();
    }
    for (const [guests, set] of costs.sets) {
      costs.addEntries(guests, set);
      effort.spent += 10 + 10 * guests.length;
      if (effort.sliceIsOver) yield effort.pause();
    }
    return costs;
  }

  private isOneUnit(guests: readonly number[]): boolean {
    const { unitOf } = this.units;
    for (let index = 1; index < guests.length; index++)
      if (unitOf[guests[index]] !== unitOf[guests[0]]) return false;
    return true;
  }

  private setOf(guests: readonly number[]): number {
    const set = this.sets.get(guests) ?? this.pairCost.push(0) - 1;
    this.sets.set(guests, set);
    return set;
  }

  private addPairs(guests: readonly number[], cost: number): void {
    if (this.isOneUnit(guests)) return;
    this.pairCost[this.setOf(guests)] += cost;
    // Pairs inside a unit never change. Those of a household in several units are taken off again.
    const { setOf, sets } = householdsOf(this.situation.facts);
    const isParted = (guest: number): boolean => setOf[guest] !== NONE && !this.isOneUnit(sets[setOf[guest]]);
    for (const relatives of groupBy(guests.filter(isParted), (guest) => setOf[guest]).values())
      if (!this.isOneUnit(relatives)) this.pairCost[this.setOf(relatives)] -= cost;
  }

  private addEntries(guests: readonly number[], set: number): void {
    const units: number[] = [];
    for (let index = 0; index < guests.length; index++) {
      const unit = this.units.unitOf[guests[index]];
      const entries = this.entries[unit];
      if (entries[entries.length - 3] !== set) {
        entries.push(set, 0, 0);
        units.push(unit);
      }
      entries[entries.length - 2]++;
      entries[entries.length - 1] += this.pairCost[set];
    }
    this.setUnits[set] = units;
    this.setSizes[set] = guests.length;
    if (this.pairCost[set] !== 0) for (const unit of units) this.hasPairs[unit] = true;
    this.setCounts[set] = units.map((unit) => this.entries[unit][this.entries[unit].length - 2]);
  }

  private addSpread(guests: readonly number[], weight: number): void {
    if (this.isOneUnit(guests)) return;
    const spread = this.spreadWeights.push(weight) - 1;
    for (let index = 0; index < guests.length; index++) {
      const spreads = this.spreadsOf[this.units.unitOf[guests[index]]];
      if (spreads[spreads.length - 2] !== spread) spreads.push(spread, 0);
      spreads[spreads.length - 1]++;
    }
  }

  private addLink(term: CustomTerm, weight: number): void {
    // Within one unit, a wish can still be met or not by whether it has a seat.
    if (term.level !== 'unmet' && this.isOneUnit(term.guests)) return;
    const units: number[] = [];
    for (let index = 0; index < term.guests.length; index++) {
      const unit = this.units.unitOf[term.guests[index]];
      const links = this.linksOf[unit];
      if (links[links.length - 1] === this.links.length) continue;
      links.push(this.links.length);
      units.push(unit);
    }
    const rankWeight = RANK_WEIGHTS[term.level] ?? 0;
    const cost = lawfulCost(term, this.situation);
    this.links.push({
      units,
      steps: stepsToRead(term.guests.length),
      gathers: !!term.gathers,
      readsChairs: term.reads === 'both' || term.level === 'harm',
      repels: term.level === 'broken',
      rankWeight,
      weight,
      cost,
    });
  }

  /** Only the differences between tables matter, so what a guest pays elsewhere is left out. Returns its steps. */
  private addPlaces(unit: number, places: PlaceTerm[][], weights: Weights): number {
    if (this.units.isHeld[unit]) return 5;
    const ranks = this.rankAt[unit];
    const costs = this.costAt[unit];
    let steps = 20;
    for (const guest of this.units.members[unit]) {
      const home = this.situation.home[guest];
      for (const { level, at, elsewhere } of places[guest]) {
        const rankWeight = RANK_WEIGHTS[level];
        const weight = weightOf(level, weights);
        this.baseRank[unit] += (rankWeight ?? 0) * elsewhere;
        at.forEach((cost, table) => {
          if (!rankWeight) costs[table] += Math.round(weight * (cost - elsewhere));
          else
            ranks[table] += level === 'broken' && table !== home ? Infinity : rankWeight * (cost - elsewhere);
        });
        steps += 8 + 3 * at.size;
      }
    }
    return steps;
  }

  private addNeeds(unit: number, { wants, sets, weight }: NeedTerm, scale: number): number {
    const guests = this.units.members[unit];
    this.needSets = sets;
    let last: Need | undefined;
    for (const guest of guests) {
      const own = sets[guest];
      let short = wants[guest];
      for (let index = 0; index < guests.length && short > 0; index++)
        if (guests[index] !== guest && shareASet(own, sets[guests[index]])) short--;
      if (short <= 0) continue;
      const pairs: number[] = [];
      for (const set of own) {
        const inUnit = guests.length === 1 ? 1 : guests.filter((other) => sets[other].includes(set)).length;
        if (inUnit < set.length) pairs.push(this.setOf(set), inUnit);
      }
      if (
        last?.short === short &&
        last.sets.length === pairs.length &&
        last.sets.every((value, index) => value === pairs[index])
      )
        last.weight += weight * scale;
      else this.needs[unit].push((last = { short, weight: weight * scale, sets: pairs, own }));
    }
    return 30 * guests.length;
  }

  private addFills(table: number, terms: readonly FillTerm[], weights: Weights): number {
    const { seats } = this.situation.facts.tables[table];
    const most = Math.max(seats, this.sizeAtHome(table));
    const [ranks, costs] = [filled(most + 1, 0), filled(most + 1, 0)];
    for (const { level, cost } of terms) {
      const rankWeight = RANK_WEIGHTS[level] ?? 0;
      const weight = weightOf(level, weights);
      for (let count = 0; count <= most; count++) {
        const value = cost(table, count, count > seats ? count - seats : 0);
        if (value === 0) continue;
        ranks[count] += rankWeight * value;
        costs[count] += Math.round(weight * value);
      }
    }
    this.fillRank.push(ranks);
    this.fillCost.push(costs);
    return 4 * most * terms.length;
  }

  private sizeAtHome(table: number): number {
    return sittingOf(this.situation.facts)[table].length;
  }
}
