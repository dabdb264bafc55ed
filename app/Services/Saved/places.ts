import { placeSuggestionSchema } from '@morning-board/contract';
import * as z from 'zod/mini';

import { savedValue, validItems } from '@Services/Storage/savedValue';
import { metresBetween, pointText } from '@Utils/geo';
import { uniqueBy } from '@Utils/lists';

import { clearCommuteSamples } from './commuteSamples';

export const MIN_METRES_APART = 200;

const placeSchema = z.extend(placeSuggestionSchema, {
  kind: z.enum(['home', 'destination']),
  label: z.string().check(z.maxLength(40)),
});
export type Place = z.infer<typeof placeSchema>;
export type PlaceKind = Place['kind'];

export const places = savedValue('places', (stored) =>
  uniqueBy(validItems(placeSchema, stored), ({ kind }) => kind),
);

const ofKind = (all: Place[], kind: PlaceKind) => all.find((place) => place.kind === kind);
const otherThan = (kind: PlaceKind) => places.get().filter((place) => place.kind !== kind);

export const getPlace = (kind: PlaceKind) => ofKind(places.get(), kind);
export const usePlace = (kind: PlaceKind) => places.useSelected((all) => ofKind(all, kind));

export function savePlace(place: Place): 'saved' | 'tooClose' {
  const others = otherThan(place.kind);
  if (others.some((other) => metresBetween(other, place) < MIN_METRES_APART)) return 'tooClose';

  const before = getPlace(place.kind);
  if (!before || pointText(before) !== pointText(place)) clearCommuteSamples();
  places.set(place.kind === 'home' ? [place, ...others] : [...others, place]);
  return 'saved';
}

export function removePlace(kind: PlaceKind) {
  clearCommuteSamples();
  places.set(otherThan(kind));
}
