import type { Rule } from '../rule';

/** Times the empty seats squared over the seats, which is least when few tables are evenly filled. */
const EMPTY_SEATS = 4;
/** By place in the list of tables, so that those not needed are the last ones. */
const LATE_TABLE = 0.01;

/** Few tables are used, and they are evenly filled. */
export const evenness: Rule = {
  terms: ({ facts: { tables } }) => [
    {
      shape: 'fill',
      level: 'polish',
      cost(table, count) {
        const { seats } = tables[table];
        const empty = Math.max(0, seats - count);
        return count === 0 ? 0 : (EMPTY_SEATS * empty * empty) / seats + LATE_TABLE * table;
      },
    },
  ],
};
