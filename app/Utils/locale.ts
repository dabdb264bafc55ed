// The words are English. The order of a date and the marks in a number follow the device.
import { format } from 'date-fns/format';

import { languageTag } from './deviceLocale';

/** An `Intl` format is slow to make, so each is made once. */
function perLocale<Made>(make: (tag: string, variant: number) => Made) {
  const made = new Map<string, Made>();
  return (variant = 0) => {
    const tag = languageTag();
    const key = `${tag} ${variant}`;
    if (!made.has(key)) made.set(key, make(tag, variant));
    return made.get(key) as Made;
  };
}

const numberFormat = perLocale(
  (tag, decimals) =>
    new Intl.NumberFormat(tag, {
      numberingSystem: 'latn',
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    }),
);

/** Without its sign: "4,317.27" in London, "4.317,27" in Berlin. */
export const digitsText = (value: number, decimals: number) =>
  numberFormat(decimals).format(Math.abs(value));

const monthComesFirst = perLocale((tag) => {
  const text = new Intl.DateTimeFormat(tag, {
    calendar: 'gregory',
    numberingSystem: 'latn',
    month: 'numeric',
    day: 'numeric',
  }).format(new Date(2000, 10, 22, 12));
  return text.indexOf('11') < text.indexOf('22');
});

const DATE_PATTERNS = {
  long: ['EEE d MMMM', 'EEE, MMMM d'],
  short: ['d MMM', 'MMM d'],
  withYear: ['d MMM yyyy', 'MMM d, yyyy'],
} as const;

/** The date on the device's calendar: "Tue 12 January", "12 Jan" or "12 Jan 2027". */
export const dateText = (date: Date | number | string, style: keyof typeof DATE_PATTERNS) =>
  format(date, DATE_PATTERNS[style][monthComesFirst() ? 1 : 0]);
