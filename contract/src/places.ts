import * as z from 'zod/mini';

import { latitudeSchema, longitudeSchema } from './fields';

export const placeSuggestionSchema = z.object({
  addressText: z.string(),
  latitude: latitudeSchema,
  longitude: longitudeSchema,
});
export const placeSuggestionsSchema = z.array(placeSuggestionSchema);
export type PlaceSuggestion = z.infer<typeof placeSuggestionSchema>;
