import { deferred, type DeferredOptions } from '@Components/deferred';

import type * as laterParts from './laterParts';

export const later = (name: keyof typeof laterParts, options?: DeferredOptions<object>) =>
  deferred<object>(async () => (await import('./laterParts'))[name], options);
