import type { Meal, Status } from '../event/schema';
import { foldText, remembered } from '../guests/names';

/** What is left of a word once case, accents, spaces, punctuation and "(e)" or "/a" endings are set aside. */
export const wordKey = remembered((text) =>
  foldText(text)
    .replace(/\((e|a|s)\)|(?<=..)\/a$/g, '')
    .replace(/[\s\-–—_.,:;!¡¿*'()/。\ufe0f]|(?<=.)\?/g, ''),
);

/** A lookup from word to meaning. Each meaning lists its words a language a line, between commas. */
export function dictionary<Meaning extends string>(words: Record<Meaning, string[]>): Map<string, Meaning> {
  return new Map(
    Object.entries<string[]>(words).flatMap(([meaning, lines]) =>
      lines.flatMap((line) => line.split(',')).map((word) => [wordKey(word), meaning as Meaning] as const),
    ),
  );
}

/** "Maybe" is an answer, "pending" is the lack of one, and "silent" says as little as a blank. */
export type Reply = Status | 'maybe';

const REPLY_WORDS = dictionary<Reply | 'silent'>({
  confirmed: [
    'confirmed, confirm, yes, y, attending, attend, will attend, accepted, accept, accepts, coming, going',
    'joyfully accepts, accepts with pleasure, registered, approved, checked in, true, 1, ok, ✓, ✔, ✅',
    'confirmé, confirmée, confirmés, oui, présent, présente, présents, accepté, acceptée, vient, participe, participera, viendra, inscrit, inscrite, vrai',
    'confirmado, confirmada, confirmados, sí, asiste, asistirá, asistiré, aceptado, aceptada, viene, inscrito, inscrita, verdadero',
    '已确认, 确认, 是, 参加, 出席, 确认出席, 确认参加, 已接受, 接受, 来, 能, 可以, 已报名, 已签到',
  ],
  maybe: [
    'maybe, tentative, undecided, not sure, unsure, not sure yet, don’t know, probably',
    'peut-être, incertain, incertaine, ne sait pas, je ne sais pas',
    'quizás, quizá, tal vez, no sabe, no lo sé, duda',
    '可能, 也许, 不确定',
  ],
  pending: ['pending', 'en attente', 'pendiente', '待定'],
  silent: [
    'no response, no reply, no answer, not responded, not replied, not yet, awaiting, awaiting response, awaiting reply',
    'waiting, waitlist, waitlisted, pending approval, invited, unconfirmed, not confirmed, unknown, tbc, tbd, ?',
    'attente, sans réponse, pas de réponse, pas encore, à confirmer, non confirmé, invité, invitée',
    'sin respuesta, sin responder, sin confirmar, por confirmar, en espera, invitado, invitada',
    '待确认, 未确认, 未回复, 待回复, 已邀请',
  ],
  absent: [
    'absent, no, n, regret, regrets, declined, decline, declines, not attending, will not attend, not coming, not going',
    "regretfully declines, declines with regret, can't attend, cannot attend, can't come, can't make it, can't go",
    'sadly not, unfortunately not, afraid not, apologies, unable to attend, cancelled, canceled, refunded, false, 0, ✗, ❌',
    'absente, absents, non, décliné, déclinée, refusé, refusée, excusé, excusée, ne vient pas, annulé, faux',
    'ausente, ausentes, no asiste, no asistirá, no asistiré, no viene, no puedo, rechazado, rechazada, cancelado, cancelada, falso',
    '缺席, 否, 不参加, 不出席, 不来, 不能, 请假, 无法出席, 无法参加, 已拒绝, 拒绝, 婉拒, 已取消',
  ],
});

/** The phrases of reply cards, refusals first. */
const REPLY_PHRASES: [Reply, RegExp][] = [
  [
    'absent',
    /^(\w+ly )?declines?\b|\b(can ?not|can't|won't|will not|unable to)( be able to)? (attend|come|make it|be there|join)|\bne (pourr|ser|viendr|particip)\w+ (\w+ )?pas|\bno (podr|asistir)\w+|^(不能|无法|没法|不)(来|参加|出席|到场)/,
  ],
  [
    'confirmed',
    /^(\w+ly )?accepts?\b|^(i|we)('ll| will) (attend|come|be there)|^count (me|us) in|^avec plaisir|^(je|nous) (ser|vien|ven)\w+|^a(ll|h)i estar\w+|^(会|能|准时)?(来|参加|出席|到场)$/,
  ],
  [
    'maybe',
    /\b((don't|do not) know|not sure|ne sa(is|it|vons) pas|pas (encore )?sure?|no (lo )?(se|sabemos)$|no estoy segur[oa])\b|不确定|不知道/,
  ],
];

/** What a reply means, also as a form words it: "Yes, I'll be there", "Sorry, can't make it". */
export const replyIn = remembered((cell): Reply | 'silent' | undefined => {
  const whole = REPLY_WORDS.get(wordKey(cell));
  if (whole) return whole;
  const clauses = cell.split(/[,，!()]| [-–]/).flatMap((clause) => {
    const text = foldText(clause);
    return (
      REPLY_WORDS.get(wordKey(clause)) ?? REPLY_PHRASES.find(([, phrase]) => phrase.test(text))?.[0] ?? []
    );
  });
  return new Set(clauses).size === 1 ? clauses[0] : undefined;
});

export const isReplyWord = (cell: string): boolean => REPLY_WORDS.has(wordKey(cell));

/** What a tick-box column says, or undefined for any other word. */
export const yesOrNo = remembered((cell): boolean | undefined => {
  const key = wordKey(cell);
  if (/^(yes|y|x|true|1|oui|vrai|si|verdadero|是|有|[✓✔✅√])$/.test(key)) return true;
  return /^(non?(thanks|thankyou|merci|gracias)?|n|false|0|faux|falso|否|[✗❌])$/.test(key)
    ? false
    : undefined;
});

const NOTHING_WORDS = dictionary({
  nothing: [
    ', n/a, null, none, nil, nothing, nope, no restrictions, no restriction, no preference, no allergies, no allergy, none known',
    'no known allergies, no dietary restrictions, no dietary requirements, not applicable, unassigned, unseated',
    'aucun, aucune, rien, néant, ras, aucune allergie, aucune restriction, pas d’allergie, pas d’allergies',
    'ninguno, ninguna, nada, sin restricciones, sin alergias, no tengo, sin asignar',
    '无, 没有, 无要求, 无忌口, 不忌口, 无过敏, 暂无, 未分配',
  ],
});

const POLITE_NOTHING = /^(none|nothing|aucune?|rien|ningun[oa]|nada)(thanks|thankyou|merci|gracias)$/;

/** True for a blank, a dash, "n/a" and "None". */
export const saysNothing = (cell: string): boolean => {
  const key = wordKey(cell);
  return NOTHING_WORDS.has(key) || POLITE_NOTHING.test(key);
};

const AGE_WORDS = dictionary({
  child: [
    'child, children, kid, kids, baby, infant, toddler, minor',
    'enfant, enfants, bébé',
    'niño, niña, niños, menor, infantil',
    '儿童, 小孩, 孩子, 婴儿, 幼儿, 小朋友',
  ],
  adult: [
    'adult, adults, teen, teenager, senior',
    'adulte, adultes, ado, adolescent',
    'adulto, adulta, adultos, adolescente',
    '成人, 大人, 成年人, 老人, 青少年',
  ],
});

/** The age class of "Child", "Child (3-12)" or "Adult ticket". */
export const ageClassIn = (cell: string): 'child' | 'adult' | undefined =>
  AGE_WORDS.get(wordKey(cell.replace(/[(（\d].*|ticket|billet|entrada|票/gi, '')));

/** The number in "3", "+2", "3.0" or "3 people". */
export function countIn(cell: string): number | undefined {
  const found =
    /^(?:\+|plus)? ?(\d+(?:[.,]\d+)?(?:e\+\d+)?) ?(?:人|位|people|persons?|guests?|pax|pers\.?|personnes?|personas?)?$/i.exec(
      cell.normalize('NFKC'),
    );
  const count = Number(found?.[1].replace(',', '.'));
  return Number.isInteger(count) ? count : undefined;
}

export const MEAL_WORDS = dictionary<Meal>({
  standard: [
    'standard, standard meal, regular, normal, adult, omnivore',
    'classique, adulte, menu adulte, menu standard',
    'estándar, menú estándar, adulto, menú adulto',
    '标准餐, 标准, 普通, 普通餐, 常规',
  ],
  vegetarian: [
    'vegetarian, vegetarian meal, veggie',
    'végétarien, végétarienne, végé, menu végétarien',
    'vegetariano, vegetariana, menú vegetariano',
    '素食, 素, 素餐, 蛋奶素',
  ],
  vegan: [
    'vegan, vegan meal, plant-based',
    'végane, végétalien, végétalienne, menu végan',
    'vegano, vegana, menú vegano',
    '纯素, 纯素食, 全素',
  ],
  glutenFree: [
    'gluten-free, gluten-free meal, no gluten, gf, coeliac, celiac',
    'sans gluten, cœliaque',
    'sin gluten, celíaco, celíaca, sin tacc',
    '无麸质, 无麸质餐, 不含麸质',
  ],
  halal: ['halal, halal meal, hallal', '清真, 清真餐'],
  kosher: ['kosher, kosher meal', 'casher, cacher, kasher', '犹太洁食, 洁食, 犹太餐'],
  kids: [
    'kids, kid, kids meal, kids menu, child, child meal, children, childrens meal, childrens menu',
    'enfant, enfants, menu enfant, repas enfant',
    'infantil, menú infantil, niño, niña, niños',
    '儿童餐, 儿童, 小孩',
  ],
});

export const statusOf = (reply: Reply): Status => (reply === 'maybe' ? 'pending' : reply);
