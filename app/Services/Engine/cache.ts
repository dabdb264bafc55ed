import * as z from 'zod/mini';

import { removeEntries } from '@Services/Storage/store';
import { storedValue } from '@Services/Storage/storedValue';
import type { Cache } from '@Types/moduleSource';

interface CacheDeclaration<Payload> {
  name: string;
  version: number;
  schema: z.ZodMiniType<Payload>;
  /** Turns the payload of an earlier version into input for the schema. */
  migrate?: (payload: unknown, version: number) => unknown;
}

const AROUND_PAYLOAD = {
  inputs: z.string(),
  // Format 1 wrote it as text.
  fetchedAt: z.union([z.number(), z.pipe(z.iso.datetime(), z.transform(Date.parse))]),
  awaitsRest: z.optional(z.boolean()),
};

export const loadedSchema = <Payload>(payload: z.ZodMiniType<Payload>) =>
  z.optional(z.object({ ...AROUND_PAYLOAD, payload }));

const earlierSchema = loadedSchema(z.unknown());

/** Declares where a source keeps its last answer. */
export function storedCache<Payload>(declaration: CacheDeclaration<Payload>): Cache<Payload> {
  const { name, version, schema, migrate } = declaration;
  return storedValue({
    key: `cache.${name}`,
    version,
    schema: loadedSchema(schema),
    format1Key: { live: `cache.live.${name}`, demo: `cache.sample.${name}` },
    replaceable: true,
    migrate(data, from) {
      const saved = earlierSchema.safeParse(data).data;
      return saved && migrate ? { ...saved, payload: migrate(saved.payload, from) } : saved;
    },
  });
}

/** Every source's, the demo's included. */
export const forgetCaches = () => removeEntries(/(^|\/)cache\./);
