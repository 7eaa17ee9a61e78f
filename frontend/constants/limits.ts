/** Past any of these comes a refusal, and nothing changes. */
export const LIMITS = {
  importRows: 2_000,
  guests: 3_000,
  tables: 400,
  separations: 10_000,
  circles: 500,
  circlesOfGuest: 30,
  wishes: 5_000,
  gifts: 300,
  seatsAtTable: 30,
  /** An L, T, U or E. */
  seatsAtJoinedTable: 100,
  nameLength: 120,
  noteLength: 1_000,
  /** Android cannot read back a stored value over 2 MB. */
  eventBytes: 1_800_000,
  csvBytes: 5_000_000,
  backupBytes: 50_000_000,
  undoSteps: 50,
} as const;
