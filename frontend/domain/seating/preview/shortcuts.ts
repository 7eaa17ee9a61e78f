import type { Translate } from '@/locales';

import { byId, idsOf } from '../../event/lookup';
import { tableNames } from '../../event/naming';
import type { EventDocument } from '../../event/schema';
import type { Work } from '../../work';
import type { Remedy, Situation } from '../remedies';
import { byAddingChairs } from '../remedies/furniture';
import { movedGuests } from '../remedies/outcome';
import { describeIssues, withPrice } from '../remedies/remedies';
import { type Finding, findIssues } from '../rules';
import { applySeats, solveInSlices } from '../solver';
import { isSettledIn, type Preview } from './preview';
import { solverRequest } from './request';

/** Fewer moves than this are not worth a second thought. */
const COSTLY_MOVES = 4;
const MOST_TABLES_GROWN = 3;

/** The moves that the solver decided on, which leaves out the planner's own. */
function countMoves({ before, request }: Preview, plan: EventDocument): number {
  return movedGuests(before, plan).filter(({ id }) => !request.constraints.choices?.has(id)).length;
}

export function isCostly(preview: Preview): boolean {
  const { options, constraints } = preview.request;
  if (options.mode === 'startOver' || options.regroupId !== null || constraints.staying) return false;
  return preview.choices.length === 0 && countMoves(preview, preview.after) >= COSTLY_MOVES;
}

/** What a plan leaves open that the shown one does not. */
function issuesBeyond(shown: EventDocument, plan: EventDocument): Finding[] {
  const extents = new Map(findIssues(shown).map(({ key, extent }) => [key, extent]));
  return findIssues(plan).filter(({ key, extent }) => extent > (extents.get(key) ?? 0));
}

function* byChairs(preview: Preview, unmoved: EventDocument, t: Translate): Work<Remedy | null> {
  const { after: shown, request } = preview;
  const edits: NonNullable<Remedy['edit']>[] = [];
  let plan = unmoved;
  for (let [issue] = issuesBeyond(shown, plan); issue; [issue] = issuesBeyond(shown, plan)) {
    const { constraints } = request;
    const situation: Situation = { plan, findings: [issue], constraints, isSettled: isSettledIn(preview), t };
    const attempt = edits.length < MOST_TABLES_GROWN ? yield* byAddingChairs(situation) : null;
    if (!attempt?.edit) return null;
    edits.push(attempt.edit);
    plan = attempt.after;
  }
  const moves = countMoves(preview, plan);
  if (edits.length === 0 || 2 * moves > countMoves(preview, shown)) return null;

  const added = ({ id, seats }: EventDocument['tables'][number]): number =>
    seats - (byId(unmoved.tables).get(id)?.seats ?? seats);
  const grown = plan.tables.filter(added);
  const count = grown.reduce((sum, table) => sum + added(table), 0);
  const action = t('autoSeat.remedy.addChairs', { count, table: tableNames(grown, t) });
  const price = moves > 0 ? t('autoSeat.price.moves', { count: moves }) : t('autoSeat.price.noMoves');
  return {
    kind: 'addChairs',
    action,
    label: withPrice(action, [price], t),
    edit: (doc) => edits.reduce((edited, edit) => edit(edited), doc),
    after: plan,
    findings: [],
  };
}

/** The cheap ways beside a plan that moves many guests: a few more chairs, or living with what the moves mend. */
export function* shortcutsFor(preview: Preview, t: Translate): Work<Remedy[]> {
  const { after: shown, request } = preview;
  const { seats } = yield* solveInSlices(request.doc, { ...solverRequest(request), mode: 'fillEmpty' });
  const unmoved = applySeats(request.doc, seats);
  const chairs = yield* byChairs(preview, unmoved, t);
  const action = t('autoSeat.remedy.moveNobody');
  const staying = new Set(idsOf(request.doc.guests.filter((guest) => guest.tableId !== null)));
  const moveNobody: Remedy = {
    kind: 'move',
    action,
    label: withPrice(action, describeIssues(issuesBeyond(shown, unmoved), unmoved, t), t),
    constrain: (constraints) => ({ ...constraints, staying }),
    after: unmoved,
    findings: [],
  };
  return chairs ? [chairs, moveNobody] : [moveNobody];
}
