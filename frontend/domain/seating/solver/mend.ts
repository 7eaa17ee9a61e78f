import type { EventDocument } from '../../event/schema';
import type { Work } from '../../work';
import {
  compareAbove,
  compareScores,
  findAdvice,
  type Finding,
  findIssues,
  scoreEvent,
  type Seats,
} from '../rules';
import { NONE, sittingOf } from '../rules/facts';
import { ruleOf } from '../rules/findings';
import { partiesOf } from '../rules/people';
import { Effort } from './effort';
import { applySeats } from './seats';
import { readSituation, type Situation } from './situation';
import { search } from './solve';
import type { SeatingRequest } from './types';

export interface Mend {
  doc: EventDocument;
  seats: Seats;
  /** The seated guests who change table. */
  moves: number;
  /** The findings are gone, and not only lessened. */
  isWhole: boolean;
}

export interface MendOptions extends Pick<SeatingRequest, 'tableIds' | 'choices'> {
  mostMoves?: number;
}

/** The share of a whole run's search that one finding gets. */
const EFFORT = 0.2;

/**
 * The fewest moves found that end or lessen these findings and leave the score better, moves aside. It mends
 * nothing else, and seats and unseats nobody else. Null when there is none within `mostMoves`.
 */
export function* mendInSlices(
  doc: EventDocument,
  finding: Finding | readonly Finding[],
  { mostMoves = Infinity, ...limits }: MendOptions = {},
): Work<Mend | null> {
  const findings = [finding].flat();
  const request: SeatingRequest = {
    ...limits,
    mode: 'fewestChanges',
    seed: 1,
    effort: EFFORT,
    joining: new Set(findings.flatMap(({ guests }) => guests.map(({ id }) => id))),
    mend: new Set(findings.flatMap((one) => (one.kind === 'split' ? one.group.id : []))),
  };
  const before = scoreEvent(doc);
  // When making room takes too many moves, the findings' own parties try the seats that are free.
  for (const isAlone of [false, true]) {
    const effort = new Effort();
    const situation = narrowed(yield* readSituation(doc, request, effort), findings, isAlone);
    const work = search(situation, request, effort);
    let slice = work.next();
    for (; !slice.done; slice = work.next()) yield isAlone ? 0.8 + 0.2 * slice.value : 0.8 * slice.value;
    const { seats, score } = slice.value;
    if (score.moves > mostMoves) continue;

    const after = applySeats(doc, seats);
    const extents = new Map(
      (findings[0].isAdvice ? findAdvice : findIssues)(after).map(({ key, extent }) => [key, extent]),
    );
    const isLessened = findings.some(({ key, extent }) => (extents.get(key) ?? 0) < extent);
    const isBetter = compareScores({ ...score, moves: 0 }, before) < 0;
    const isWhole = findings.every(({ key }) => !extents.has(key));
    // A split can be lessened with as many parts as before, as when nobody is left alone.
    if (isBetter && (isLessened || compareAbove('moves', score, before) < 0))
      return { doc: after, seats, moves: score.moves, isWhole };
    if (mostMoves === Infinity && !findings[0].isAdvice) break;
  }
  return null;
}

/** The situation in which only these findings can be mended, and advice among them is worth moves. */
function narrowed(situation: Situation, findings: readonly Finding[], isAlone: boolean): Situation {
  const { facts, home } = situation;
  const { sets, setOf } = partiesOf(facts);
  const indexesOf = ({ guests }: Finding): number[] =>
    guests.flatMap(({ id }) => facts.guestIndex.get(id) ?? []);
  const atTableOf = ({ tables }: Finding): number[] =>
    sittingOf(facts)[facts.tableIndex.get(tables[0].id) as number];
  const concerned = (one: Finding): number[] => (one.kind === 'overfull' ? atTableOf(one) : indexesOf(one));
  const own = new Set(findings.flatMap(concerned).flatMap((guest) => sets[setOf[guest]] ?? guest));
  const keys = new Set(findings.map(({ key }) => key));
  const others = findIssues(facts.doc).filter(({ key }) => !keys.has(key));
  const stays = new Set(others.flatMap(concerned));

  const heldAt = situation.heldAt.map((table, guest) =>
    table === NONE && !own.has(guest) && (isAlone || stays.has(guest)) ? home[guest] : table,
  );
  const insisted = findings.flatMap((one) => ruleOf(one).insist?.(one, facts) ?? []);
  return {
    ...situation,
    heldAt,
    isBolted: situation.isBolted.map(
      (isBolted, guest) => isBolted || (stays.has(guest) && !own.has(guest) && heldAt[guest] === home[guest]),
    ),
    terms: [...situation.terms, ...insisted.map((term) => ({ ...term, level: 'unmet' as const }))],
  };
}
