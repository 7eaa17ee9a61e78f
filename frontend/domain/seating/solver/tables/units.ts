import { groupBy } from '../../../event/lookup';
import { NONE } from '../../rules/facts';
import { partiesOf } from '../../rules/people';
import type { Situation } from '../situation';

/** With so few guests to move, each moves alone, and every plan is within reach. */
const FEW_GUESTS = 12;
/** The parts of a larger split group stay as they are. */
const LARGEST_TO_RECUT = 40;

/** Guests who move as one: a party that sits whole, or else each member alone, with any whom a wish has joined to them. */
export interface Units {
  members: number[][];
  unitOf: number[];
  isHeld: boolean[];
}

export function formUnits(
  { facts, heldAt, terms }: Situation,
  tableOf: readonly number[],
  joinsWishes: boolean,
): Units {
  const { sets, setOf } = partiesOf(facts);
  const isFew = heldAt.filter((table) => table === NONE).length <= FEW_GUESTS;
  let members: number[][] = [];
  for (const party of sets) {
    const isAlike = (guest: number): boolean =>
      tableOf[guest] === tableOf[party[0]] && heldAt[guest] === heldAt[party[0]];
    if (!isFew && party.every(isAlike)) members.push(party);
    else if (party.length <= LARGEST_TO_RECUT) for (const guest of party) members.push([guest]);
    else members.push(...groupBy(party, (guest) => `${tableOf[guest]} ${heldAt[guest]}`).values());
  }
  for (let guest = 0; guest < setOf.length; guest++) if (setOf[guest] === NONE) members.push([guest]);
  const unitOf = setOf.slice();
  const number = (guests: number[], unit: number): void => {
    for (let index = 0; index < guests.length; index++) unitOf[guests[index]] = unit;
  };
  members.forEach(number);

  const isFree = (guest: number): boolean => heldAt[guest] === NONE && tableOf[guest] !== facts.nowhere;
  for (const term of joinsWishes && !isFew ? terms : []) {
    if (term.shape !== 'custom' || term.level !== 'unmet' || !term.gathers) continue;
    const [a, b] = term.guests;
    if (unitOf[a] === unitOf[b] || tableOf[a] !== tableOf[b] || !isFree(a) || !isFree(b)) continue;
    const [kept, joining] = [unitOf[a], unitOf[b]];
    members[kept] = [...members[kept], ...members[joining]];
    members[joining] = [];
    number(members[kept], kept);
  }
  members = members.filter((guests) => guests.length > 0);
  members.forEach(number);
  return { members, unitOf, isHeld: members.map(([guest]) => heldAt[guest] !== NONE) };
}
