import { useSourceStates } from '@Services/Engine/engine';
import type { ModuleSource } from '@Types/moduleSource';
import type { ModuleState } from '@Types/moduleState';

const LOADING = { status: 'loading' } as const;

/** Which of the five states a source is in. The engine loads it while its module is on. */
export const useModuleState = <Payload>({ name }: ModuleSource<Payload>) =>
  useSourceStates((states) => states[name] ?? LOADING) as ModuleState<Payload>;
