import { namesInColumns, namesInText } from './namesInText';

function shown({ named, adults, children, isUnsure }) {
  const names = named.map(({ firstName, lastName }) => (lastName ? `${firstName}|${lastName}` : firstName));
  return [...names, adults && `+${adults}`, children && `+${children} young`, isUnsure && '?']
    .filter(Boolean)
    .join(' / ');
}

test.each([
  ['Tom and Amy Reed', 'Tom|Reed / Amy|Reed'],
  ['Tom\u00a0and  Amy\nBen', 'Tom / Amy / Ben'],
  ['Tom&Amy Reed', 'Tom|Reed / Amy|Reed'],
  ['Tom and Amy Rose', 'Tom|Rose / Amy|Rose'],
  ['Tom and Mary Ann', 'Tom / Mary|Ann'],
  ['Mary Ann & Tom Reed', 'Mary Ann|Reed / Tom|Reed'],
  ['Tom Reed and Amy', 'Tom|Reed / Amy'],
  ['Nina Kay + Omar Bell', 'Nina|Kay / Omar|Bell'],
  ['Tom, Amy and Ben Reed', 'Tom|Reed / Amy|Reed / Ben|Reed'],
  ['Tom, Amy, and Ben', 'Tom / Amy / Ben'],
  ['Reed, Tom & Amy', 'Tom|Reed / Amy|Reed'],
  ['Reed, Tom & Bell, Omar', 'Tom|Reed / Omar|Bell'],
  ['Reed, Tom; Noah; Amy Wu', 'Tom|Reed / Noah / Amy|Wu'],
  ['Mr. and Mrs. John Smith', 'Mr. John|Smith / Mrs.|Smith'],
  ['M. et Mme Roux', 'M.|Roux / Mme|Roux'],
  ['Tom Reed and his wife Amy', 'Tom|Reed / Amy'],
  ['Luc et Anne de Villiers', 'Luc|de Villiers / Anne|de Villiers'],
  ['Luc Martin et Anne Roux', 'Luc|Martin / Anne|Roux'],
  ['Juan e Isabel Gil', 'Juan|Gil / Isabel|Gil'],
  ['JUAN Y ANA GIL', 'JUAN|GIL / ANA|GIL'],
  ['José Ortega y Ana', 'José|Ortega / Ana'],
  ['王小明和李娜', '王小明 / 李娜'],
  ['王小明、李娜、陈强', '王小明 / 李娜 / 陈强'],
  ['王小明，李娜', '王小明 / 李娜'],
  ['王小明 李娜', '王小明 / 李娜'],
  ['李永和和王芳', '李永和 / 王芳'],

  ['Kim Park +1', 'Kim|Park / +1'],
  ['Kim Park (+2)', 'Kim|Park / +2'],
  ['Park, Kim + 1', 'Kim|Park / +1'],
  ['Kim Park plus one', 'Kim|Park / +1'],
  ['Kim Park & Guest', 'Kim|Park / +1'],
  ['Kim Park (3 people)', 'Kim|Park / +2'],
  ['Tom and Amy Reed + 2 kids', 'Tom|Reed / Amy|Reed / +2 young'],
  ['Luc Morel, sa femme et deux enfants', 'Luc|Morel / +1 / +2 young'],
  ['Rosa Vidal y acompañante', 'Rosa|Vidal / +1'],
  ['Juan Gil y Sra.', 'Juan|Gil / +1'],
  ['王小明夫妇', '王小明 / +1'],
  ['王小明及家属', '王小明 / +1'],
  ['王小明一家三口', '王小明 / +2'],

  ['John Smith, Jane Smith', 'John|Smith / Jane|Smith'],
  ['Nina Kay, Omar Bell', 'Nina|Kay / Omar|Bell'],
  ['Kofi Mensah, Ama Mensah', 'Kofi|Mensah / Ama|Mensah'],
  ['Smith, Mary Ann', 'Mary Ann|Smith'],
  ['García López, Ana María', 'Ana María|García López'],
  ['Van Dyke, Mary Beth', 'Mary Beth|Van Dyke'],
  ['Bonham Carter, Helena Ottilie', 'Helena Ottilie|Bonham Carter / ?'],
  ['Martin Dupont, Jean Claude', 'Jean Claude|Martin Dupont / ?'],

  ['Ortega y Gasset, José', 'José|Ortega y Gasset'],
  ['Tom, Amy', 'Amy|Tom / ?'],
  ['Ana\nRuiz', 'Ana|Ruiz'],
  ['Anders Sandberg', 'Anders|Sandberg'],
  ['John Y Smith', 'John Y|Smith'],
  ['José Ortega y Gasset', 'José|Ortega y Gasset'],
  ['Tom Lee (friend of Amy and Ben)', 'Tom|Lee (friend of Amy and Ben)'],
  ['Guest', 'Guest'],
  ['王和平', '王和平'],
  ['欧阳 娜娜', '欧阳 娜娜'],
])('%j names %s', (text, people) => expect(shown(namesInText(text, 'en'))).toBe(people));

test('the planner has the last word', () => {
  const read = (text, plurality) => shown(namesInText(text, 'en', { plurality }));
  expect(read('Smith & Sons', 'one')).toBe('Smith &|Sons');
  expect(read('Kofi Mensah, Ama Owusu', 'several')).toBe('Kofi|Mensah / Ama|Owusu');
});

test.each([
  ['Tom & Amy', 'Reed', 'Tom|Reed / Amy|Reed'],
  ['Nina and Omar', 'Kay & Bell', 'Nina|Kay / Omar|Bell'],
  ['Kim', 'Park +1', 'Kim|Park / +1'],
  ['José', 'Ortega y Gasset', 'José|Ortega y Gasset'],
])('the columns %j and %j name %s', (first, last, people) => {
  expect(shown(namesInColumns(first, last))).toBe(people);
});
