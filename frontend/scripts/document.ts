// `npm run -s document -- BACKUP` prints the HTML that the app would print for the file's first event.
// Where the event's `exportSettings` pick no language or paper, it is English on A4.
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

import { documentHtml, firstUnmetNeed } from '@/domain/documents';
import { settingsInUse } from '@/domain/documents/settings';
import { readBackup } from '@/domain/event/backup';
import { Refusal } from '@/domain/event/refusal';
import { translator } from '@/locales';

import { readPaperFonts } from './measureFonts';

const t = translator('en');

try {
  const paths = process.argv.slice(2);
  if (paths.length !== 1) throw new Error('Usage: npm run -s document -- BACKUP');
  // npm runs scripts from the project's root, wherever it was called.
  const [doc] = readBackup(readFileSync(resolve(process.env.INIT_CWD ?? '', paths[0])));
  if (!doc) throw new Error('This backup holds no event.');
  const settings = settingsInUse(doc.exportSettings, t.language);
  const need = firstUnmetNeed(doc, settings.document);
  if (need) throw new Error(t(`documents.missing.${need}`));
  console.log(documentHtml(doc, settings, readPaperFonts()));
} catch (error) {
  console.error(error instanceof Refusal ? error.explain(t) : (error as Error).message);
  process.exitCode = 1;
}
