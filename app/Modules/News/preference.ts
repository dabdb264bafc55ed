import * as z from 'zod/mini';

import { storedValue } from '@Services/Storage/storedValue';
import { capitalise } from '@Utils/text';

const newsPreferenceSchema = z.object({
  categories: z.catch(z.array(z.string()).check(z.minLength(1)), ['world']),
  /** Empty means every source of the chosen categories. */
  sourceIds: z.catch(z.array(z.string()), []),
});
export type NewsPreference = z.infer<typeof newsPreferenceSchema>;

export const newsPreference = storedValue({
  key: 'news',
  version: 2,
  format1Key: 'news',
  schema: newsPreferenceSchema,
  initial: {},
});

export const categoriesText = ({ categories }: NewsPreference) =>
  categories.length > 1 ? `${categories.length} categories` : capitalise(categories.join());
