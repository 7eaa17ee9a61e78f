import { Refusal } from '@/domain/event/refusal';

/** The result, or the Refusal that stood in its way, for a screen to show in its place. */
export function attempt<Result>(work: () => Result): Result | Refusal {
  try {
    return work();
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}
