import { MINUTE, SECOND } from '../util/time';
import { Appointments, MAX_RETRY_AFTER_MS } from './appointments';
import { CallLog } from './callLog';
import { stillWaiting, type Waiters } from './callers';
import { Pause } from './pause';
import type { Quota } from './quota';

export interface Limits {
  calls: number;
  /** A second or a minute. */
  perMs: number;
  /** The most calls in flight together. */
  atOnce?: number;
  /** Its limits over longer times. */
  quota?: Quota;
}

/** Leaves a call 2 s of the 9 s in which its request is answered. */
const MAX_WAIT_MS = 7 * SECOND;
/** Calls take unequal times to arrive, and the provider counts them when they do. */
const marginFor = (perMs: number) => Math.min(perMs / 10, SECOND);
/** Any client may have this many of a minute's calls: a full watchlist and some searching. */
const ASSURED_CALLS = 30;
const FIRST_GUESS_CALL_MS = 300;

/** Leave to call, with what to do as the call goes out and ends; or how long to stay away. */
type Turn = { sent(): void; end(): void; arrivedAt: number } | { retryAfterMs: number };

interface Ticket {
  waiters: Waiters;
  answer(turn: Turn): void;
}

/** Shares what one provider allows between clients, in turn. */
export class Allowance {
  readonly pause = new Pause();
  readonly #windowMs: number;
  readonly #log: CallLog;
  readonly #appointments: Appointments;
  readonly #tickets = new Set<Ticket>();
  #inFlight = 0;
  #usualCallMs = FIRST_GUESS_CALL_MS;
  #timer?: NodeJS.Timeout;

  constructor(private readonly limits: Limits) {
    this.#windowMs = limits.perMs + marginFor(limits.perMs);
    this.#log = new CallLog(Math.max(this.#windowMs, MINUTE));
    this.#appointments = new Appointments(this.#windowMs / limits.calls);
  }

  /** Resolves when the call may start, or as soon as it is clear that it cannot start in time. */
  turnFor(waiters: Waiters) {
    return new Promise<Turn>((answer) => {
      this.#tickets.add({ waiters, answer });
      this.#serve();
    });
  }

  /** Goes down the line: starts what can start, refuses what would start too late. */
  #serve() {
    const now = performance.now();
    this.#log.forgetOld(now);
    const plannedStarts: number[] = [];
    let wakeAt = Infinity;

    for (const { ticket, client, arrivedAt, held, spentMs } of this.#line()) {
      const { rateAt, startAt } = this.#nextStart(plannedStarts, now);
      const lastChance = arrivedAt + MAX_WAIT_MS;
      const isGreedy = this.#isPastShare(held, plannedStarts.length);
      if (this.pause.leftMs) {
        this.#settle(ticket, { retryAfterMs: this.pause.leftMs });
      } else if (spentMs) {
        this.#settle(ticket, { retryAfterMs: Math.min(spentMs, MAX_RETRY_AFTER_MS) });
      } else if (startAt <= now && !isGreedy) {
        this.#settle(ticket, { ...this.#start(client, now), arrivedAt });
      } else if (startAt > lastChance || isGreedy) {
        this.#settle(ticket, { retryAfterMs: this.#appointments.book(client, startAt) });
      } else {
        plannedStarts.push(startAt);
        // A call that ends serves the line too.
        wakeAt = Math.min(wakeAt, rateAt > now ? rateAt : lastChance);
      }
    }
    clearTimeout(this.#timer);
    if (this.#tickets.size) this.#timer = setTimeout(() => this.#serve(), wakeAt - now + 1);
    // Clients' addresses are forgotten even if nobody asks again.
    else if (this.#log.size)
      this.#timer = setTimeout(() => this.#serve(), MINUTE + 2 * SECOND).unref();
  }

  /** Every client's first ticket, whoever was served longest ago first; then every second one. */
  #line() {
    const queued = new Map<string, number>();
    const placeOf = ({ client, arrivedAt }: { client: string; arrivedAt: number }) => {
      const { calls, lastTurn } = this.#log.of(client);
      const round = queued.get(client) ?? 0;
      const spentMs = this.limits.quota?.waitMs(client) ?? 0;
      return { client, arrivedAt, round, lastTurn, spentMs, held: calls + round };
    };
    const line = [...this.#tickets].flatMap((ticket) => {
      // Work that several clients wait for counts against the one who has had least.
      const [place] = stillWaiting(ticket.waiters)
        .map(placeOf)
        .sort((a, b) => a.spentMs - b.spentMs || a.held - b.held);
      if (place) queued.set(place.client, place.round + 1);
      else this.#settle(ticket, { retryAfterMs: 0 });
      return place ? { ticket, ...place } : [];
    });
    return line.sort((a, b) => a.round - b.round || a.lastTurn - b.lastTurn);
  }

  /** When the rate lets the next call start, and when it is likely to, given calls in flight. */
  #nextStart(plannedStarts: number[], now: number) {
    const { calls, atOnce = Infinity } = this.limits;
    const windowOpenedAt =
      plannedStarts.at(-calls) ?? this.#log.startOf(calls - plannedStarts.length);
    const rateAt = windowOpenedAt + this.#windowMs;
    const batchesAhead = Math.floor((this.#inFlight + plannedStarts.length) / atOnce);
    const freeAt = now + batchesAhead * this.#usualCallMs;
    return { rateAt, startAt: Math.max(rateAt, freeAt) };
  }

  /**
   * Turns cannot share out a minute's calls, since one client could spend them all before anyone
   * else asks. So none may hold more than is left for the others: a lone client gets half.
   */
  #isPastShare(held: number, planned: number) {
    const { calls, perMs } = this.limits;
    const left = calls - this.#log.size - planned;
    return perMs > MAX_WAIT_MS && held >= Math.max(left, ASSURED_CALLS);
  }

  #start(client: string, startedAt: number) {
    const call = this.#log.add(client, startedAt);
    this.limits.quota?.count(client);
    this.#inFlight += 1;
    return {
      // A call that had to connect first would otherwise arrive close to the one after it.
      sent: () => void (call.at = performance.now()),
      end: () => {
        this.#inFlight -= 1;
        this.#usualCallMs += (Math.max(1, performance.now() - startedAt) - this.#usualCallMs) / 8;
        if (this.#tickets.size) this.#serve();
      },
    };
  }

  #settle(ticket: Ticket, turn: Turn) {
    this.#tickets.delete(ticket);
    ticket.answer(turn);
  }
}
