/** A failure whose message is safe to show to a client. */
export class Problem extends Error {
  constructor(
    readonly status: number,
    message: string,
  ) {
    super(message);
  }
}

/** The adapter of a role, or a 503 that names the setting which would give it one. */
export function configured<Adapter>(adapter: Adapter | undefined, setting: string): Adapter {
  if (adapter) return adapter;
  throw new Problem(503, `This server has no provider for that. Set ${setting}.`);
}
