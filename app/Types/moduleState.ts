export type ModuleState<Payload> =
  | { status: 'needsSetup' }
  | { status: 'loading' }
  | { status: 'error'; message: string; cause?: string; retry?: () => void }
  | { status: 'ready' | 'stale'; payload: Payload; updatedAt: number; retry?: () => void };
