export { hasNoChair, keepsChair } from './chairs';
export {
  closeUpTables,
  seatParty,
  type SeatTarget,
  swapGuests,
  swapParties,
  swapTableGuests,
  unseatGuests,
} from './edits';
export { lockConfirmedGuests, setGuestsLocked, setTableLocked, unlockedConfirmedGuests } from './locks';
export {
  attendingMembers,
  firstTableWithRoom,
  partyOf,
  roomiestFor,
  tablesWithRoomFor,
  type Vacancy,
  vacancyFor,
} from './room';
export { candidatesFor, groupOf, type Party, partiesAmong, swapPartners, whoSits } from './parties';
export { type TableChoice, tableChoices } from './tableChoices';
