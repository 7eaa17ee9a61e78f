/** A step is about one turn of a simple loop; this many take a few milliseconds on an interpreter. */
const STEPS_PER_SLICE = 60_000;

/** Counts work in steps, never in time, so that a seed gives the same plan on every device. */
export class Effort {
  spent = 0;
  private sliceEnd = STEPS_PER_SLICE;

  /** `expected` is the most that the whole run should spend, and only scales the progress. */
  constructor(private readonly expected: number) {}

  get sliceIsOver(): boolean {
    return this.spent >= this.sliceEnd;
  }

  /** Starts a new slice, and returns the progress to yield. */
  pause(): number {
    this.sliceEnd = this.spent + STEPS_PER_SLICE;
    return Math.min(0.99, this.spent / this.expected);
  }
}
