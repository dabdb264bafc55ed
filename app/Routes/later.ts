import { deferred, type DeferredOptions } from '@Components/deferred';

import type * as laterParts from './laterParts';

export const later = (name: keyof typeof laterParts, options?: DeferredOptions) =>
  deferred<object>(async () => (await import('./laterParts'))[name], options);
