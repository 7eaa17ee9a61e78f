export const seating = {
  refusal: {
    tableGone: 'That table no longer exists.',
    absent: 'Absent guests are never seated.',
    tooSmall: { one: '%{table} is %{count} seat short.', other: '%{table} is %{count} seats short.' },
  },
} as const;
