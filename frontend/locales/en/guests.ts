export const guests = {
  refused: {
    guestGone: 'That guest is no longer on the list.',
    groupGone: 'That group no longer exists.',
    groupExists: 'There is already a group named “%{name}”.',
  },
  bulk: {
    tooMany: 'Add %{limit} names at most at a time.',
    longLine: 'Line %{line} is too long: a name has %{limit} characters at most. Put one name on each line.',
  },
} as const;
