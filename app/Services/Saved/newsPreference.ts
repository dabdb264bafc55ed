import * as z from 'zod/mini';

import { savedValue } from '@Services/Storage/savedValue';
import { capitalise } from '@Utils/text';

const newsPreferenceSchema = z.object({
  categories: z.catch(z.array(z.string()).check(z.minLength(1)), ['world']),
  /** Empty means every source of the chosen categories. */
  sourceIds: z.catch(z.array(z.string()), []),
});
export type NewsPreference = z.infer<typeof newsPreferenceSchema>;

export const newsPreference = savedValue(
  'news',
  (stored) => newsPreferenceSchema.safeParse(stored).data ?? newsPreferenceSchema.parse({}),
);

export const categoriesText = ({ categories }: NewsPreference) =>
  categories.length > 1 ? `${categories.length} categories` : capitalise(categories.join());
