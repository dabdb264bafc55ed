import * as z from 'zod/mini';

import { freshness, instant, webUrl } from './fields';

export const MAX_TITLE_LENGTH = 200;

export const headlineSchema = z.object({
  id: z.string(),
  title: z.string(),
  sourceId: z.optional(z.string()),
  sourceName: z.string(),
  category: z.string(),
  url: webUrl,
  publishedAt: instant,
  ...freshness,
});
export const headlinesSchema = z.array(headlineSchema);
export type Headline = z.infer<typeof headlineSchema>;

const newsSourceSchema = z.object({ id: z.string(), name: z.string(), category: z.string() });
export const newsSourcesSchema = z.array(newsSourceSchema);
export type NewsSource = z.infer<typeof newsSourceSchema>;
