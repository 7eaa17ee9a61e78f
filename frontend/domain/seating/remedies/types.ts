import type { Translate } from '@/locales';

import type { Edit, EventDocument, Guest } from '../../event/schema';
import type { Constraints } from '../constraints';
import type { Finding, RemedyKind } from '../rules';

/** Findings to be mended together, in the plan that has them. */
export interface Situation {
  plan: EventDocument;
  findings: readonly Finding[];
  constraints: Constraints;
  /** Whether a guest's seat is one that people may have been told of, so that changing it has a price. */
  isSettled: (guest: Guest) => boolean;
  t: Translate;
}

/** Something that might help, not yet tried. */
export interface Attempt {
  kind: RemedyKind | 'lift' | 'seatAnyway' | 'removeChairs';
  /** "Add a chair to Table 3" */
  action: string;
  /** The action as it reads away from its card, where that differs. */
  title?: string;
  /** What the planner should know once it is taken. */
  note?: string;
  /** All that it does to the event but for seats. Made again, it gives the same ids. */
  edit?: Edit;
  /** What it does to the constraints of a preview. */
  constrain?: (constraints: Constraints) => Constraints;
  /** The plan with the edit made and the guests in their new seats. */
  after: EventDocument;
}

/** An attempt that has been carried out and does what its label says. */
export interface Remedy extends Attempt {
  /** The action with its price: "Unlock Table 2: 3 guests move". */
  label: string;
  findings: readonly Finding[];
}
