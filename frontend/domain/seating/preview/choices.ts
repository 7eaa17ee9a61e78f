import { byId, idsOf, seatedAt } from '../../event/lookup';
import type { Edit, EventDocument, Guest, Table } from '../../event/schema';
import { stretch, type Work } from '../../work';
import { partyOf, swapParties, swapTableGuests, unseatGuests } from '../byHand';
import { type Constraints, holding, holdingInPlace, separatedAmong } from '../constraints';
import { householdsAmong } from '../households';
import type { Remedy } from '../remedies';
import { seatsOf } from '../seats';
import { applySeats, type Seats, solveInSlices } from '../solver';
import { type Choice, isSettledIn, type MadeChoice, type Preview } from './preview';
import { prospectAt, prospectOfSwap, prospectOfTableSwap } from './prospects';
import { canPlace, type Request, solverRequest } from './request';

type ChoiceOf<Kind> = Extract<Choice, { kind: Kind }>;

/** What a choice comes to, before the solver has its turn. */
interface Outcome {
  request: Request;
  /** The seats that the plan starts from. */
  seats: Seats;
  /** Who stays put while the rest is mended round the choice; null when nothing is left to mend. */
  steady: readonly Guest[] | null;
}

const without = (ids: ReadonlySet<string>, guests: readonly Guest[]): Set<string> => {
  const rest = new Set(ids);
  for (const { id } of guests) rest.delete(id);
  return rest;
};

/** A table is chosen for its company, so those at any chosen table stay unless they must make room. */
function companyOfChosen({ after }: Preview, { choices }: Constraints, leaving: readonly Guest[]): Guest[] {
  return [...new Set(choices?.values())]
    .flatMap((tableId) => (tableId ? seatedAt(after, tableId) : []))
    .filter((guest) => !choices?.has(guest.id) && !leaving.includes(guest));
}

function placing(shown: Preview, { guestIds, tableId }: ChoiceOf<'place'>): Outcome | null {
  const { after, request } = shown;
  const party = partyOf(after, guestIds);
  const table = tableId === null ? null : byId(after.tables).get(tableId);
  if (table === undefined || !canPlace(request, party, table)) return null;
  const leaving = table ? prospectAt(shown, party, table).leaving : [];
  // The solver takes nobody's seat to mend a separation or an overfull table, so they give theirs up here.
  const isOverfull = table && seatedAt(request.doc, table.id).length > table.seats;
  const ousted = householdsAmong(after, leaving).filter(
    (one) => isOverfull || separatedAmong(after, party, one).length > 0,
  );
  const constraints = holding(holding(request.constraints, leaving, undefined), party, tableId);
  const savedHere = partyOf(request.doc, idsOf(ousted.flat())).filter((guest) => guest.tableId === tableId);
  return {
    request: {
      ...request,
      doc: unseatGuests(request.doc, idsOf(savedHere)),
      constraints,
      swapped: without(request.swapped, [...party, ...leaving]),
    },
    seats: seatsOf(after),
    steady: companyOfChosen(shown, constraints, leaving),
  };
}

/** Those who swap are held where they end. Nobody else moves. */
function swapping(
  { after, request }: Preview,
  swap: Edit,
  guests: readonly Guest[],
  isWholeTable: boolean,
): Outcome {
  const swapped = swap(after);
  const yielding = guests.filter(({ id }) => !request.constraints.choices?.has(id));
  return {
    request: {
      ...request,
      constraints: holdingInPlace(request.constraints, partyOf(swapped, idsOf(guests))),
      swapped: isWholeTable
        ? new Set([...request.swapped, ...idsOf(yielding)])
        : without(request.swapped, guests),
    },
    seats: seatsOf(swapped),
    steady: null,
  };
}

function swappingParties(shown: Preview, { guestIds, otherIds }: ChoiceOf<'swapParties'>): Outcome | null {
  const [party, other] = [guestIds, otherIds].map((ids) => partyOf(shown.after, ids));
  const isTogether = (guests: Guest[]): boolean =>
    guests.every(({ tableId }) => tableId === guests[0].tableId);
  if (![party, other].every(isTogether) || prospectOfSwap(shown, party, other).bar) return null;
  return swapping(shown, (doc) => swapParties(doc, guestIds, otherIds), [...party, ...other], false);
}

function swappingTables(shown: Preview, { tableId, otherId }: ChoiceOf<'swapTables'>): Outcome | null {
  const [table, other] = [tableId, otherId].map((id): Table | undefined => byId(shown.after.tables).get(id));
  if (!table || !other || prospectOfTableSwap(shown, table, other).bar) return null;
  const guests = [tableId, otherId].flatMap((id) => seatedAt(shown.after, id));
  return swapping(shown, (doc) => swapTableGuests(doc, tableId, otherId), guests, true);
}

function withRemedy(request: Request, { edit, constrain, findings }: Remedy): Request {
  const groupIds = findings.flatMap((finding) => (finding.kind === 'split' ? finding.group.id : []));
  return {
    ...request,
    doc: edit?.(request.doc) ?? request.doc,
    constraints: constrain?.(request.constraints) ?? request.constraints,
    mending: new Set([...request.mending, ...groupIds]),
  };
}

/** The remedy's own plan stands for all whom its label speaks of. Seats that are only proposed may then settle. */
function remedying(shown: Preview, remedy: Remedy): Outcome {
  const { after, findings, kind } = remedy;
  const concerned = new Set(findings.flatMap((finding) => idsOf(finding.guests)));
  const isSettled = isSettledIn(shown);
  const steady = after.guests.filter(
    (guest) => guest.tableId && (isSettled(guest) || concerned.has(guest.id)),
  );
  const freesChairs = kind === 'addChairs' || kind === 'addTables' || kind === 'lift';
  return {
    request: withRemedy(shown.request, remedy),
    seats: seatsOf(after),
    steady: freesChairs ? steady : null,
  };
}

function outcomeOf(shown: Preview, choice: Choice): Outcome | null {
  const { request, after } = shown;
  switch (choice.kind) {
    case 'place':
      return placing(shown, choice);
    case 'swapParties':
      return swappingParties(shown, choice);
    case 'swapTables':
      return swappingTables(shown, choice);
    case 'wish':
      return { request: { ...request, doc: choice.edit(request.doc) }, seats: seatsOf(after), steady: [] };
    case 'remedy':
      return remedying(shown, choice.remedy);
  }
}

const reseatedIn = (earlier: EventDocument, later: EventDocument): Guest[] =>
  later.guests.filter(({ id, tableId }) => byId(earlier.guests).get(id)?.tableId !== tableId);

function* carryOut(shown: Preview, choice: Choice, { request, seats, steady }: Outcome): Work<Preview> {
  let settled = seats;
  if (steady) {
    const { choices } = holdingInPlace(request.constraints, steady);
    settled = (yield* solveInSlices(request.doc, { ...solverRequest(request), choices, near: seats })).seats;
  }
  const after = applySeats(request.doc, settled);
  const made = { choice, earlier: shown, moved: reseatedIn(shown.after, after) };
  return { before: shown.before, after, request, proposal: null, choices: [...shown.choices, made] };
}

/** The preview with a choice made; the same one where the choice cannot be made. */
export function* choose(shown: Preview, choice: Choice): Work<Preview> {
  const outcome = outcomeOf(shown, choice);
  return outcome ? yield* carryOut(shown, choice, outcome) : shown;
}

/** A remedy's own seats were for another plan, so the solver finds them again. */
function outcomeAgain(shown: Preview, choice: Choice): Outcome | null {
  if (choice.kind !== 'remedy') return outcomeOf(shown, choice);
  const request = withRemedy(shown.request, choice.remedy);
  const { doc, constraints } = request;
  const holds = [...(constraints.choices ?? [])].every(([guestId, tableId]) => {
    const table = tableId === null ? null : byId(doc.tables).get(tableId);
    const wasHeld = shown.request.constraints.choices?.get(guestId) === tableId;
    return wasHeld || (table !== undefined && canPlace(request, partyOf(doc, [guestId]), table));
  });
  const isSpent = request.doc === shown.request.doc && choice.remedy.edit !== undefined;
  return holds && !isSpent ? { request, seats: seatsOf(shown.after), steady: [] } : null;
}

/**
 * The very plan that was on screen before a choice. Any later choices are then made again, but for those that
 * leaned on it, such as a seat at a table that it added.
 */
export function* takeBack(shown: Preview, made: MadeChoice): Work<Preview> {
  const later = shown.choices.slice(shown.choices.indexOf(made) + 1);
  let preview = made.earlier;
  for (const [index, { choice }] of later.entries()) {
    const outcome = outcomeAgain(preview, choice);
    if (outcome)
      preview = yield* stretch(
        carryOut(preview, choice, outcome),
        index / later.length,
        (index + 1) / later.length,
      );
  }
  return preview;
}
