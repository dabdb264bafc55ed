import {
  chanceInHour,
  type ForecastHour,
  hoursToJudge,
  LIKELY_PCT,
  POSSIBLE_PCT,
} from '@morning-board/contract';

import { type Clock, millis, timeText } from '@Utils/time';

import type { Outlook } from './outlook';
import { hourText } from './wording';

/** Fewer saved hours than this are too few to call a day good. */
const MIN_HOURS_FOR_ALL_CLEAR = 6;

export type Hazard = 'Snow' | 'Ice' | 'Hot' | 'Wind' | 'Storm';

export interface Advice {
  line: string;
  /** For the tile. */
  word: string;
  /** "from 17:00" or "until 12:00". */
  when?: string;
  /** The hazards that the line leaves unsaid. */
  tags: Hazard[];
}

/** The figures that the rules read, of an hour, of now, or of the day as a whole. */
type Figures = Omit<ForecastHour, 'time'>;
type Test = (figures: Figures) => boolean;

// Thresholds are in °C and km/h, and a missing value matches nothing.
const wetFrom = (percent: number) => (at: Figures) => (chanceInHour(at) ?? 0) >= percent;
const isSnowy: Test = ({ precipKind }) => precipKind === 'snow';
const isFreezing: Test = ({ temp }) => (temp ?? Infinity) <= 0;
const isHot: Test = ({ temp }) => (temp ?? -Infinity) >= 32;
const isWindy: Test = ({ windKph }) => (windKph ?? 0) >= 40;

const HAZARDS: [Hazard, Test][] = [
  ['Snow', isSnowy],
  ['Ice', (at) => isFreezing(at) || at.precipKind === 'freezingRain'],
  ['Hot', isHot],
  ['Wind', isWindy],
  ['Storm', ({ precipKind }) => precipKind === 'storm'],
];

interface Wording {
  line: string;
  word: string;
  says?: Hazard;
}

/** The first that applies wins. */
const RULES: (Wording & { applies: Test; inSnow?: Wording })[] = [
  {
    applies: wetFrom(LIKELY_PCT),
    line: 'Rain likely — take an umbrella',
    word: 'Umbrella',
    inSnow: { line: 'Snow likely — allow extra time', word: 'Snow', says: 'Snow' },
  },
  {
    applies: wetFrom(POSSIBLE_PCT),
    line: 'Possible showers later',
    word: 'Showers',
    inSnow: { line: 'Possible snow later', word: 'Snow', says: 'Snow' },
  },
  { applies: isFreezing, line: 'Freezing — watch for ice', word: 'Freezing', says: 'Ice' },
  { applies: isHot, line: 'Hot day — carry water', word: 'Hot', says: 'Hot' },
  { applies: isWindy, line: 'Strong winds expected', word: 'Windy', says: 'Wind' },
];

const FALLING = { rain: 'rain', snow: 'snow', thunder: 'storm' } as const;

function figuresNow({ observed }: Outlook): Figures {
  if (!observed) return {};
  const falling = Object.entries(FALLING).find(([sky]) => sky === observed.sky);
  // With a kind and no chance, it counts as certain.
  return { temp: observed.currentTemp, windKph: observed.windKph, precipKind: falling?.[1] };
}

function figuresOfDay({ observed, high, low }: Outlook): Figures[] {
  const precipChancePct = observed?.precipChancePct ?? 0;
  // A reply need not say what would fall, other than in its text.
  const snow = precipChancePct >= POSSIBLE_PCT && /snow/i.test(observed?.shortForecast ?? '');
  return [
    { temp: high },
    { temp: low },
    { precipChancePct, precipKind: snow ? 'snow' : undefined },
  ];
}

function whenOf(applies: Test, present: Figures, hours: ForecastHour[], now: number, clock: Clock) {
  const first = hours.find(applies);
  if (!first) return undefined;
  if (!applies(present) && millis(first.time) > now) return `from ${hourText(first, clock)}`;
  // The end of the last spell, so that a lull does not pass for the end.
  const after = hours[hours.map(applies).lastIndexOf(true) + 1];
  return after && `until ${hourText(after, clock)}`;
}

function daylightAdvice(outlook: Outlook, now: number, clock: Clock): Wording | undefined {
  const { polar, sunrise, sunriseUtcOffsetMin, observed, hours } = outlook;
  if (polar === 'night') return { line: 'Dark start — no sunrise today', word: 'Dark' };
  if (sunrise && now < millis(sunrise)) {
    const time = timeText(sunrise, clock, sunriseUtcOffsetMin);
    return { line: `Dark start — sunrise at ${time}`, word: 'Dark' };
  }
  if (!observed && hours.length < MIN_HOURS_FOR_ALL_CLEAR) return undefined;
  return { line: 'Good conditions to head out', word: 'Good' };
}

/** Undefined when too little is left of an old forecast. */
export function adviceFor(outlook: Outlook, now: number, clock: Clock): Advice | undefined {
  const present = figuresNow(outlook);
  const hours = hoursToJudge(outlook.hours);
  const figures: Figures[] = [present, ...hours, ...figuresOfDay(outlook)];

  const rule = RULES.find(({ applies }) => figures.some(applies));
  // What falls first decides between rain and snow.
  const firstToFall = rule && figures.filter(rule.applies).find(({ precipKind }) => precipKind);
  const inSnow = firstToFall && isSnowy(firstToFall) ? rule.inSnow : undefined;
  const wording = inSnow ?? rule ?? daylightAdvice(outlook, now, clock);
  if (!wording) return undefined;

  const hazards = HAZARDS.filter(([, test]) => figures.some(test)).map(([hazard]) => hazard);
  return {
    line: wording.line,
    word: wording.word,
    when: rule && whenOf(rule.applies, present, hours, now, clock),
    tags: hazards.filter((hazard) => hazard !== wording.says),
  };
}
