import committed from '@/domain/documents/type/glyphWidths.json';
import { FACES } from '@/domain/documents/type/measure';

import { glyphWidths } from './measureFonts';

test.each(FACES)('the widths that documents are laid out with are those of the installed %s font', (face) => {
  expect(committed[face]).toEqual(glyphWidths(face));
});
