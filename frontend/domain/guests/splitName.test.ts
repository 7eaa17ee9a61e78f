import { nextSplit, splitName } from './splitName';

const shown = ({ firstName, lastName }) => `${firstName}|${lastName ?? ''}`;

describe.each(['en', 'fr', 'es', 'zh-Hans'])('in %s', (language) => {
  test.each([
    ['Noah', 'Noah|'],
    ['Ana,', 'Ana|'],
    ['Mary Ann Smith', 'Mary Ann|Smith'],
    ['Jean Claude Dupont', 'Jean Claude|Dupont'],
    ['John F. Kennedy', 'John F.|Kennedy'],
    ['Ana García López', 'Ana|García López'],
    ['Dra. Ana García López', 'Dra. Ana|García López'],
    ['José Luis Pérez', 'José Luis|Pérez'],
    ['Ana Martín Ruiz', 'Ana|Martín Ruiz'],
    ['María del Carmen Puig Soler', 'María del Carmen|Puig Soler'],
    ['  María   Núñez de la Vega ', 'María|Núñez de la Vega'],
    ['María de la Vega', 'María|de la Vega'],
    ['José Ortega y Gasset', 'José|Ortega y Gasset'],
    ['Anna Maria van der Berg', 'Anna Maria|van der Berg'],
    ['Van Morrison', 'Van|Morrison'],
    ['Mme de Villiers', 'Mme|de Villiers'],
    ['LE GALL Jean Yves', 'Jean Yves|LE GALL'],
    ['DUPONT Jean', 'Jean|DUPONT'],
    ['TOM LEE', 'TOM|LEE'],
    ['Tom Lee (cousin, tall)', 'Tom|Lee (cousin, tall)'],
    ['Petrov, Elena', 'Elena|Petrov'],
    ['de la Vega,Ana Sofía', 'Ana Sofía|de la Vega'],
    ['John Smith, Jr.', 'John|Smith, Jr.'],
    ['Smith, John, III', 'John|Smith, III'],
    ['Guest of Kim Park', 'Guest of Kim Park|'],
    ['王小明', '王小明|'],
    ['李\u3000娜', '李娜|'],
    ['欧阳 娜娜', '欧阳 娜娜|'],
  ])('%j is split as %s', (text, name) => expect(shown(splitName(text, language))).toBe(name));
});

test('a middle name that could be either is a family name in Spanish only', () => {
  expect(shown(splitName('Dr. Martin Luther King Jr.', 'en'))).toBe('Dr. Martin Luther|King Jr.');
  expect(shown(splitName('The Okafor Family', 'en'))).toBe('The|Okafor Family');
  expect(shown(splitName('Jordi Puig Ferran', 'es'))).toBe('Jordi|Puig Ferran');
});

test('the next split goes through every split and comes round again', () => {
  let name = splitName('Dr. Helena Bonham Carter Jr.', 'en');
  expect([1, 2, 3].map(() => shown((name = nextSplit(name))))).toEqual([
    'Dr. Helena|Bonham Carter Jr.',
    'Dr. Helena Bonham Carter Jr.|',
    'Dr. Helena Bonham|Carter Jr.',
  ]);
});
