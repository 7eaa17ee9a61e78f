export { hasNoChair, keepsChair } from './chairs';
export { seatParty, type SeatTarget, swapGuests, unseatGuests } from './edits';
export {
  lockConfirmedGuests,
  type Locks,
  locksOverridden,
  setGuestsLocked,
  setTableLocked,
  unlockedConfirmedGuests,
} from './locks';
export {
  attendingMembers,
  firstTableWithRoom,
  partyOf,
  roomiestFor,
  seatedAt,
  tablesWithRoomFor,
  type Vacancy,
  vacancyFor,
} from './room';
