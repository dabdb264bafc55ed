import { fetchChunksWith } from '@Services/chunks';

/** The only code splitting. Whatever two chunks shared would be loaded at start-up. */
export const provideChunks = () =>
  fetchChunksWith({
    parts: () => import('./deferredParts'),
    towns: () => import('./townParts'),
    map: () => import('@Components/MapPreview/MapCanvas'),
  });
