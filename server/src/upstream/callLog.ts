/** One provider's recent calls, and whose they were. */
export class CallLog {
  readonly #calls: { at: number; client: string }[] = [];
  readonly #clients = new Map<string, { calls: number; lastTurn: number }>();
  #turns = 0;

  constructor(private readonly keepMs: number) {}

  get size() {
    return this.#calls.length;
  }

  add(client: string, at: number) {
    const call = { at, client };
    this.#calls.push(call);
    this.#clients.set(client, { calls: this.of(client).calls + 1, lastTurn: (this.#turns += 1) });
    return call;
  }

  of(client: string) {
    return this.#clients.get(client) ?? { calls: 0, lastTurn: -1 };
  }

  /** When a call started, where 1 is the latest. */
  startOf(fromLatest: number) {
    return this.#calls.at(-fromLatest)?.at ?? -Infinity;
  }

  forgetOld(now: number) {
    const firstKept = this.#calls.findIndex(({ at }) => now - at < this.keepMs);
    for (const { client } of this.#calls.splice(0, firstKept < 0 ? this.size : firstKept)) {
      const use = this.of(client);
      use.calls -= 1;
      if (!use.calls) this.#clients.delete(client);
    }
  }
}
