import type { ReactNode } from 'react';

import type { ModuleState, WithData } from '@Types/moduleState';

import { PillButton } from './Buttons';
import { CardPrompt } from './CardPrompt';
import { Skeleton } from './Skeleton';

export interface StateViewProps<Payload> {
  state: ModuleState<Payload>;
  /** The usual height of the content, which its skeleton keeps. */
  height: number;
  setup?: ReactNode;
  children?: (payload: Payload, state: WithData<Payload>) => ReactNode;
}

export function StateView<Payload>({ state, height, setup, children }: StateViewProps<Payload>) {
  switch (state.status) {
    case 'needsSetup':
      return setup;
    case 'loading':
      return <Skeleton height={height} />;
    case 'error':
      return (
        <CardPrompt message={state.message} detail={state.cause}>
          {state.retry && <PillButton kind="quiet" title="Retry" onPress={state.retry} />}
        </CardPrompt>
      );
    default:
      return children?.(state.payload, state);
  }
}
