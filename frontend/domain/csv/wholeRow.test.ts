// Sheets of each kind, in each language, read with no mapping by hand.
import { imported, read } from './testing/importText';

describe('several people a row', () => {
  test.each([
    ['First,Last,Spouse First Name,Spouse Last Name,RSVP', 'yes'],
    ['Prénom,Nom,Prénom du conjoint,Nom du conjoint,Réponse', 'oui'],
    ['Nombre,Apellidos,Nombre de la pareja,Apellidos de la pareja,Asistencia', 'sí'],
    ['firstName,lastName,guestFirstName,guestLastName,attending', 'TRUE'],
  ])('partner columns: %s', (header, yes) => {
    expect(imported(header, `Ola,Berg,Una,Falk,${yes}`, 'Per,Dahl,,,')).toEqual([
      'Ola Berg | in Ola Berg & Una Falk | confirmed',
      'Una Falk | in Ola Berg & Una Falk | confirmed',
      'Per Dahl',
    ]);
  });

  const PAIR = ['Ola Berg | in Ola Berg +1', 'Guest of Ola Berg | in Ola Berg +1', 'Per Dahl'];

  test.each([
    ['Name,+1', 'Y', 'N'],
    ['Name,Bringing a guest?', 'Yes', 'No'],
    ['Name,Guest', 'yes', 'no'],
    ['Name,Plus one name', 'TBD', 'n/a'],
    ['Name,Additional guests', '1', '0'],
    ['Name,Companions', '1E+00', '0'],
    ['Name,Number of guests (not including you)', '1', '0'],
    ['Nom,Accompagné(e)', 'Oui', 'Non'],
    ["Nom,Nombre d'accompagnants", '1', ''],
    ['Nombre,Nº de acompañantes', '1', '0'],
    ['Nombre,¿Viene con pareja?', 'Sí', 'No'],
    ['姓名,随行人数', '1', '0'],
    ['姓名,是否携伴', '是', '否'],
    ['Name,Guests', '2', '1'],
    ['Name,# of guests', '2', '1'],
    ['Name,Party Size', '2.0', ''],
    ['Name,"How many, including your partner?"', '2', '1'],
    ['Nom,Nombre de personnes', '2', '1'],
    ['Nom,Nombre', '2', '1'],
    ['Nombre,Nº invitados', '2', '1'],
    ['Invitado,Personas', '2', '1'],
    ['姓名,人数', '2人', '1人'],
  ])('one companion: %s', (header, two, one) => {
    expect(imported(header, `Ola Berg,${two}`, `Per Dahl,${one}`)).toEqual(PAIR);
  });

  test.each(['Attending', 'Number coming', 'Nombre de personnes présentes', '出席人数'])(
    'a count under %s is the reply too',
    (heading) => {
      expect(imported(`Name,${heading}`, 'Ola,2', 'Per,0', 'Una,')).toEqual([
        'Ola | in Ola +1 | confirmed',
        'Guest of Ola | in Ola +1 | confirmed',
        'Per | absent',
        'Una',
      ]);
    },
  );

  test("a wedding site's sheet, with titles, a child and several events", () => {
    expect(
      imported(
        'Title,First Name,Last Name,Partner Title,Partner First Name,Child 1 First Name,Child 1 Last Name,Rehearsal Dinner,Wedding',
        'Mr.,Ola,Berg,Mrs.,Guest,Pia,Falk,Declined,Attending',
      ).map((line) => line.replace(' | in Ola Berg +2', '')),
    ).toEqual([
      'Ola Berg | confirmed',
      'Pia Falk | confirmed | with Children',
      'Guest of Ola Berg | confirmed',
    ]);
  });

  test("a company's sheet, where a guest is an employee's companion", () => {
    const header =
      'Employee Name,Manager Name,Attending,Guest Attending,Guest Name,Meal Choice,Guest Meal Choice,Vegan';
    expect(imported(header, 'Ola,Eli,Y,N,Una,Beef,Fish,N', 'Per,Eli,Y,N,NULL,,,Y')).toEqual([
      'Ola | in Ola & Una | confirmed | eats Beef',
      'Una | in Ola & Una | absent | eats Fish',
      'Per | confirmed | vegan',
    ]);
  });

  test('a yes, a name and a head count that agree are one person', () => {
    expect(imported('Name,Plus one,Plus one name,Party size', 'Ola Berg,Yes,Una Falk,2')).toHaveLength(2);
  });

  test('adults and children are counted apart', () => {
    expect(imported('Name,Adults,Children', 'Ola Berg,2,1', 'Per Dahl,1,0')).toEqual([
      'Ola Berg | in Ola Berg +2',
      'Guest of Ola Berg | in Ola Berg +2',
      'Guest 2 of Ola Berg | in Ola Berg +2 | with Children',
      'Per Dahl',
    ]);
  });

  test('a family label is the group of the names beside it', () => {
    expect(imported('Name,Guests', 'The Bergs,"Ola Berg\nUna Berg"')).toEqual([
      'Ola Berg | in The Bergs',
      'Una Berg | in The Bergs',
    ]);
  });

  test('those who have a row of their own are not added again', () => {
    expect(imported('Name,Household,Party size', 'Ola,Berg,2', 'Una,Berg,2')).toEqual([
      'Ola | in Berg',
      'Una | in Berg',
    ]);
    const [ola, una, ...rest] = imported('Name,Partner', 'Ola Berg,Una Falk', 'Una Falk,Ola Berg');
    expect([ola.split(' | ')[1], rest]).toEqual([una.split(' | ')[1], []]);
  });

  test("a companion has the row's reply and their own food", () => {
    const header = 'Name,RSVP,Entrée,Allergies,Plus one,Plus one meal,Plus one allergies';
    expect(imported(header, 'Ola,Yes,Beef,Nuts,Una,Vegan,Soy')).toEqual([
      'Ola | in Ola & Una | confirmed | eats Beef | avoids Nuts',
      'Una | in Ola & Una | confirmed | vegan | avoids Soy',
    ]);
    expect(imported('Name,Dish', 'Ola & Una,"Beef, Fish"')).toEqual([
      'Ola | in Ola & Una | eats Beef',
      'Una | in Ola & Una | eats Fish',
    ]);
  });

  test.each(['1-2', '1.5', 'about 1', '#DIV/0!', 'NaN'])('%s is neither a count nor a companion', (cell) => {
    expect(imported('Name,Companions', `Ola,${cell}`)).toEqual(['row 2: count']);
  });

  test('what is unsure or absurd is left for the planner', () => {
    const rows = ['"Kofi Mensah, Ama Owusu",1', 'Ola,500', 'Per,lots', '42,1', 'Una,1', 'Eli,1'];
    expect(imported('Name,Party size', ...rows)).toEqual([
      'Una',
      'Eli',
      'row 2: unsure',
      'row 3: largeParty',
      'row 4: count',
      'row 5: notAName',
    ]);
    expect(() => read(`Name\n${'Ola +29\n'.repeat(2000)}`)).toThrow('common.limit.guests');
  });
});

describe('circles', () => {
  test.each([
    ['Name,Household,Side,Category,Age group', 'Child', 'Adult'],
    ['Name,Party,Group,Department,Is child?', 'Yes', 'No'],
    ['Name,Family,Tags,Team,Age', '7', '41'],
    ['Name,Household,Side,Circle,Ticket type', 'Child (3-12)', 'Adult'],
    ['Nom,Foyer,Côté,Catégorie,Enfant', 'oui', 'non'],
    ['Nombre,Familia,De parte de,Círculo,Adulto/Niño', 'Niña', 'Adulto'],
    ['姓名,家庭,男方/女方,部门,是否儿童', '是', '否'],
  ])('%s', (header, child, adult) => {
    expect(imported(header, `Ola,Berg,East,"Choir, Work",${adult}`, `Una,Berg,East,,${child}`)).toEqual([
      'Ola | in Berg | with East+Choir+Work',
      'Una | in Berg | with East+Children',
    ]);
  });

  test('a tick stands for its heading', () => {
    expect(imported('Name,VIP', 'Ola,x', 'Per,no')).toEqual(['Ola | with VIP', 'Per']);
  });
});

describe('dishes and allergies', () => {
  test.each([
    ['Name,Main course,Any dietary requirements?', 'None'],
    ['Nom,Choix du plat,Allergies / régime', 'Aucune'],
    ['Nombre,Plato principal,Alergias o intolerancias', 'Ninguna'],
    ['姓名,主菜,饮食禁忌', '无'],
  ])('%s', (header, none) => {
    expect(imported(header, `Ola,Risotto,${none}`, 'Per,Vegan,Kiwi')).toEqual([
      'Ola | eats Risotto',
      'Per | vegan | avoids Kiwi',
    ]);
  });

  test.each([
    ['', 'Coeliac', 'glutenFree | avoids Coeliac'],
    ['', 'Cœliaque (stricte)', 'glutenFree | avoids Cœliaque (stricte)'],
    ['Celíaca', '', 'glutenFree | avoids Celíaca'],
    ['Vegan', 'Coeliac', 'vegan | avoids Coeliac'],
    ['', 'Vegetarian, nuts and seeds', 'vegetarian | avoids nuts and seeds'],
    ['', 'Vegan / gluten free', 'vegan | avoids gluten free'],
    ['Kids', 'Halal', 'kids | avoids Halal'],
    ['Standard', 'Vegan', 'vegan'],
    ['', 'No pork (ham, bacon)', 'avoids No pork (ham, bacon)'],
  ])('meal %j and diet %j', (meal, diet, food) => {
    expect(imported('Name,Meal,Diet', `Ola,${meal},"${diet}"`)).toEqual([`Ola | ${food}`]);
  });

  test('under a plain Meal heading, a dish is an error until it is kept', () => {
    expect(imported('Name,Meal', 'Ola,Beef')).toEqual(['row 2: meal']);
    const meanings = { status: new Map(), meal: new Map([['beef', 'dish']]) };
    expect(read('Name,Meal\nOla,Beef', { meanings }).rows).toMatchObject([
      { faults: [], people: [{ dish: 'Beef' }] },
    ]);
  });
});

test.each(['Name,Table #', 'Nom,N° de table', 'Nombre,Mesa asignada', '姓名,桌号'])(
  'tables: %s',
  (header) => {
    expect(imported(header, 'Ola,2', 'Per,Table 2', 'Una,Oak', 'Eli,TBD')).toEqual([
      'Ola | at Table 2',
      'Per | at Table 2',
      'Una | at Oak',
      'Eli',
    ]);
  },
);

describe('headings that vary', () => {
  test.each([
    [
      'Order #,First Name,Last Name,Order Status,Attendee Status',
      '9,Ola,Berg,Completed,Attending',
      '8,Per,Dahl,Completed,Not Attending',
    ],
    [
      'api_id,name,email,approval_status',
      'a1,Ola Berg,o@example.com,approved',
      'a2,Per Dahl,p@example.com,declined',
    ],
    ['Name,Invitation sent,So far', 'Ola Berg,No,Yes', 'Per Dahl,Yes,No'],
    ['Your name,Can you make it?', 'Ola Berg,"Yes, I\'ll be there"', 'Per Dahl,"Sorry, can\'t make it"'],
    [
      'Horodateur,Votre nom,Serez-vous des nôtres ?',
      '1/2/2027,Ola Berg,"Oui, avec plaisir"',
      '2/2/2027,Per Dahl,Non',
    ],
    ['Name,RSVP received,Verdict', 'Ola Berg,Yes,Joyfully accept', 'Per Dahl,Yes,Regretfully decline'],
    ["Nom;Vin d'honneur;Repas", 'Ola Berg;non;oui', 'Per Dahl;oui;non'],
    ['姓名,是否到场', 'Ola Berg,准时到场', 'Per Dahl,不能来'],
    ['Celebrant,Verdict,Ref', 'Ola Berg,Yes,17', 'Per Dahl,No,18'],
    ['Guest,Name,RSVP', '101,Ola Berg,Yes', '102,Per Dahl,No'],
  ])('%s', (...lines) => expect(imported(...lines)).toEqual(['Ola Berg | confirmed', 'Per Dahl | absent']));
});

describe('a company’s sheet', () => {
  test.each(['Área', 'Business unit', 'Direction', 'Dpto. / sección', '科室', 'How we know them'])(
    '%s holds circles',
    (heading) => expect(imported(`Name,${heading}`, 'Ola Berg,Sales')).toEqual(['Ola Berg | with Sales']),
  );

  test.each(['Elige tu menú', 'Choose your meal', 'Choisissez votre menu'])('%s holds dishes', (heading) =>
    expect(imported(`Name,${heading}`, 'Ola Berg,Cod')).toEqual(['Ola Berg | eats Cod']),
  );

  test.each(['Todavía no lo sé', 'I don’t know yet', 'Je ne sais pas encore', '还不确定'])(
    '%s is pending',
    (reply) => expect(imported('Name,RSVP', `Ola Berg,${reply}`)).toEqual(['Ola Berg']),
  );

  test.each([
    ['Participation', 'Participera', 'Ne participera pas'],
    ['能否参加年会', '能', '请假'],
    ['Will you be joining us?', 'Yes', 'Sadly not'],
  ])('%s holds replies', (heading, yes, no) =>
    expect(imported(`Name,${heading}`, `Ola,${yes}`, `Per,${no}`)).toEqual([
      'Ola | confirmed',
      'Per | absent',
    ]),
  );

  test('Empleado is the first name beside numbered surnames, and its numbers are no head count', () => {
    expect(imported('Empleado;Apellido 1;Apellido 2', 'Ana;Ruiz;Gil')).toEqual(['Ana Ruiz Gil']);
    expect(imported('Empleado;Nombre', '7;Ana', '3;Eva')).toEqual(['Ana', 'Eva']);
  });

  test.each(['No thanks', 'Nothing, thanks!', 'Ninguna, gracias'])('“%s” is no allergy', (cell) =>
    expect(imported('Name,Dietary needs', `Ola Berg,"${cell}"`)).toEqual(['Ola Berg']),
  );

  test('a special menu is a diet', () =>
    expect(imported('Nombre,Menú especial', 'Eva,Sin lactosa')).toEqual(['Eva | avoids Sin lactosa']));

  test('full-width digits are numbers', () =>
    expect(imported('姓名,人数,桌号', '赵敏,２,３')[0]).toBe('赵敏 | in 赵敏 +1 | at Table 3'));

  test('a Chinese household is named after its host', () =>
    expect(imported('姓名,人数', '赵敏一家,3')[0]).toBe('赵敏 | in 赵敏 +2'));
});
