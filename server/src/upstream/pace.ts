import { MINUTE, SECOND } from '../util/time';

export interface Rate {
  calls: number;
  perMs: number;
}

const MAX_WAIT_MS = 3 * SECOND;
const FIRST_BACK_OFF_MS = 10 * SECOND;
const MAX_BACK_OFF_MS = 10 * MINUTE;

/** When one provider may be called. It runs on the monotonic clock, which never jumps. */
export class Pace {
  /** A ring of the latest calls' start times. */
  readonly #starts: number[] = [];
  #oldest = 0;
  #pausedUntil = 0;
  #refusals = 0;

  constructor(private readonly rate: Rate) {}

  /** Books a call and says how long to wait for it, or nothing when the queue is too long. */
  book() {
    const now = performance.now();
    const start = Math.max(now, (this.#starts[this.#oldest] ?? -Infinity) + this.rate.perMs);
    if (start - now > MAX_WAIT_MS) return undefined;
    this.#starts[this.#oldest] = start;
    this.#oldest = (this.#oldest + 1) % this.rate.calls;
    return start - now;
  }

  get isBackingOff() {
    return performance.now() < this.#pausedUntil;
  }

  backOff(retryAfter = '') {
    // Calls that were in flight together are refused together, which is one refusal.
    if (this.isBackingOff) return;
    const asked = Number(retryAfter) * SECOND || Date.parse(retryAfter) - Date.now();
    const pause = asked > 0 ? asked : FIRST_BACK_OFF_MS * 2 ** this.#refusals;
    this.#refusals += 1;
    this.#pausedUntil = performance.now() + Math.min(pause, MAX_BACK_OFF_MS);
  }

  accepted() {
    this.#refusals = 0;
  }
}
