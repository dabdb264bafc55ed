import * as z from 'zod/mini';

export const instant = z.iso.datetime({ offset: true });
export const webUrl = z.string().check(z.regex(/^https?:\/\//i));
export const chancePct = z.nullish(z.number().check(z.gte(0), z.lte(100)));
/** Minutes east of UTC, so that the app needs no time zone database. */
export const utcOffsetMin = z.optional(z.number());

export const latitudeSchema = z.number().check(z.gte(-90), z.lte(90));
export const longitudeSchema = z.number().check(z.gte(-180), z.lte(180));

/** `stale` marks a last good value, served because its provider failed. */
export const freshness = { stale: z.optional(z.boolean()), fetchedAt: z.optional(instant) };

export const creditSchema = z.object({ text: z.string(), url: webUrl });
export type Credit = z.infer<typeof creditSchema>;
