import type { NewsQuery } from '@morning-board/contract/requests';
import * as z from 'zod';

import { isPrivateInTransit } from '../util/addresses';

const text = z
  .string('must be text')
  .trim()
  .min(1, 'must not be empty')
  .regex(/^\P{Cc}*$/u, 'must be one line, with no control characters');
/** Requests list these between commas, in any case. */
const identifier = text.toLowerCase().regex(/^[^,]*$/, 'must not hold a comma');

const sourceSchema = z.object(
  {
    id: identifier,
    name: text,
    category: identifier,
    url: text.refine(
      (url) => URL.canParse(url) && isPrivateInTransit(new URL(url)),
      'must be an https address (http only on loopback)',
    ),
  },
  'must be an object with id, name, category and url',
);
export type FeedSource = z.output<typeof sourceSchema>;

export const sourcesSchema = z
  .array(sourceSchema, 'must hold a JSON array of {id, name, category, url}')
  .min(1, 'must list at least one source')
  .superRefine((sources, context) => {
    const seen = new Set<string>();
    sources.forEach(({ id }, index) => {
      if (seen.has(id))
        context.addIssue({ code: 'custom', path: [index, 'id'], message: 'repeats' });
      seen.add(id);
    });
  });

/** A phone's stored choice can outlive the catalogue, so ids that match nothing are ignored. */
export function selectSources<Source extends FeedSource>(
  catalogue: Source[],
  { categories, sources }: NewsQuery,
) {
  const ids = new Set(sources);
  if (!categories.length) return catalogue.filter(({ id }) => ids.has(id));
  const inCategories = catalogue.filter(({ category }) => categories.includes(category));
  const chosen = inCategories.filter(({ id }) => ids.has(id));
  return chosen.length ? chosen : inCategories;
}
