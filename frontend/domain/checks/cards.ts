import type { Translate } from '@/locales';

import type { EventDocument, Table } from '../event/schema';
import { findMisplaced, type Misplacement } from '../floorPlan/misplaced';
import { acceptingAll, type Remedy } from '../seating/remedies';
import { findAdvice, type Finding, findIssues } from '../seating/rules';

const MOST_UNSEATED_CARDS = 3;

/** One entry of the Final check's list. */
export type CheckCard = { key: string } & (
  | { kind: 'finding'; finding: Finding }
  | { kind: 'allUnseated'; findings: Finding[] }
  | { kind: 'acceptAll'; remedy: Remedy }
  | { kind: 'misplaced'; misplacement: Misplacement; tables: Table[] }
);

const cardOf = (finding: Finding): CheckCard => ({ kind: 'finding', key: finding.key, finding });

/** The issues, gravest first. Many unseated guests are one card, with a card each below it once `isExpanded`. */
export function issueCards(doc: EventDocument, isExpanded: boolean, t: Translate): CheckCard[] {
  const issues = findIssues(doc);
  const unseated = issues.filter(({ kind }) => kind === 'unseated');
  const firstSplit = issues.find(({ kind }) => kind === 'split');
  const remedy = acceptingAll(doc, issues, t);
  return issues.flatMap((issue): CheckCard[] => {
    if (issue === firstSplit && remedy)
      return [{ kind: 'acceptAll', key: 'acceptAll', remedy }, cardOf(issue)];
    if (issue.kind !== 'unseated' || unseated.length <= MOST_UNSEATED_CARDS) return [cardOf(issue)];
    const own = isExpanded ? [cardOf(issue)] : [];
    return issue === unseated[0]
      ? [{ kind: 'allUnseated', key: 'allUnseated', findings: unseated }, ...own]
      : own;
  });
}

/** What is worth a look but is no issue: tables that stand badly, then guests who might sit better. */
export function adviceCards(doc: EventDocument): CheckCard[] {
  const misplaced = findMisplaced(doc);
  const furniture = (['overlap', 'outside'] as const).flatMap((misplacement): CheckCard | [] => {
    const tables = doc.tables.filter((table) => misplaced.get(table) === misplacement);
    return tables.length > 0 ? { kind: 'misplaced', key: misplacement, misplacement, tables } : [];
  });
  return [...furniture, ...findAdvice(doc).map(cardOf)];
}
