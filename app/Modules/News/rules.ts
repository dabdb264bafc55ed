import type { Headline } from '@morning-board/contract';

import { DAY, HOUR, MINUTE } from '@Constants/durations';
import { uniqueBy } from '@Utils/lists';
import { millis } from '@Utils/time';

import type { NewsPreference } from './preference';

export const CLOSED_HEADLINES = 3;
export const OPEN_HEADLINES = 8;
/** Enough to fill the card after a change of sources, and quick to read at the next start. */
const KEPT_HEADLINES = 24;

const ageOf = ({ publishedAt }: Headline, now: number) => now - millis(publishedAt);

const newestFirst = (headlines: Headline[]) =>
  [...headlines].sort((a, b) => millis(b.publishedAt) - millis(a.publishedAt));

const comparableTitle = ({ title }: Headline) =>
  title.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim();

const withoutRepeats = (headlines: Headline[]) =>
  uniqueBy(
    uniqueBy(newestFirst(headlines), ({ url }) => url),
    comparableTitle,
  );

export const freshHeadlines = (headlines: Headline[], now: number) =>
  withoutRepeats(headlines.filter((one) => ageOf(one, now) <= DAY && ageOf(one, now) >= -HOUR));

function groupsOf(headlines: Headline[], keyOf: (headline: Headline) => string) {
  const keys = [...new Set(headlines.map(keyOf))];
  return keys.map((key) => headlines.filter((headline) => keyOf(headline) === key));
}

/** The first of each list, then the second of each, and so on. */
const inTurn = (lists: Headline[][]) =>
  lists
    .flatMap((list) => list.map((headline, turn) => ({ headline, turn })))
    .sort((a, b) => a.turn - b.turn)
    .map(({ headline }) => headline);

/** Takes a list that is newest first. Categories take turns, and so do the sources within each. */
export function fairMix(headlines: Headline[], count: number): Headline[] {
  const byCategory = groupsOf(headlines, ({ category }) => category).map((ofCategory) =>
    inTurn(groupsOf(ofCategory, ({ sourceName }) => sourceName)),
  );
  return newestFirst(inTurn(byCategory).slice(0, count));
}

/** When none is fresh, it may be the clock that is wrong, so they are kept all the same. */
export function worthKeeping(headlines: Headline[], now: number): Headline[] {
  const fresh = fairMix(freshHeadlines(headlines, now), KEPT_HEADLINES);
  return fresh.length > 0 ? fresh : fairMix(withoutRepeats(headlines), KEPT_HEADLINES);
}

/** A headline that does not name its source is known only by its category. */
export const isChosen = ({ category, sourceId }: Headline, preference: NewsPreference) =>
  preference.categories.includes(category) &&
  (preference.sourceIds.length === 0 || preference.sourceIds.includes(sourceId ?? ''));

export function ageText(headline: Headline, now: number) {
  const age = ageOf(headline, now);
  if (age < MINUTE) return 'now';
  return age < HOUR ? `${Math.floor(age / MINUTE)} min` : `${Math.floor(age / HOUR)} h`;
}
