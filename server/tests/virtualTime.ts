import { setImmediate as nextTurn } from 'node:timers/promises';

import { fakeClock } from './harness';

const STEP_MS = 10;

/**
 * Stops the clocks and timers. The result runs them on, as fast as it can, until `work` is done.
 * A longer step makes a long wait quick.
 */
export function virtualTime(t) {
  const wall = fakeClock(t);
  let now = Math.ceil(performance.now());
  performance.now = () => now;
  t.mock.timers.enable({ apis: ['setTimeout'] });

  return async (work, stepMs = STEP_MS) => {
    let isDone = false;
    const result = work.finally(() => (isDone = true));
    result.catch(() => undefined);
    for (await nextTurn(); !isDone; await nextTurn()) {
      now += stepMs;
      wall.jump(stepMs);
      t.mock.timers.tick(stepMs);
    }
    return result;
  };
}
