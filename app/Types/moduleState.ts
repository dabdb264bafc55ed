interface Trouble {
  /** Why there is nothing newer. */
  cause?: string;
  retry?: () => void;
}

export interface WithData<Payload> extends Trouble {
  status: 'ready' | 'stale';
  payload: Payload;
  updatedAt: number;
  /** Part of the data is still being asked for. */
  awaitsRest?: boolean;
}

export type ModuleState<Payload> =
  | { status: 'needsSetup' }
  | { status: 'loading' }
  | ({ status: 'error'; message: string } & Trouble)
  | WithData<Payload>;
