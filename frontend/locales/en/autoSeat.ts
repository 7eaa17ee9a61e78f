export const autoSeat = {
  flaw: {
    unseatedGuest: '%{name} has no seat',
    unseated: { one: '%{count} guest has no seat', other: '%{count} guests have no seat' },
    split: '“%{group}” is split',
    overfull: { one: '%{table} has %{count} guest too many', other: '%{table} has %{count} guests too many' },
    sharing: '%{names} share %{table} despite their separation',
  },
  hold: {
    guestLock: { one: '%{names} is locked at %{tables}.', other: '%{names} are locked at %{tables}.' },
    tableLock: { one: '%{tables} is locked.', other: '%{tables} are locked.' },
    scope: {
      one: '%{tables} is not among the chosen tables.',
      other: '%{tables} are not among the chosen tables.',
    },
    choice: 'You chose %{tables} for %{names}.',
    mode: {
      one: '%{names} already sits at %{tables}, and this mode moves nobody.',
      other: '%{names} already sit at %{tables}, and this mode moves nobody.',
    },
  },
  cause: {
    short: {
      all: { one: '%{count} more seat is needed.', other: '%{count} more seats are needed.' },
      scope: {
        one: 'The chosen tables are %{count} seat short. There is room at %{tables}.',
        other: 'The chosen tables are %{count} seats short. There is room at %{tables}.',
      },
      tableLock: {
        one: '%{count} more seat is needed. The free seats at %{tables} are locked.',
        other: '%{count} more seats are needed. The free seats at %{tables} are locked.',
      },
    },
    hasRoom: '%{table} has room for %{names}.',
    roomClosed: {
      scope: {
        one: '%{tables} has room, but is not among the chosen tables.',
        other: '%{tables} have room, but are not among the chosen tables.',
      },
      tableLock: { one: '%{tables} has room, but is locked.', other: '%{tables} have room, but are locked.' },
    },
    separatedGuest: '%{name} is separated from someone at every table with room.',
    separatedParty: 'Every table with room for all %{size} seats someone they are separated from.',
    noSeat: 'No other table has a free seat.',
    noRoom: 'No table has room left for all %{size}.',
    feud: '%{names} are both in this group, and may not share a table.',
    tooLarge: '“%{group}” is %{size} and the largest table seats %{largest}.',
    anchored: '%{table} cannot take the rest of the group.',
    keptOut: 'You chose to leave %{names} without a seat.',
  },
} as const;
