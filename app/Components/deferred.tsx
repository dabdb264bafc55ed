import { type ComponentProps, type ComponentType, useDeferredValue } from 'react';

import { useChunk } from '@Hooks/useChunk';
import type { Chunks } from '@Services/chunks';

import { StateView } from './StateView';

type Parts = Chunks['parts'];
type PropsOf<Name extends keyof Parts> = ComponentProps<Parts[Name]> & object;

export function MissingChunk({ retry }: { retry: () => void }) {
  const message = 'This needs a connection the first time.';
  return <StateView height={0} state={{ status: 'error', message, retry }} />;
}

/**
 * A component from `Routes/deferredParts`. A phone draws it at once; a browser, when its code has
 * arrived. With a `Placeholder` it waits for the fetch that follows the first paint.
 */
export function deferred<Name extends keyof Parts>(
  name: Name,
  Placeholder?: ComponentType<PropsOf<Name>>,
) {
  return function Deferred(props: PropsOf<Name>) {
    const { code, retry } = useChunk('parts', !Placeholder);
    // Taking a placeholder's place is never urgent.
    const Part = useDeferredValue(code)?.[name] as typeof Placeholder;
    const Shown = Part ?? Placeholder;
    if (Shown) return <Shown {...props} />;
    return !code && retry && <MissingChunk retry={retry} />;
  };
}
