import type { AssetKind } from '@morning-board/contract';

import { digitsText } from '@Utils/locale';
import { MINUS } from '@Utils/text';

const SIGNIFICANT_DIGITS = 4;
const MAX_DECIMALS = 14;

/** The sign of what is shown: a value that rounds to zero has none. */
const shownSign = (value: number, decimals: number) =>
  /[1-9]/.test(digitsText(value, decimals)) ? Math.sign(value) : 0;

function signed(value: number, decimals: number, plus: string) {
  const sign = shownSign(value, decimals);
  return `${sign < 0 ? MINUS : sign > 0 ? plus : ''}${digitsText(value, decimals)}`;
}

/** Two, or four for a pair, unless a small price needs more to keep four significant digits. */
function decimalsOf(price: number, kind: AssetKind) {
  const usual = kind === 'fx' ? 4 : 2;
  const exponent = Number(price.toExponential(SIGNIFICANT_DIGITS - 1).split('e')[1]);
  return exponent < 0 ? Math.min(SIGNIFICANT_DIGITS - 1 - exponent, MAX_DECIMALS) : usual;
}

export const priceText = (price: number, kind: AssetKind) =>
  signed(price, decimalsOf(price, kind), '');

const TRENDS = {
  up: { tone: 'up', arrow: '▲ ', word: 'up' },
  down: { tone: 'down', arrow: '▼ ', word: 'down' },
  flat: { tone: 'muted', arrow: '', word: 'unchanged' },
} as const;

export interface Change {
  /** The change is written with this price's decimals. */
  price: number;
  change?: number | null;
  changePct?: number | null;
}

/** Undefined when there is no baseline, which must not read as "no change". */
export function describeChange({ price, change, changePct }: Change, kind: AssetKind) {
  if (typeof change !== 'number') return undefined;
  const decimals = decimalsOf(price, kind);
  const hasPct = typeof changePct === 'number';
  const visible = shownSign(change, decimals) !== 0 || (hasPct && shownSign(changePct, 2) !== 0);
  const trend = TRENDS[visible ? (change > 0 ? 'up' : 'down') : 'flat'];

  const amount = signed(change, decimals, '+');
  const percent = hasPct ? `${signed(changePct, 2, '+')}%` : undefined;
  const briefTrend = hasPct && shownSign(changePct, 2) === 0 ? TRENDS.flat : trend;
  const size = hasPct ? `${digitsText(changePct, 2)}%` : digitsText(change, decimals);
  return {
    tone: trend.tone,
    full: `${trend.arrow}${amount}${percent ? ` (${percent})` : ''}`,
    spoken: `${trend.word} ${digitsText(change, decimals)}${percent ? `, ${percent}` : ''}`,
    brief: {
      text: percent ?? amount,
      tone: briefTrend.tone,
      arrow: briefTrend.arrow,
      spoken: briefTrend === TRENDS.flat ? briefTrend.word : `${briefTrend.word} ${size}`,
    },
  };
}

export function changeSince(baseline: number | undefined, price: number): Change {
  if (baseline === undefined) return { price };
  const change = price - baseline;
  return { price, change, changePct: baseline === 0 ? null : (change / baseline) * 100 };
}
