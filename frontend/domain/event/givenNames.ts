import { CATALOGUES, type Translate } from '@/locales';

import { numberedName, tableNumber } from '../floorPlan/tableNames';
import { cachedBy } from './lookup';
import type { EventDocument } from './schema';

type GivenName = keyof typeof CATALOGUES.en.circles.given;

interface Named {
  name: string;
  nameTyped: boolean;
}

const KEYS = new Map(
  Object.values(CATALOGUES).flatMap(({ circles }) =>
    Object.entries(circles.given).map(([key, name]) => [name as string, key as GivenName]),
  ),
);

function translated({ name, nameTyped }: Named, t: Translate): string {
  if (nameTyped) return name;
  const stem = name.replace(/ \d+$/, '');
  const [key, number] = [KEYS.get(stem), tableNumber(name)];
  if (key) return t(`circles.given.${key}`) + name.slice(stem.length);
  return number === null ? name : numberedName(number, t);
}

/** No item takes a name that another has, so "Mesa 4" beside "Table 4" stays as it is. */
function renamed<Item extends Named>(items: Item[], t: Translate): Item[] {
  const taken = new Set(items.map(({ name }) => name));
  const next = items.map((item) => {
    const name = translated(item, t);
    if (taken.has(name)) return item;
    taken.add(name);
    return { ...item, name };
  });
  return next.every((item, index) => item === items[index]) ? items : next;
}

const renamedIn = cachedBy((t: Translate) => cachedBy((items: Named[]) => renamed(items, t))) as (
  t: Translate,
) => <Item extends Named>(items: Item[]) => Item[];

/** The event with the names that the app gave in the language of `t`; the same event when they already are. */
export function withGivenNames(doc: EventDocument, t: Translate): EventDocument {
  const [tables, circles] = [renamedIn(t)(doc.tables), renamedIn(t)(doc.circles)];
  return tables === doc.tables && circles === doc.circles ? doc : { ...doc, tables, circles };
}
