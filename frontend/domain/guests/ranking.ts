import type { Language } from '@/constants/languages';

import { textOrder } from './names';

export type Ranks = ReadonlyMap<string, number>;

/** `sorted` with `additions` in their places, each found by bisection. */
function merged(sorted: string[], additions: string[], order: (a: string, b: string) => number): string[] {
  const result: string[] = [];
  let taken = 0;
  for (const text of additions.sort(order)) {
    let low = taken;
    let high = sorted.length;
    while (low < high) {
      const middle = (low + high) >> 1;
      if (order(sorted[middle], text) <= 0) low = middle + 1;
      else high = middle;
    }
    while (taken < low) result.push(sorted[taken++]);
    result.push(text);
  }
  return result.concat(sorted.slice(taken));
}

/**
 * Gives each text its place in a language's order. On a phone every comparison is a call into the
 * system, so the ranker remembers its last answer and compares only the texts that are new.
 */
export function createRanker(): (texts: readonly string[], language: Language) => Ranks {
  let last: { language?: Language; ranks: Ranks } = { ranks: new Map() };
  return (texts, language) => {
    const known: Ranks = last.language === language ? last.ranks : new Map();
    const wanted = new Set(texts);
    const additions = [...wanted].filter((text) => !known.has(text));
    if (additions.length === 0) return known;
    const kept = [...known.keys()].filter((text) => wanted.has(text));
    const ranks = new Map(merged(kept, additions, textOrder(language)).map((text, rank) => [text, rank]));
    last = { language, ranks };
    return ranks;
  };
}
