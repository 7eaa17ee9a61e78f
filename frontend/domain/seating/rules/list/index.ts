import type { Rule } from '../rule';
import { child } from './child';
import { closeness } from './closeness';
import { clumps } from './clumps';
import { company } from './company';
import { distance } from './distance';
import { evenness } from './evenness';
import { gaps } from './gaps';
import { headTable } from './headTable';
import { moves } from './moves';
import { namesakes } from './namesakes';
import { neighbourhood } from './neighbourhood';
import { novelty } from './novelty';
import { outsider } from './outsider';
import { overfull } from './overfull';
import { ownChair } from './ownChair';
import { reservation } from './reservation';
import { separation } from './separation';
import { split } from './split';
import { steadiness } from './steadiness';
import { stranded } from './stranded';
import { thin } from './thin';
import { unseated } from './unseated';
import { wish } from './wish';

/** The rules that the planner is told about, the gravest first. */
export const TOLD_RULES = [
  overfull,
  separation,
  outsider,
  unseated,
  split,
  wish,
  reservation,
  child,
  stranded,
  thin,
] as const;

/** The rules that the score is made of. */
export const SCORED_RULES: readonly Rule[] = [...TOLD_RULES, moves, headTable, company, clumps, gaps];

/** Every rule. Those that are not scored steer the search and break its ties. */
export const RULES: readonly Rule[] = [
  ...SCORED_RULES,
  steadiness,
  novelty,
  closeness,
  neighbourhood,
  distance,
  namesakes,
  evenness,
  ownChair,
];
