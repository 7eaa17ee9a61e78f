export const rules = {
  overfull: { one: '%{table} has %{count} guest too many', other: '%{table} has %{count} guests too many' },
  noChair: {
    one: '%{count} guest at %{table} has no chair',
    other: '%{count} guests at %{table} have no chair',
  },
  separation: '%{names} share %{table} despite their separation',
  outsider: {
    one: '%{names} sits at %{table}, which is reserved for “%{circle}”',
    other: '%{names} sit at %{table}, which is reserved for “%{circle}”',
  },
  unseated: '%{name} has no seat',
  split: '“%{group}” is split',
  sameTable: '%{a} and %{b} are not at the same table',
  beside: '%{a} is not beside %{b}',
  notBeside: '%{a} sits too close to %{b}',
  near: { one: '%{names} sits too far from %{place}', other: '%{names} sit too far from %{place}' },
  far: { one: '%{names} sits too close to %{place}', other: '%{names} sit too close to %{place}' },
  reservation: {
    one: '%{names} is not at a table reserved for “%{circle}”',
    other: '%{names} are not at a table reserved for “%{circle}”',
  },
  child: '%{name} has no adult from their group at %{table}',
  stranded: '%{name} knows nobody at %{table}',
  strandedNearby: '%{name} knows nobody within earshot at %{table}',
  thin: {
    one: '%{table} has only %{count} guest for %{seats} seats',
    other: '%{table} has only %{count} guests for %{seats} seats',
  },
} as const;
