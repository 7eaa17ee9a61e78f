export type { Seat, Seats } from './facts';
export { compareAbove, compareScores, type Figure, FIGURES, type Score } from './figures';
export {
  describeFinding,
  findAdvice,
  type Finding,
  type FindingOf,
  findIssues,
  issuesCaused,
  newlyAlone,
  tablesWithIssues,
  type WishStatus,
  wishStatus,
} from './findings';
export { tablesMeeting } from './list/wish';
export type { RemedyKind } from './rule';
export { scoreEvent, scoreSeats } from './score';
export { type Effect, knownAtTable, prepareToRank, rankTables, type TableFit } from './tableFit';
