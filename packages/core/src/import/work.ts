/** A long job that yields wherever it can be put down for a moment. */
export type Work<Result> = Generator<void, Result, void>;

const SLICE_MS = 30;

/** Lets the screen draw and answer, and sync send. */
export const breathe = () => new Promise((resolve) => setTimeout(resolve));

/** Resolves with null if it is called off first. */
export async function inSlices<Result>(work: Work<Result>, signal: { aborted: boolean }) {
  while (!signal.aborted) {
    const until = Date.now() + SLICE_MS;
    do {
      const step = work.next();
      if (step.done) return step.value;
    } while (Date.now() < until);
    await breathe();
  }
  return null;
}

export function atOnce<Result>(work: Work<Result>) {
  let step = work.next();
  while (!step.done) step = work.next();
  return step.value;
}
