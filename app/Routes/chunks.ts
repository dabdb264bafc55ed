import * as map from '@Components/MapPreview/MapCanvas';
import { useChunks } from '@Services/chunks';

import * as parts from './deferredParts';
import * as towns from './townParts';

declare module '@Services/chunks' {
  interface Chunks {
    parts: typeof parts;
    towns: typeof towns;
    map: typeof map;
  }
}

/** A phone has all of its code in one bundle. */
export const provideChunks = () => useChunks.setState({ parts, towns, map });
