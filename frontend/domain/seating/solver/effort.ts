import type { Work } from '../../work';

/** A step is about one turn of a simple loop; this many take a few milliseconds on an interpreter. */
const STEPS_PER_SLICE = 60_000;

/** The steps that a custom term of so many guests takes. Those of a vast group compare its members pair by pair. */
export const stepsToRead = (guests: number): number => 3 + 2 * guests + ((guests * guests) >> 4);

/** Counts work in steps, never in time, so that a seed gives the same plan on every device. */
export class Effort {
  spent = 0;
  private sliceEnd = STEPS_PER_SLICE;
  private stage = { from: 0, to: 0, start: 0, steps: 1 };

  /** From here the progress runs on to `to`, which it reaches after `steps` more. */
  beginStage(to: number, steps: number): void {
    this.stage = { from: this.stage.to, to, start: this.spent, steps: Math.max(1, steps) };
  }

  get sliceIsOver(): boolean {
    return this.spent >= this.sliceEnd;
  }

  /** Runs work that yields the steps of each of its pieces. */
  *counting<Result>(work: Generator<number, Result, void>, stepsEach = 1): Work<Result> {
    for (;;) {
      const piece = work.next();
      if (piece.done) return piece.value;
      this.spent += stepsEach * piece.value;
      if (this.sliceIsOver) yield this.pause();
    }
  }

  /** Starts a new slice, and returns the progress to yield. */
  pause(): number {
    this.sliceEnd = this.spent + STEPS_PER_SLICE;
    const { from, to, start, steps } = this.stage;
    return Math.min(to, from + ((to - from) * (this.spent - start)) / steps);
  }
}
