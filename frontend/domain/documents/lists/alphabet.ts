import type { Language } from '@/constants/languages';

import { groupBy } from '../../event/lookup';
import type { Guest } from '../../event/schema';
import { foldText, fullName, isChinese, textOrder } from '../../guests/names';

const OTHER = '#';
const HEADINGS = [...'ABCDEFGHIJKLMNÑOPQRSTUVWXYZ', OTHER];

/** For each pinyin initial, the first character that the collation files under it. */
const PINYIN_STARTS = [
  ...'A吖B八C嚓D咑E妸F发G旮H哈J丌K咔L垃M呣N拏O喔P妑Q七R呥S仨T他W屲X夕Y丫Z帀'.matchAll(/(.)(.)/g),
];

/** Family names that are not read as the character usually is, each with a character of the right sound. */
const SURNAME_SOUNDS: Record<string, string> = {
  曾: '增',
  单: '善',
  解: '谢',
  仇: '求',
  区: '欧',
  查: '渣',
  朴: '瓢',
  翟: '宅',
  乐: '岳',
  覃: '秦',
  缪: '妙',
};

const TITLE =
  /^(mr|mrs|ms|miss|mx|dr|dra|prof|rev|sir|dame|lord|lady|mme|mlle|m(?=\.)|sr|sra|srta|doña)\.?$/i;

/** "Martin, Ana", as an index files a name. Chinese names already start with the family name. */
export function filedName(guest: Guest): string {
  const { firstName, lastName } = guest;
  if (!lastName || isChinese(firstName + lastName)) return fullName(guest);
  // A pasted "Dr. Alan Grant" has "Dr." for a first name, and is looked for under Grant.
  const titled = TITLE.test(firstName) && /^([^,]+) ([^ ,]+)(,.*)?$/.exec(lastName);
  return titled ? `${titled[2]}, ${firstName} ${titled[1]}${titled[3] ?? ''}` : `${lastName}, ${firstName}`;
}

/** What a name sorts by: without an opening quote or bracket, and by sound in Chinese. */
function sortKey(guest: Guest): string {
  const name = filedName(guest).replace(/^[^\p{L}\p{N}]+/u, '');
  return name.replace(/^./, (first) => SURNAME_SOUNDS[first] ?? first);
}

function initial(key: string, language: Language): string {
  const first = key.normalize().charAt(0);
  if (language === 'es' && first.toUpperCase() === 'Ñ') return 'Ñ';
  if (language === 'zh-Hans' && isChinese(first)) {
    const order = textOrder(language);
    return PINYIN_STARTS.filter(([, , start]) => order(start, first) <= 0).pop()?.[1] ?? 'A';
  }
  const letter = foldText(first).charAt(0).toUpperCase();
  return /[A-Z]/.test(letter) ? letter : OTHER;
}

/** Guests under their initials, in the language's own order. Other scripts and digits come last. */
export function byInitial(
  guests: readonly Guest[],
  language: Language,
): { letter: string; guests: Guest[] }[] {
  const order = textOrder(language);
  const keyed = guests.map((guest) => ({ guest, key: sortKey(guest) }));
  const letters = groupBy(keyed, ({ key }) => initial(key, language));
  return HEADINGS.flatMap((letter) => {
    const filed = letters.get(letter)?.sort((a, b) => order(a.key, b.key));
    return filed ? [{ letter, guests: filed.map(({ guest }) => guest) }] : [];
  });
}

export const alphabetically = (guests: readonly Guest[], language: Language): Guest[] =>
  byInitial(guests, language).flatMap((section) => section.guests);
