import type { AssetKind } from '@morning-board/contract';

import { MINUS } from '@Utils/text';

// Not Intl, whose first use would take a tenth of the board's opening time.
const digits = (value: number, decimals: number) =>
  Math.abs(value)
    .toFixed(decimals)
    .replace(/\B(?=(\d{3})+\.)/g, ',');

/** The sign of what is shown: a value that rounds to zero has none. */
const shownSign = (value: number, decimals: number) =>
  /[1-9]/.test(digits(value, decimals)) ? Math.sign(value) : 0;

function signed(value: number, decimals: number, plus: string) {
  const sign = shownSign(value, decimals);
  return `${sign < 0 ? MINUS : sign > 0 ? plus : ''}${digits(value, decimals)}`;
}

const decimalsOf = (kind: AssetKind) => (kind === 'fx' ? 4 : 2);

export const priceText = (price: number, kind: AssetKind) => signed(price, decimalsOf(kind), '');

const TRENDS = {
  up: { tone: 'up', arrow: '▲ ', word: 'up' },
  down: { tone: 'down', arrow: '▼ ', word: 'down' },
  flat: { tone: 'muted', arrow: '', word: 'unchanged' },
} as const;

export interface Change {
  change?: number | null;
  changePct?: number | null;
}

/** Undefined when there is no baseline, which must not read as "no change". */
export function describeChange({ change, changePct }: Change, kind: AssetKind) {
  if (typeof change !== 'number') return undefined;
  const decimals = decimalsOf(kind);
  const hasPct = typeof changePct === 'number';
  const visible = shownSign(change, decimals) !== 0 || (hasPct && shownSign(changePct, 2) !== 0);
  const trend = TRENDS[visible ? (change > 0 ? 'up' : 'down') : 'flat'];

  const amount = signed(change, decimals, '+');
  const percent = hasPct ? `${signed(changePct, 2, '+')}%` : undefined;
  const percentTrend = hasPct && shownSign(changePct, 2) === 0 ? TRENDS.flat : trend;
  return {
    tone: trend.tone,
    full: `${trend.arrow}${amount}${percent ? ` (${percent})` : ''}`,
    spoken: `${trend.word} ${digits(change, decimals)}${percent ? `, ${percent}` : ''}`,
    brief: { text: percent ?? amount, tone: percentTrend.tone, arrow: percentTrend.arrow },
  };
}

export function changeSince(baseline: number | undefined, price: number): Change {
  if (baseline === undefined) return {};
  const change = price - baseline;
  return { change, changePct: baseline === 0 ? null : (change / baseline) * 100 };
}
