// What a cell about a guest's companions or children says.
import type { Language } from '@/constants/languages';

import { namesInText, type People } from '../guests/namesInText';
import type { NameChoices } from '../guests/party';
import { standInsOf } from '../guests/standIns';
import { countIn, dictionary, isReplyWord, replyIn, saysNothing, wordKey, yesOrNo } from './vocabulary';

export const NOBODY: People = { named: [], adults: 0, children: 0, isUnsure: false };
const LEADING_YES = /^(yes|oui|s[ií]|是)\s*[-–:,，(（]\s*([^)）]+)[)）]?$/i;

/** After a child's name: "Tom (5)", "Mia, 4", "Léo 18 mois". */
const AGE =
  /(\p{L}+)[\s,，:(（–-]*(?:(?:aged?|[âÂ]ge) )?\d{1,2} ?(?:y(?:ea)?rs?(?: old)?|y\/?o|mo(?:nths?)?|ans?|mois|años?|meses|岁)?[)）]?(?=\s*$|\s*[,，;、&+/\n]| (?:and|et|y) )/gu;

const ALONE = dictionary({
  alone: [
    'me, myself, just me, only me, just myself, by myself, on my own, alone, solo, nobody, no one, no one else',
    'moi, juste moi, moi seul, moi seule, seul, seule, personne',
    'yo, solo yo, yo solo, yo sola, sola, nadie',
    '就我, 就我一个, 只有我, 自己, 我自己, 本人',
  ],
});

/** Ages would be read as more people. In "Yes, 2", "Mia and 2" and "Kids (2)" the number is a count. */
export const withoutAges = (cell: string): string =>
  cell.replace(AGE, (whole, word: string) =>
    /^\p{Ll}/u.test(word) || yesOrNo(word) || standInsOf(word) ? whole : word,
  );

/** A companions cell holds names, a count, or yes and no. */
export function companionsIn(cell: string, language: Language, choices: NameChoices): People {
  const reply = replyIn(cell);
  const isYes =
    yesOrNo(cell) ??
    (isReplyWord(cell) ? reply !== 'absent' && !/^(no|not|sans|pas|sin) /i.test(cell) : undefined);
  const text = LEADING_YES.exec(cell)?.[2] ?? cell;
  const count = countIn(text) ?? (isYes === undefined ? undefined : Number(isYes));
  if (count !== undefined) return { ...NOBODY, adults: count };
  if (saysNothing(cell) || ALONE.has(wordKey(cell)) || reply === 'absent') return NOBODY;
  // "Yes, please" names nobody.
  if (text !== cell && !/^\P{Ll}/u.test(text)) return { ...NOBODY, adults: 1 };
  return namesInText(withoutAges(text), language, {
    plurality: choices.pluralities.get(cell),
    isAboutCompanions: true,
  });
}

/** Children go by their first names, so "Lena, Max" is never "Last, First". */
export function childrenIn(cell: string, language: Language, choices: NameChoices): People {
  const text =
    LEADING_YES.test(cell) || countIn(cell)
      ? cell
      : withoutAges(cell).replace(/^([^\s,]+), ?([^\s,]+)$/, '$1 & $2');
  return companionsIn(text, language, choices);
}
