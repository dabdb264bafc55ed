import type { ReactNode } from 'react';

import type { ModuleState } from '@Types/moduleState';

import { PillButton } from './Buttons';
import { Prompt } from './Prompt';
import { Skeleton } from './Skeleton';

export interface StateViewProps<Payload> {
  state: ModuleState<Payload>;
  /** The usual height of the content, which its skeleton keeps. */
  height: number;
  setup?: ReactNode;
  children?: (payload: Payload) => ReactNode;
}

export function StateView<Payload>({ state, height, setup, children }: StateViewProps<Payload>) {
  switch (state.status) {
    case 'needsSetup':
      return setup;
    case 'loading':
      return <Skeleton height={height} />;
    case 'error':
      return (
        <Prompt message={state.message} detail={state.cause}>
          {state.retry && <PillButton kind="quiet" title="Retry" onPress={state.retry} />}
        </Prompt>
      );
    default:
      return children?.(state.payload);
  }
}
