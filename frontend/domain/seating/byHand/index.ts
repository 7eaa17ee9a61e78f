export { hasNoChair, keepsChair } from './chairs';
export { closeUpTables, seatParty, type SeatTarget, unseatGuests } from './edits';
export { lockConfirmedGuests, setGuestsLocked, setTableLocked, unlockedConfirmedGuests } from './locks';
export { firstTableWithRoom, partyOf, roomiestFor, tablesWithRoomFor, seatsMissing } from './room';
export {
  candidatesFor,
  groupOf,
  type Party,
  partiesAmong,
  partyAround,
  partyName,
  swapPartners,
  whoSits,
} from './parties';
export { type TableChoice, tableChoices, tablesMatching } from './tableChoices';
export { describeFit } from './fitWording';
export { bestSwapsAt, partiesAt, partiesToSwapAt, swapGuests, swapParties, swapTableGuests } from './swaps';
