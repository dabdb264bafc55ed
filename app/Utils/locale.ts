// The words are English. The order of a date and the marks in a number follow the device.
import { format } from 'date-fns/format';

import { languageTag } from './deviceLocale';

/** Texts that `Intl` wrote, by locale and kind. It is slow, so each is asked for once. */
type Models = Partial<Record<string, string>>;

let models: Models = {};
let onLearn: ((models: Models) => void) | undefined;

/** With the models of an earlier open, a first frame need not wait for `Intl` to start. */
export function resumeModels(known: Models, save: (models: Models) => void) {
  models = known;
  onLearn = save;
}

function modelOf(kind: string, write: (tag: string) => string): string {
  const tag = languageTag();
  const known = models[`${tag} ${kind}`];
  if (known) return known;
  const model = write(tag);
  models = { ...models, [`${tag} ${kind}`]: model };
  onLearn?.(models);
  return model;
}

const writeNumber = (tag: string, value: number, decimals: number) =>
  new Intl.NumberFormat(tag, {
    numberingSystem: 'latn',
    minimumFractionDigits: decimals,
    maximumFractionDigits: decimals,
  }).format(value);

/** As many digits as a number holds for certain. */
const PRECISION = 15;

/** Without its sign: "4,317.27" in London, "4.317,27" in Berlin. */
export function digitsText(value: number, decimals: number) {
  const units = Math.round(Number((Math.abs(value) * 10 ** decimals).toPrecision(PRECISION)));
  if (!(units < 10 ** (PRECISION - 1)))
    return writeNumber(languageTag(), Math.abs(value), decimals);

  const digits = [...String(units).padStart(decimals + 1, '0')];
  const whole = digits.length - decimals;
  const model = modelOf(`${whole}.${decimals}`, (tag) =>
    writeNumber(tag, 10 ** (whole - 1), decimals),
  );
  return model.replace(/\d/g, () => digits.shift() ?? '');
}

function monthComesFirst() {
  const text = modelOf('date', (tag) =>
    new Intl.DateTimeFormat(tag, {
      calendar: 'gregory',
      numberingSystem: 'latn',
      month: 'numeric',
      day: 'numeric',
    }).format(new Date(2000, 10, 22, 12)),
  );
  return text.indexOf('11') < text.indexOf('22');
}

const DATE_PATTERNS = {
  long: ['EEE d MMMM', 'EEE, MMMM d'],
  short: ['d MMM', 'MMM d'],
  withYear: ['d MMM yyyy', 'MMM d, yyyy'],
} as const;

/** The date on the device's calendar: "Tue 12 January", "12 Jan" or "12 Jan 2027". */
export const dateText = (date: Date | number | string, style: keyof typeof DATE_PATTERNS) =>
  format(date, DATE_PATTERNS[style][monthComesFirst() ? 1 : 0]);
