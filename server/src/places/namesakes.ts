import type { PlaceSuggestion } from '@morning-board/contract';

import type { FoundPlace } from './provider';

/** About a kilometre. Nearer namesakes are one place listed twice, as a town and as its parish. */
const SAME_PLACE_DEGREES = 0.01;

/** Each part that exists, once: "Singapore", not "Singapore, Singapore". */
const textOf = ({ name, region }: FoundPlace, district?: string) =>
  [...new Set([...name, district, ...region].filter(Boolean))].join(', ');

const isBeside = (a: FoundPlace, b: FoundPlace) =>
  Math.hypot(a.latitude - b.latitude, a.longitude - b.longitude) < SAME_PLACE_DEGREES;

/** Gives each place a text that no other has: with a district of its own, or else its coordinates. */
export function tellApart(found: FoundPlace[]): PlaceSuggestion[] {
  const named = found
    .map((place) => ({ ...place, text: textOf(place) }))
    .filter(({ text }) => text);
  const places = named.filter(
    (place) => place === named.find((other) => other.text === place.text && isBeside(other, place)),
  );

  return places.map((place) => {
    const { text, latitude, longitude } = place;
    const namesakes = places.filter((other) => other !== place && other.text === text);
    if (namesakes.length === 0) return { addressText: text, latitude, longitude };

    const telling = place.districts.filter((district) => textOf(place, district) !== text);
    const own = telling.find((name) => !namesakes.some((other) => other.districts.includes(name)));
    const addressText = own
      ? textOf(place, own)
      : `${textOf(place, telling[0])} (${latitude.toFixed(3)}, ${longitude.toFixed(3)})`;
    return { addressText, latitude, longitude };
  });
}
