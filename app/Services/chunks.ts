// Code that a browser fetches after start-up. `Routes/chunks` says what each chunk holds.
import { create } from 'zustand';

// eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Routes fills it in.
export interface Chunks {}

type Fetchers = { [Name in keyof Chunks]: () => Promise<Chunks[Name]> };

export const useChunks = create<Partial<Chunks>>(() => ({}));

let fetchers: Fetchers;

export const fetchChunksWith = (given: Fetchers) => void (fetchers = given);

/** Rejects when a browser has neither a copy nor a network. */
export async function loadChunk<Name extends keyof Chunks>(name: Name): Promise<Chunks[Name]> {
  const code = useChunks.getState()[name] ?? (await fetchers[name]());
  useChunks.setState({ [name]: code });
  return code;
}
