export const finalCheck = {
  count: { one: '%{count} issue to look at', other: '%{count} issues to look at' },
  clean: {
    title: 'No problems found',
    message: 'Everyone has a chair, separations hold and groups sit together.',
    noGuests: 'There is nobody to seat yet.',
    addGuests: 'Add guests',
    export: 'Print or export',
  },
  title: {
    noChair: {
      one: '%{count} guest at %{table} has no chair',
      other: '%{count} guests at %{table} have no chair',
    },
  },
  explain: {
    confirmed: '%{name} is coming and needs a table.',
    pending: '%{name} has not replied yet and may need a table.',
    overfull: {
      one: 'It has %{guests} and %{seats}. %{names} has no chair.',
      other: 'It has %{guests} and %{seats}. %{names} have no chair.',
    },
    separation: 'You asked for them to sit at different tables.',
    part: { one: '%{names} sits at %{table}.', other: '%{names} sit at %{table}.' },
    moreParts: { one: 'Others sit at %{count} more table.', other: 'Others sit at %{count} more tables.' },
    waiting: { one: '%{names} has no seat.', other: '%{names} have no seat.' },
  },
  fix: 'Fix',
  seatAll: 'Seat all',
  showEach: 'Show each guest',
  hideEach: 'Hide the list',
  working: 'Finding seats…',
  stillWaiting: { one: '%{count} guest could not be seated.', other: '%{count} guests could not be seated.' },
  stale: 'The event changed meanwhile, so nothing was moved. Try again.',
  did: {
    tables: 'Added %{tables}.',
    chairs: { one: 'Added %{count} chair to %{table}.', other: 'Added %{count} chairs to %{table}.' },
    unlocked: 'Unlocked %{names}.',
  },
} as const;
