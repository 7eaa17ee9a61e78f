export const backup = {
  title: 'Backup',
  about:
    'A backup is one file with all your events. It also holds the keys that edit your shared gift lists, so keep it private.',
  export: 'Export a backup',
  import: 'Import a backup',
  fileName: 'Seating Planner backup %{day}',
  nothingToExport: 'There are no events to back up yet.',
  exportFailed: 'The backup could not be exported.',
  imported: { one: '%{count} event imported', other: '%{count} events imported' },
  exists: {
    title: '“%{event}” is already here',
    message:
      'Replace it with the version in the backup, or keep both. A kept copy does not share its gift list.',
    replace: 'Replace',
    keepBoth: 'Keep both',
  },
  refused: {
    title: 'Nothing was imported',
    notBackup: 'This is not a backup from this app.',
    cutOff: 'The data is cut off or damaged.',
    newer: 'A newer version of the app saved this. Update the app to open it.',
    empty: 'The backup holds no events.',
    field: 'The value at %{field} is missing or not valid.',
    overLimit: '%{field} is over its limit of %{limit}.',
    repeatedId: 'In “%{event}”, the id %{id} is used twice.',
    danglingId: 'In “%{event}”, %{id} refers to something that does not exist.',
    badSeat: 'In “%{event}”, guest %{id} has an incomplete seat.',
    sharedChair: 'In “%{event}”, guest %{id} shares a chair with someone else.',
    badSeparation: 'In “%{event}”, separation %{id} is repeated or names one guest twice.',
    badWish: 'In “%{event}”, wish %{id} names one guest twice or does not say whose it is.',
    notText: 'This is not UTF-8 text, so it is not a backup from this app or it is damaged.',
  },
} as const;
