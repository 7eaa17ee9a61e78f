import type { EventDocument, Guest } from '../../event/schema';
import { rankTables, type TableFit } from '../../seating/rules';

/** What the seating rules say of a table for some guests, in the four grades that the plan can show. */
export interface Suitability extends TableFit {
  verdict: 'suits' | 'possible' | 'poor' | 'clash';
  hasRoom: boolean;
}

/** What Auto-seat would never do. */
export const isClash = ({ kind }: { kind: string }): boolean => kind === 'separation' || kind === 'outsider';

function verdictOn({ breaks, meets, known }: TableFit): Suitability['verdict'] {
  if (breaks.length > 0) return breaks.some(isClash) ? 'clash' : 'poor';
  return meets.length + known.length > 0 ? 'suits' : 'possible';
}

/** By the id of each table. */
export function suitabilityFor(doc: EventDocument, guests: readonly Guest[]): Map<string, Suitability> {
  const fits = rankTables(
    doc,
    guests.map(({ id }) => id),
  );
  return new Map(
    fits.map((fit) => [
      fit.table.id,
      { ...fit, verdict: verdictOn(fit), hasRoom: fit.isPresent || (fit.missing === 0 && !fit.table.locked) },
    ]),
  );
}
