// The guests that one line or row becomes.
import { LIMITS } from '@/constants/limits';
import type { Translate } from '@/locales';

import { unnamedCompanion } from './companions';
import { foldText, fullName } from './names';
import { headCountOf, type People, type Plurality } from './namesInText';
import type { Name } from './splitName';

/** What the planner has said about how names were read. It goes by their text, so it outlasts other changes. */
export interface NameChoices {
  pluralities: ReadonlyMap<string, Plurality>;
  /** By full name. */
  splits: ReadonlyMap<string, Name>;
}

export const NO_NAME_CHOICES: NameChoices = { pluralities: new Map(), splits: new Map() };

/** One row's party must fit at a table. */
export const LARGEST_PARTY = LIMITS.seatsAtTable;

/** The named as the planner has split them, then the unnamed adults, then the unnamed children. */
export function membersOf(people: People, { splits }: NameChoices, t: Translate): Name[] {
  const { named } = people;
  const unnamed = Array.from({ length: headCountOf(people) - named.length }, (_, index) =>
    unnamedCompanion(named[0], index + 1, t),
  );
  return [...named.map((name) => (splits.size > 0 && splits.get(fullName(name))) || name), ...unnamed];
}

/** Gives each party a group name of its own, so that two couples of one name are not joined. */
export function groupNamer(taken: Iterable<string>): (name: string) => string {
  const used = new Set([...taken].map(foldText));
  const counts = new Map<string, number>();
  return (wanted) => {
    const stem = wanted.slice(0, LIMITS.nameLength - 8).trim();
    let [name, count] = [stem, counts.get(stem) ?? 1];
    while (used.has(foldText(name))) name = `${stem} (${++count})`;
    counts.set(stem, count);
    used.add(foldText(name));
    return name;
  };
}
