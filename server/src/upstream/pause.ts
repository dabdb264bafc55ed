import { MINUTE, SECOND } from '../util/time';

const FIRST_PAUSE_MS = 10 * SECOND;
/** Short enough that, with the app's own retries, a board is right 90 s after an outage ends. */
export const MAX_OWN_BACK_OFF_MS = 15 * SECOND;
const MAX_ASKED_PAUSE_MS = 10 * MINUTE;

/** The rest that a provider gets after refusing us. It runs on the clock that never jumps. */
export class Pause {
  #until = 0;
  #isRepeat = false;
  /** The status of the refusal that began it. */
  status = 0;

  get leftMs() {
    return Math.max(0, this.#until - performance.now());
  }

  begin(status: number, retryAfter: string | null) {
    // Calls that were in flight together are refused together, which is one refusal.
    if (this.leftMs) return;
    const asked = Number(retryAfter) * SECOND || Date.parse(retryAfter ?? '') - Date.now();
    const own = this.#isRepeat ? MAX_OWN_BACK_OFF_MS : FIRST_PAUSE_MS;
    this.#until = performance.now() + (asked > 0 ? Math.min(asked, MAX_ASKED_PAUSE_MS) : own);
    this.#isRepeat = true;
    this.status = status;
  }

  accepted() {
    this.#isRepeat = false;
  }
}
