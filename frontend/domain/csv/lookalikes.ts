// Guests whose names are close to a name in a file. They are found by keys, so the cost grows with the list alone.
import { foldText, isChinese } from '../guests/names';
import { partsOf } from '../guests/splitName';

/** Short forms that are not the start of the name, each after it. Model-written. */
const NICKNAMES = new Map(
  (
    'thomas tom tommy,robert bob bobby,william bill billy,richard dick rick,james jim jimmy jamie,john jack johnny,' +
    'michael mike,david dave,stephen steve,joseph joe,anthony tony,andrew andy drew,edward ted eddie,charles charlie,' +
    'henry harry,nicholas nick,elizabeth liz lizzie beth betty,katherine catherine kate katie kathy,susan sue susie,' +
    'margaret maggie peggy meg,rebecca becky,jennifer jenny,victoria vicky,deborah debbie,abigail abby,' +
    'francisco paco curro,jose pepe,ignacio nacho,dolores lola,enrique quique,manuel manolo,guadalupe lupe,jesus chus'
  )
    .split(',')
    .flatMap((names) => names.split(' ').map((name) => [name, names.split(' ')[0]] as const)),
);
const SHORTEST_WITH_TYPO = 6;
const MOST_LOOKALIKES = 4;

function wordsOf(name: string): string[] {
  const plain = name.replace(/(?<=.)(先生|女士|小姐|老师)$/, '');
  if (isChinese(plain)) return [plain[0], plain.slice(1)].filter(Boolean);
  return foldText(partsOf(name).names.join(' ')).replace(/['.]/g, '').split(/[ -]/);
}

interface Keys {
  /** The name without titles, suffixes, punctuation and nicknames, in any order. */
  whole: string[];
  /** What is left when a word, or the end of the first name, is dropped. */
  shorter: string[];
  /** What is left when a letter is. */
  misspelt: string[];
  /** The first name in its group, for one who has married. */
  atHome: string[];
}

function keysOf(name: string, group: string | null): Keys {
  const words = wordsOf(name);
  const [first, ...rest] = words;
  const keyOf = (some: readonly string[]): string =>
    some
      .map((word) => NICKNAMES.get(word) ?? word)
      .sort()
      .join(' ');
  const letters = words.join('');
  const starts = rest.length > 0 && !isChinese(first) ? [...first].map((_, end) => first.slice(0, end)) : [];
  return {
    whole: [keyOf(words)],
    shorter: [
      ...(rest.length > 0 ? [keyOf([first])] : []),
      ...words.map((_, dropped) => keyOf(words.filter((__, index) => index !== dropped))),
      ...starts.filter(({ length }) => length === 1 || length > 2).map((start) => keyOf([start, ...rest])),
    ].filter(Boolean),
    misspelt:
      letters.length < SHORTEST_WITH_TYPO || /\d/.test(letters)
        ? []
        : [letters, ...[...letters].map((_, at) => letters.slice(0, at) + letters.slice(at + 1))],
    atHome: group && rest.length > 0 && !isChinese(first) ? [`${first} ${foldText(group)}`] : [],
  };
}

/** Which of a name's keys are looked up among which of the others', the closest likeness first. */
const LIKENESSES: [keyof Keys, keyof Keys][] = [
  ['whole', 'whole'],
  ['misspelt', 'misspelt'],
  ['whole', 'shorter'],
  ['shorter', 'whole'],
  ['atHome', 'atHome'],
];

export interface Named<Item> {
  item: Item;
  name: string;
  group: string | null;
}

/** A search among these for the few whose names are closest to one: Tom, Thomas Baker and Tom Bakr for Tom Baker. */
export function lookalikesAmong<Item>(
  all: readonly Named<Item>[],
): (name: string, group: string | null) => Item[] {
  const index = new Map<string, Item[]>();
  for (const { item, name, group } of all) {
    for (const [kind, keys] of Object.entries<string[]>({ ...keysOf(name, group) })) {
      for (const key of keys) {
        const items = index.get(kind + key);
        if (!items) index.set(kind + key, [item]);
        else if (items.length < MOST_LOOKALIKES && !items.includes(item)) items.push(item);
      }
    }
  }
  return (name, group) => {
    const keys = keysOf(name, group);
    const found = LIKENESSES.flatMap(([own, other]) =>
      keys[own].flatMap((key) => index.get(other + key) ?? []),
    );
    return [...new Set(found)].slice(0, MOST_LOOKALIKES);
  };
}
