export const guests = {
  refused: {
    guestGone: 'That guest is no longer on the list.',
    groupGone: 'That group no longer exists.',
    groupExists: 'There is already a group named “%{name}”.',
  },
} as const;
