import type { Headline } from '@morning-board/contract';

import { DAY, HOUR, MINUTE } from '@Constants/durations';
import { uniqueBy } from '@Utils/lists';
import { millis } from '@Utils/time';

export const MAX_HEADLINES = 8;

const ageOf = ({ publishedAt }: Headline, now: number) => now - millis(publishedAt);

const comparableTitle = ({ title }: Headline) =>
  title.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim();

export function freshHeadlines(headlines: Headline[], now: number): Headline[] {
  const newestFirst = headlines
    .filter((headline) => ageOf(headline, now) <= DAY && ageOf(headline, now) >= -HOUR)
    .sort((a, b) => millis(b.publishedAt) - millis(a.publishedAt));
  return uniqueBy(
    uniqueBy(newestFirst, ({ url }) => url),
    comparableTitle,
  ).slice(0, MAX_HEADLINES);
}

export function ageText(headline: Headline, now: number) {
  const age = ageOf(headline, now);
  if (age < MINUTE) return 'now';
  return age < HOUR ? `${Math.floor(age / MINUTE)} min` : `${Math.floor(age / HOUR)} h`;
}
