import { placeSuggestionSchema } from '@morning-board/contract';
import * as z from 'zod/mini';

import { inDemo } from '@Services/Backend/demo';
import { storedValue } from '@Services/Storage/storedValue';
import { metresBetween } from '@Utils/geo';
import { uniqueBy } from '@Utils/lists';
import { lenientList } from '@Utils/schemas';

export const MIN_METRES_APART = 200;

const placeSchema = z.extend(placeSuggestionSchema, {
  kind: z.enum(['home', 'destination']),
  label: z.string().check(z.maxLength(40)),
});
export type Place = z.infer<typeof placeSchema>;
export type PlaceKind = Place['kind'];

const placesSchema = lenientList(placeSchema, (all) => uniqueBy(all, ({ kind }) => kind));

export const DEMO_PLACES: Place[] = [
  {
    kind: 'home',
    label: 'Home',
    addressText: 'Sample home, Richmond',
    latitude: 51.4613,
    longitude: -0.3037,
  },
  {
    kind: 'destination',
    label: 'Work',
    addressText: 'Sample office, London',
    latitude: 51.5155,
    longitude: -0.0922,
  },
];

const isFromDemo = ({ addressText }: Place) =>
  DEMO_PLACES.some((demo) => demo.addressText === addressText);

export const places = storedValue({
  key: 'places',
  version: 2,
  format1Key: 'places',
  schema: placesSchema,
  initial: [],
  // Format 1 kept the demo's places among the user's own.
  migrate: (data) =>
    placesSchema.safeParse(data).data?.filter((place) => inDemo() || !isFromDemo(place)),
});

const ofKind = (all: Place[], kind: PlaceKind) => all.find((place) => place.kind === kind);
const otherThan = (kind: PlaceKind) => places.get().filter((place) => place.kind !== kind);

export const getPlace = (kind: PlaceKind) => ofKind(places.get(), kind);
export const usePlace = (kind: PlaceKind) => places.useSelected((all) => ofKind(all, kind));

export function savePlace(place: Place): 'saved' | 'tooClose' {
  const others = otherThan(place.kind);
  if (others.some((other) => metresBetween(other, place) < MIN_METRES_APART)) return 'tooClose';

  places.set(place.kind === 'home' ? [place, ...others] : [...others, place]);
  return 'saved';
}

export const removePlace = (kind: PlaceKind) => places.set(otherThan(kind));
