import { byTable } from '../facts';
import type { Rule, Term } from '../rule';

/** In points of comfort, shared among the plans seen: enough to choose between plans about as good. */
const PER_PAIR_AGAIN = 0.3;
const MOST_PLANS = 3;

/** Another plan has other companions than the last ones seen. */
export const novelty: Rule = {
  terms({ facts, unlike = [] }) {
    const plans = unlike.slice(-MOST_PLANS);
    const weight = PER_PAIR_AGAIN / plans.length;
    return plans
      .flatMap(({ tableOf }) => byTable(facts, tableOf).slice(0, -1))
      .filter((guests) => guests.length > 1)
      .map((guests): Term => ({ shape: 'pairs', level: 'steering', guests, weight }));
  },
};
