import { foldText } from '../guests/names';
import { dictionary, MEAL_WORDS, STATUS_WORDS, wordKey } from './vocabulary';

export const TARGETS = [
  'firstName',
  'lastName',
  'fullName',
  'group',
  'status',
  'meal',
  'notes',
  'ignore',
] as const;
export type Target = (typeof TARGETS)[number];

/** `name` is a first, last or full name, as the columns beside it decide: "Nom;Prénom", "Nombre;Apellidos". */
export type Heading = Target | 'name';

const HEADINGS = dictionary<Heading>({
  firstName: [
    'first name, first names, first, given name, forename, fname',
    'prénom, prénoms',
    'nombre de pila, primer nombre',
    '名',
  ],
  lastName: [
    'last name, last, surname, family name, lname',
    'nom de famille',
    'apellido, apellidos, primer apellido',
    '姓, 姓氏',
  ],
  fullName: [
    'full name, guest name, guest names, first and last name, name and surname, guest, guests, invitee, attendee, attendee name',
    "nom complet, nom et prénom, prénom et nom, nom prénom, prénom nom, nom de l'invité, invité, invités",
    'nombre completo, nombre y apellidos, nombre y apellido, apellidos y nombre, nombre del invitado, invitado, invitados',
    '姓名, 全名, 宾客, 宾客姓名, 来宾, 来宾姓名, 嘉宾, 嘉宾姓名, 客人',
  ],
  name: ['name, names', 'nom, noms', 'nombre, nombres', '名字'],
  group: [
    'group, groups, group name, guest group, family, party, party name, household, household name',
    'groupe, nom du groupe, famille, foyer',
    'grupo, nombre del grupo, familia',
    '分组, 组, 组别, 群组, 家庭',
  ],
  status: [
    'status, rsvp, rsvp status, response, reply, attending, attendance, confirmed, coming',
    'statut, réponse, présence, présent, confirmé, confirmation, état',
    'estado, respuesta, asistencia, asiste, confirmado, confirmación',
    '状态, 回复, 出席, 是否出席, 是否参加',
  ],
  meal: [
    'meal, meals, meal type, meal choice, menu, diet, food, entree',
    'repas, type de repas, régime, régime alimentaire, plat',
    'comida, tipo de comida, dieta, plato',
    '餐食, 餐饮, 饮食, 餐别, 餐型, 菜单, 用餐',
  ],
  notes: [
    'notes, note, comments, comment, remarks',
    'remarque, remarques, commentaire, commentaires',
    'notas, nota, comentarios, observaciones',
    '备注, 说明',
  ],
  ignore: [
    'email, email address, phone, phone number, mobile, address, table, id',
    'courriel, téléphone, adresse',
    'correo, correo electrónico, teléfono, dirección, mesa',
    '邮箱, 电话, 手机, 地址, 桌号, 序号',
  ],
});

/** Longer headings, such as "Wedding Day - RSVP", by a telling word. The first that fits wins. */
const HINTS: [Heading, RegExp][] = [
  [
    'ignore',
    /plus.?(one|1)|\+ ?1|partner|spouse|conjoint|accompagnant|acompanante|\b(date|fecha|size|count|number|id)\b|日期|人数/,
  ],
  ['notes', /\b(notes?|notas?|comment\w*|remarques?|allerg\w*|alergias?)\b|备注|过敏/],
  ['firstName', /\b(first.?name|given.?name|prenom)\b/],
  ['lastName', /\b(last.?name|surname|apellidos?)\b/],
  ['meal', /\b(meal|menu|diet|dietary|repas|regime|comida|dieta)\b|餐|饮食/],
  ['status', /\b(rsvp|attend(ing|ance)?|reponse|presence|asistencia)\b|出席|回复/],
  ['group', /\b(group|groupe|grupo|household)\b|分组/],
  ['name', /(^guest|\b(your|votre|tu|su)) (full )?(name|nom|nombre)\b|^(full )?(name|nom|nombre) ?\(|姓名/],
];

export const exactHeading = (cell: string): Heading | undefined => HEADINGS.get(wordKey(cell));

export function hintedHeading(cell: string): Heading | undefined {
  const text = foldText(cell).replace(/_/g, ' ');
  return HINTS.find(([, pattern]) => pattern.test(text))?.[0];
}

export const isNameHeading = (heading: Heading | undefined): boolean =>
  heading === 'name' || heading === 'firstName' || heading === 'lastName' || heading === 'fullName';

/** Headings that are also what people write for a guest's group, or for a companion with no name yet. */
const ALSO_VALUES = new Set(['family', 'famille', 'familia', '家庭', 'guest', '宾客', '客人']);

/** The heading, unless the cell could as well stand in a guest's row ("Confirmed", "Family"). */
export function certainHeading(cell: string): Heading | undefined {
  const key = wordKey(cell);
  if (ALSO_VALUES.has(key) || STATUS_WORDS.has(key) || MEAL_WORDS.has(key)) return undefined;
  const hinted = hintedHeading(cell);
  return HEADINGS.get(key) ?? (isNameHeading(hinted) ? hinted : undefined);
}

/** True for a title such as "Our guest list", which no guest is called. */
export const isListTitle = (cell: string): boolean =>
  /\b(guest ?list|\w+ guests|liste? (of|des?) \w+|lista de \w+|invites du|invitados de)\b|名单/.test(
    foldText(cell),
  );
