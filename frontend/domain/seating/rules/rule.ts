import type { Translate } from '@/locales';

import type { EventDocument, Guest, Table, Wish } from '../../event/schema';
import type { Facts, Seating } from './facts';
import type { Figure } from './figures';

/** What a seating is judged against. */
export interface Setting {
  facts: Facts;
  /** Each guest's table before, or nowhere. */
  home: readonly number[];
  /** Whether a split that the group had before may stay. */
  keepsSplit?: (groupId: string) => boolean;
  /** The plan on screen, to stay close to. */
  near?: Seating;
  /** Plans already seen, to differ from. */
  unlike?: readonly Seating[];
  /** Known once the tables are settled: each guest's chair before, and the tables that nobody joins or leaves. */
  settled?: { before: Seating; isUntouched: readonly boolean[] };
}

/**
 * Where a cost counts. Besides the figures of the score, `steering` is weighed against comfort but never
 * reported, and `polish` decides only between plans of one comfort. A cost lowers comfort.
 */
export type Level = Figure | 'steering' | 'polish';

/** What a table picker says that a move breaks or meets. */
export interface Subject {
  kind: 'separation' | 'outsider' | 'split' | 'wish' | 'reservation' | 'child';
  wish?: Wish;
}

interface Weighed {
  level: Level;
  subject?: Subject;
}

/** Each of the guests pays for where they are: a table, or nowhere. */
export interface PlaceTerm extends Weighed {
  shape: 'place';
  guests: readonly number[];
  at: ReadonlyMap<number, number>;
  elsewhere: number;
}

/** Each table pays for the number of its guests, of whom `standing` have no chair. */
export interface FillTerm extends Weighed {
  shape: 'fill';
  cost: (table: number, count: number, standing: number) => number;
}

/** Each two of the guests who are companions, and not of one household, pay `weight`. */
export interface PairsTerm extends Weighed {
  shape: 'pairs';
  guests: readonly number[];
  weight: number;
}

/** Each seated guest pays `weight` for each companion short of `wants` who shares one of their `sets`. */
export interface NeedTerm extends Weighed {
  shape: 'need';
  wants: readonly number[];
  sets: readonly (readonly (readonly number[])[])[];
  weight: number;
}

/** Each two of the guests pay `weight` for each square metre of the squared distance between their tables. */
export interface SpreadTerm extends Weighed {
  shape: 'spread';
  guests: readonly number[];
  weight: number;
}

/** Any cost, never negative, that depends only on where these guests sit. */
export interface CustomTerm extends Weighed {
  shape: 'custom';
  guests: readonly number[];
  /** `chairs` costs nothing until chairs are given. `both` hopes for the best until then. */
  reads: 'tables' | 'chairs' | 'both';
  /** It is lowered by bringing the guests to one table. */
  gathers?: boolean;
  cost: (seating: Seating) => number;
}

/** A cost in one of the shapes that the search can update move by move. */
export type Term = PlaceTerm | FillTerm | PairsTerm | NeedTerm | SpreadTerm | CustomTerm;

export type RemedyKind =
  | 'move'
  | 'addChairs'
  | 'addTables'
  | 'acceptSplit'
  | 'makeCircle'
  | 'dropWish'
  | 'dropSeparation'
  | 'joinCircle'
  | 'releaseTable';

/** Something that falls short in a seating. */
export interface Found {
  kind: string;
  /** The same for as long as it lasts. */
  key: string;
  guests: readonly Guest[];
  /** The tables that carry its mark. */
  tables: readonly Table[];
  /** Grows as it gets worse. */
  extent: number;
}

export interface Rule {
  /** What it costs. No terms when the event does not use the rule. */
  terms(setting: Setting): Term[];
}

/** A rule that also tells the planner where it is not met. */
export interface ToldRule<Own extends Found> extends Rule {
  kind: Own['kind'];
  /** Advice is shown, but not counted as an issue. */
  isAdvice: boolean;
  remedies: readonly RemedyKind[];
  find(facts: Facts): Own[];
  /** A title, with no full stop. */
  describe(finding: Own, doc: EventDocument, t: Translate): string;
  /** For advice, which is worth no move of itself: the cost to weigh as a wish when it is to be mended. */
  insist?(finding: Own, facts: Facts): CustomTerm;
}

export const costAt = (term: PlaceTerm, table: number): number => term.at.get(table) ?? term.elsewhere;
