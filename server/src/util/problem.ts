/** A failure whose message is safe to show to a client. */
export class Problem extends Error {
  readonly retryAfterMs?: number;

  constructor(
    readonly status: number,
    message: string,
    /** `cause` is a provider's status or a connection's error code, for `--check`. */
    { retryAfterMs, cause }: { retryAfterMs?: number; cause?: number | string } = {},
  ) {
    super(message, { cause });
    this.retryAfterMs = retryAfterMs;
  }
}

/** The provider was not called, so nothing has been learnt of what was asked for. */
export class NotAsked extends Problem {}

/** The adapter of a role, or a 503 that names the setting which would give it one. */
export function configured<Adapter>(adapter: Adapter | undefined, setting: string): Adapter {
  if (adapter) return adapter;
  throw new Problem(503, `This server has no provider for that. Set ${setting}.`);
}
