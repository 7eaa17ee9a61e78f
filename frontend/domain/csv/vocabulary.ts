import type { Meal, Status } from '../event/schema';
import { foldText } from '../guests/names';

/** What is left of a word once case, accents, spaces, punctuation and "(e)" or "/a" endings are set aside. */
export const wordKey = (text: string): string =>
  foldText(text)
    .replace(/\((e|a|s)\)|\/a$/g, '')
    .replace(/[\s\-–—_.,:;!¡*'()/。\ufe0f]/g, '');

/** A lookup from word to meaning. Each meaning lists its words a language a line, between commas. */
export function dictionary<Meaning extends string>(words: Record<Meaning, string[]>): Map<string, Meaning> {
  return new Map(
    Object.entries<string[]>(words).flatMap(([meaning, lines]) =>
      lines.flatMap((line) => line.split(',')).map((word) => [wordKey(word), meaning as Meaning] as const),
    ),
  );
}

export const STATUS_WORDS = dictionary<Status>({
  confirmed: [
    'confirmed, confirm, yes, y, attending, attend, will attend, accepted, accept, accepts, coming, going',
    'joyfully accepts, accepts with pleasure, true, 1, ok, ✓, ✔, ✅',
    'confirmé, confirmée, confirmés, oui, présent, présente, présents, accepté, acceptée, vient, participe, vrai',
    'confirmado, confirmada, confirmados, sí, asiste, asistirá, asistiré, aceptado, aceptada, viene, verdadero',
    '已确认, 确认, 是, 参加, 出席, 确认出席, 确认参加, 已接受, 接受, 来',
  ],
  pending: [
    'pending, maybe, no response, no reply, no answer, not responded, not replied, awaiting, awaiting response',
    'awaiting reply, waiting, invited, unconfirmed, not confirmed, tentative, undecided, unknown, not sure, tbc, tbd, ?',
    'en attente, attente, peut-être, sans réponse, pas de réponse, à confirmer, non confirmé, invité, invitée, incertain',
    'pendiente, quizás, quizá, tal vez, sin respuesta, sin confirmar, por confirmar, en espera, invitado, invitada',
    '待定, 待确认, 未确认, 未回复, 待回复, 可能, 也许, 不确定, 已邀请',
  ],
  absent: [
    'absent, no, n, regret, regrets, declined, decline, declines, not attending, will not attend, not coming, not going',
    "regretfully declines, declines with regret, can't attend, cannot attend, can't come, cancelled, canceled, false, 0, ✗, ❌",
    'absente, absents, non, décliné, déclinée, refusé, refusée, excusé, excusée, ne vient pas, annulé, faux',
    'ausente, ausentes, no asiste, no asistirá, no asistiré, no viene, rechazado, rechazada, cancelado, cancelada, falso',
    '缺席, 否, 不参加, 不出席, 不来, 无法出席, 无法参加, 已拒绝, 拒绝, 婉拒, 已取消',
  ],
});

export const MEAL_WORDS = dictionary<Meal>({
  standard: [
    'standard, standard meal, regular, normal, adult, none, no restrictions, no preference, omnivore',
    'classique, adulte, menu adulte, menu standard, aucun, aucune',
    'estándar, menú estándar, adulto, menú adulto, ninguno, ninguna, sin restricciones',
    '标准餐, 标准, 普通, 普通餐, 常规, 无, 无要求, 无忌口',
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
