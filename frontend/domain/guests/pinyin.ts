/** For each pinyin initial, the first character that the collation files under it. */
const STARTS = [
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
  沈: '审',
};

const bySound = (text: string): string =>
  text[0] in SURNAME_SOUNDS ? SURNAME_SOUNDS[text[0]] + text.slice(1) : text;

let collator: Intl.Collator | undefined;

/** Hermes on Android ignores the `collation` option, so pinyin is asked for as the order of Chinese itself. */
export function pinyinOrder(a: string, b: string): number {
  collator ??= new Intl.Collator('zh-Hans', { numeric: true });
  return collator.compare(bySound(a), bySound(b));
}

const initials = new Map<string, string>();

/** The letter that a text in Chinese is filed under, or null for any other text. */
export function pinyinInitial(text: string): string | null {
  const code = text.charCodeAt(0);
  if (!(code >= 0x3400 && code <= 0x9fff)) return null;
  const first = text[0];
  if (!initials.has(first)) {
    const next = STARTS.findIndex(([, , start]) => pinyinOrder(start, first) > 0);
    initials.set(first, next === 0 ? 'A' : (STARTS[next - 1]?.[1] ?? 'Z'));
  }
  return initials.get(first) as string;
}
