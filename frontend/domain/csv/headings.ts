import { foldText } from '../guests/names';
import { dictionary, isReplyWord, MEAL_WORDS, wordKey } from './vocabulary';

export const TARGETS = [
  'ignore',
  'fullName',
  'firstName',
  'lastName',
  'group',
  'circles',
  'status',
  'meal',
  'dish',
  'allergies',
  'notes',
  'age',
  'table',
  'chair',
  'headCount',
  'adults',
  'children',
  'childLastName',
  'companions',
  'companionFirstName',
  'companionLastName',
  'companionStatus',
  'companionDish',
  'companionAllergies',
] as const;
export type Target = (typeof TARGETS)[number];

/**
 * What a heading says before the other columns and the values are looked at. `name` is a first, last
 * or full name ("Nom;Prénom", "Nombre;Apellidos"), `guest` a name, a count or a companion, and a
 * `household` is the group even beside a column called Group.
 */
export type Heading = Target | 'name' | 'guest' | 'household';

const HEADINGS = dictionary<Exclude<Heading, `companion${Capitalize<string>}` | 'childLastName'>>({
  firstName: [
    'first name, first names, first, given name, forename, fname',
    'prénom, prénoms',
    'nombre de pila, primer nombre',
    '名',
  ],
  lastName: [
    'last name, last, surname, family name, lname',
    'nom de famille',
    'apellido, apellidos, apellido 1, apellido 2, 1er apellido, 2º apellido, primer apellido, segundo apellido, apellido paterno, apellido materno',
    '姓, 姓氏',
  ],
  fullName: [
    'full name, first and last name, name and surname, attendee name',
    "nom complet, nom et prénom, prénom et nom, nom prénom, prénom nom, nom de l'invité",
    'nombre completo, nombre y apellidos, nombre y apellido, apellidos y nombre, nombre del invitado',
    '姓名, 全名, 宾客姓名, 来宾姓名, 嘉宾姓名',
  ],
  name: ['name, names', 'nom, noms', 'nombre, nombres', '名字'],
  guest: [
    'guest, guests, guest name, guest names, invitee, invitees, attendee, attendees, who, person, people, members',
    'invité, invités, participant, participants, convive, convives, personne, personnes, qui',
    'invitado, invitados, asistente, asistentes, participante, persona, personas, comensales, quién',
    '宾客, 来宾, 嘉宾, 客人',
  ],
  household: [
    'family, party, party name, party id, household, household name, household id, couple',
    'famille, foyer',
    'familia, hogar, unidad familiar',
    '家庭, 户',
  ],
  group: [
    'group, groups, group name, group id, guest group',
    'groupe, nom du groupe',
    'grupo, nombre del grupo',
    '分组, 组, 组别, 群组',
  ],
  circles: [
    'circle, circles, side, category, department, dept, team, company, tags, relationship, vip',
    'area, division, unit, business unit, section, connection',
    'cercle, cercles, côté, catégorie, service, département, équipe, société, entreprise, lien, direction, pôle',
    'círculo, círculos, lado, parte, categoría, departamento, equipo, empresa, relación, vínculo, unidad, sección',
    '圈子, 类别, 分类, 部门, 公司, 单位, 关系, 标签, 团队, 科室, 事业部',
  ],
  status: [
    'status, rsvp, rsvp status, response, reply, attending, attendance, confirmed, coming',
    'statut, réponse, présence, présent, confirmé, confirmation, état',
    'estado, respuesta, asistencia, asiste, confirmado, confirmación',
    '状态, 回复, 出席, 是否出席, 是否参加',
  ],
  meal: [
    'meal, meals, meal type, menu, food',
    'repas, type de repas',
    'comida, tipo de comida, tipo de menú',
    '餐食, 餐饮, 餐别, 餐型, 菜单, 用餐',
  ],
  dish: ['dish, meal choice, entree, main, plate', 'plat', 'plato', '菜品, 主菜'],
  allergies: [
    'allergies, allergy, diet, dietary restrictions',
    'régime, régime alimentaire',
    'alergias, dieta',
    '过敏, 忌口, 饮食',
  ],
  notes: [
    'notes, note, comments, comment, remarks',
    'remarque, remarques, commentaire, commentaires',
    'notas, nota, comentarios, observaciones',
    '备注, 说明',
  ],
  age: ['age, age group, child, kid, is child', 'enfant', 'edad, niño', '年龄, 是否儿童'],
  table: ['table, table number, table no, table name, table id', 'mesa', '桌, 桌号, 桌次, 桌位, 席位'],
  chair: ['chair, seat, seat number, seat no', 'chaise, place, siège', 'silla, asiento', '座位, 座位号'],
  headCount: [
    'party size, head count, count, total, qty, quantity, pax, seats, tickets, size, invited',
    'nb, nbre, places, couverts, effectif, quantité',
    'cantidad, plazas, pases, cupos, boletos, lugares',
    '人数, 总人数',
  ],
  adults: ['adults', 'adultes', 'adultos', '成人, 大人'],
  children: ['children, kids', 'enfants', 'niños, hijos', '儿童, 小孩, 孩子'],
  companions: [
    'plus one, +1, plus 1, partner, spouse',
    'accompagnants, conjoint',
    'acompañantes, pareja',
    '随行人数, 家属',
  ],
  ignore: [
    'email, email address, phone, phone number, mobile, address, id',
    'courriel, téléphone, adresse',
    'correo, correo electrónico, teléfono, dirección',
    '邮箱, 电话, 手机, 地址, 序号',
  ],
});

/** Whole words in Latin letters, and any run of Chinese. */
const words = (latin: string, chinese = '(?!)'): RegExp => new RegExp(`\\b(?:${latin})\\b|${chinese}`);

/** Columns about something other than the dinner, which often hold names, yes and no, or numbers. */
const ELSEWHERE = words(
  'e-?mail|mail|phone|tel|telephone|telefono|mobile|address|adresse|direccion|correo|date|fecha|time|timestamp|id|' +
    'emergency|buyer|order|payment|paid|paye|pagado|price|amount|sent|envoyee?|enviad[oa]|thanks?|gift|cadeau|regalo|' +
    'hotel|room|accommodation|hebergement|alojamiento|shuttle|bus|autobus|navette|transport\\w*|parking|song|shoe|shirt|' +
    'newsletter|consent|responded|replied|repondu|respondi\\w+|middle|nickname|user ?name|event name|title|prefix|suffix|civilite|titre|titulo|gender|sexe|sexo',
  '日期|时间|电话|手机|邮箱|地址|礼金|住宿|接送|发送|已发|请柬|编号',
);
const COMPANION = words(
  'plus.?(?:ones?|1)|partners?|spouse|significant other|companions?|bring\\w*|accompan\\w+|' +
    '(?:additional|extra|other|second) (?:guests?|people|attendees?)|your guests?|(?:guest|name|invite|invitado) ?[2-9]|' +
    'with you|avec vous|contigo|con usted|conjointe?|accompagn\\w+|partenaire|acompan\\w+|pareja|conyuge|supplementaires?|adicionales',
  '\\+ ?1|伴侣|配偶|随行|同行|家属|携伴|同伴|陪同|携带',
);
const WITH_THE_GUEST = words(
  '(?<!not )includ\\w+|incl|total|compris|inclus\\w*|incluid\\w+|incluy\\w+',
  '(?<!不)含本人|总人数',
);
const LAST_NAME = words('last.?name|surname|family name|apellidos?|nom de famille');
const WITHOUT_THE_GUEST = words('not including|excluding|besides', '不含本人');

/** Longer headings, such as "Wedding Day - RSVP", by a telling word. The first that fits wins. */
const HINTS: [Heading, RegExp][] = [
  [
    'allergies',
    words(
      'allerg\\w+|alerg\\w+|intoleran\\w+|diet|dietary|dieta|dietetic\\w+|regimes?|restric\\w+|special meals?|(?:menu|repas) e?special',
      '过敏|忌口|饮食',
    ),
  ],
  ['ignore', ELSEWHERE],
  [
    'notes',
    words(
      'notes?|notas?|comment\\w+|comment|comentarios?|remarques?|observa\\w+|special (?:needs|requests?)|accessibility',
      '备注',
    ),
  ],
  [
    'dish',
    words(
      'dish|entree|mains?(?! (?:guest|contact))|starter|dessert|plats?|platos?|postre|(?:meal|menu|food|dinner) (?:choice|selection|option|preference)s?|choix d[eu] (?:menu|repas)|(?:menu|repas) (?:choisi|elegido)|(?:eleccion|opcion) del? (?:menu|comida)|' +
        '(?:choose|pick|select|choice of|choisis\\w*|elige|elija|escoge) (?:\\w+ )?(?:meal|menu|repas|comida)',
      '菜品|主菜|选餐|餐食选择|菜单选择',
    ),
  ],
  ['meal', words('meals?|menus?|repas|comida', '餐食|餐饮|用餐类型|餐别')],
  ['age', words('age|edad|adult\\w* ?(?:/|or|ou|o) ?\\w+|is (?:a )?(?:child|kid)', '年龄|是否儿童|是否小孩')],
  ['children', words('child|children|kids?|enfants?|ninos?|hijos?', '儿童|小孩|孩子')],
  ['adults', words('adults|adultes|adultos', '成人|大人')],
  ['table', words('table|mesa', '桌')],
  [
    'headCount',
    words(
      'how many|combien|cuant[oa]s|size|count|total|(?:number|no\\.?|num\\.?) (?:of|in|attending|invited|coming)|(?:nombre|nb|nbre|numero|cantidad|no|n°|num)\\.? (?:de |d.)?(?:personnes|invites|convives|participants|places|couverts|personas|invitados|asistentes|pases)',
      '人数|几位|^# ?(?:of|in|attending|invited|guests)',
    ),
  ],
  ['firstName', words('first.?name|given.?name|prenom')],
  ['lastName', LAST_NAME],
  [
    'status',
    words(
      'rsvp|attend(?:ing|ance)?|status|response|reply|answer|coming|statut|reponse|presence|presente?|participation|joining|estado|respuesta|asist(?:encia|e|iras?)|confirm\\w+',
      '出席|回复|参加|状态',
    ),
  ],
  [
    'circles',
    words(
      '(?:wedding|bridal) party|invited by|invite par|invitado por|how (?:do |did )?(?:we|you|i) (?:know|meet|met)',
    ),
  ],
  ['household', words('household|party|foyer|hogar', '家庭')],
  [
    'circles',
    words(
      'side|circles?|category|department|dept|division|team|company|organi[sz]ation|tags?|relation\\w*|cote|cercles?|categorie|departement|lado|de parte|circulos?|categoria|departamento|depto|dpto|area de trabajo|relacion',
      '男方|女方|哪方|圈|部门|类别|关系',
    ),
  ],
  ['group', words('group|groupe|grupo', '分组')],
  [
    'name',
    /(^(guest|attendee|participant|invitee|employee|staff|member|student|delegate|(main|primary) guest)|\b(your|votre|tu|su))('?s| ?1)? (full )?(name|nom|nombre)\b|^(full )?(names?|noms?|nombres?) ?(\(|1$|of |d[eu]s? |del |d')|^(guest ?1|employee|staff member|empleado|trabajador|collaborateur|salarie|员工)$|姓名/,
  ],
];

export const OF_A_COMPANION: Partial<Record<Heading, Heading>> = {
  firstName: 'companionFirstName',
  lastName: 'companionLastName',
  status: 'companionStatus',
  meal: 'companionDish',
  dish: 'companionDish',
  allergies: 'companionAllergies',
  notes: 'notes',
  children: 'children',
  age: 'ignore',
  table: 'ignore',
  ignore: 'ignore',
};

export const exactHeading = (cell: string): Heading | undefined => HEADINGS.get(wordKey(cell));

function hintedHeading(cell: string): Heading | undefined {
  const text = foldText(cell.slice(0, 300).replace(/([a-z])([A-Z])/g, '$1 $2')).replace(/_/g, ' ');
  const hinted = HINTS.find(([, pattern]) => pattern.test(text))?.[0];
  if (hinted === 'children' && LAST_NAME.test(text)) return 'childLastName';
  if (hinted === 'headCount' && WITH_THE_GUEST.test(text)) return hinted;
  if (!COMPANION.test(text) && !WITHOUT_THE_GUEST.test(text)) return hinted;
  // "Nom du conjoint" is a last name only beside "Prénom du conjoint", which the mapping sees to.
  return (hinted && OF_A_COMPANION[hinted]) ?? 'companions';
}

export const headingOf = (cell: string): Heading | undefined => exactHeading(cell) ?? hintedHeading(cell);

export const isNameHeading = (heading: Heading | undefined): boolean =>
  heading === 'name' ||
  heading === 'guest' ||
  heading === 'firstName' ||
  heading === 'lastName' ||
  heading === 'fullName';

/** Headings that are also what people write for a guest's group, or for a companion with no name yet. */
const ALSO_VALUES = dictionary({
  value: [
    'family, famille, familia, 家庭, guest, 宾客, 客人, plus one, +1, partner, spouse, couple, vip, team, place',
  ],
});

/** The heading, unless the cell could as well stand in a guest's row ("Confirmed", "Family"). */
export function certainHeading(cell: string): Heading | undefined {
  const key = wordKey(cell);
  if (ALSO_VALUES.has(key) || isReplyWord(cell) || MEAL_WORDS.has(key)) return undefined;
  const hinted = HEADINGS.has(key) ? undefined : hintedHeading(cell);
  return HEADINGS.get(key) ?? (isNameHeading(hinted) ? hinted : undefined);
}

/** True for a title such as "Our guest list", which no guest is called. */
export const isListTitle = (cell: string): boolean =>
  /\b(guest ?list|\w+ guests|liste? (of|des?) \w+|lista de \w+|invites du|invitados de)\b|名单/.test(
    foldText(cell),
  );
