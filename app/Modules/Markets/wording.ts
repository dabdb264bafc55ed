// What is said beside a price, so that the card, the tile and the sheet say the same.
import type { Asset, AssetKind, Quote } from '@morning-board/contract';
import { format } from 'date-fns/format';

import { DAY } from '@Constants/durations';
import type { Tone } from '@Constants/palette';
import { dateText } from '@Utils/locale';
import { joinPresent } from '@Utils/text';
import { type Clock, isoDay, momentText, wallClock } from '@Utils/time';

import { describeChange, priceText } from './figures';
import { isDelayed, outOfHoursOf, type QuoteState, sessionOf, tradingDayOf } from './rules';

export const NOT_FOUND = 'Symbol unavailable';

export interface Moment {
  now: number;
  clock: Clock;
}

export const shortNameOf = ({ shortName, displayName }: Asset) => shortName ?? displayName;

/** A date with no zone, as a moment that has that date on this device. */
export const noonOf = (day: string) => new Date(`${day}T12:00`);

/** "Tue" or "Tuesday", and the date once a weekday would be ambiguous. */
export function dayName(day: string, now: number, weekday: 'EEE' | 'EEEE') {
  const noon = noonOf(day);
  return Math.abs(now - noon.getTime()) < 6 * DAY ? format(noon, weekday) : dateText(noon, 'short');
}

/** A metal in another currency or weight, whose name carries its unit. */
export const isFuturesBased = ({ kind, symbol }: Asset) =>
  kind === 'commodity' && symbol.includes(':');

/** Left out where the name has said it. */
const unitOf = (asset: Asset, { unit }: Quote) =>
  unit === 'pts' || asset.kind === 'fx' || isFuturesBased(asset) ? undefined : unit;

function sessionText(quote: Quote, kind: AssetKind, { now, clock }: Moment) {
  if (kind === 'fund') return 'Priced daily';
  const session = sessionOf(quote, now);
  if (!session || session.open) return session && 'Open';
  return session.until ? `Closed · opens ${momentText(session.until, now, clock)}` : 'Closed';
}

/** All that the strip says of an asset, which is much less work than its page. */
function describeMove({ kind }: Asset, quote: Quote, stale: boolean, now: number) {
  const isClosed = sessionOf(quote, now)?.open === false;
  const day = tradingDayOf(quote);
  const isPast = isClosed || day < isoDay(wallClock(now, quote.utcOffsetMin));
  const delayTone: Tone = isClosed ? 'muted' : 'warning';
  return {
    quote,
    stale,
    change: describeChange(quote, kind),
    /** The Delayed tag's colour, if it has one. */
    delayed: isDelayed(quote, kind, now) ? delayTone : undefined,
    /** The day that the change belongs to, unless that day is still going on. */
    pastDay: isPast ? day : undefined,
  };
}

/** A stale quote cannot vouch for its market's state, nor for what is moving now. */
function describeQuote(asset: Asset, quote: Quote, stale: boolean, moment: Moment) {
  const { now, clock } = moment;
  const { kind } = asset;
  const moving = stale ? undefined : outOfHoursOf(quote, kind, now);
  return {
    ...describeMove(asset, quote, stale, now),
    price: priceText(quote.price, kind),
    unit: unitOf(asset, quote),
    basis: kind === 'commodity' ? (isFuturesBased(asset) ? 'futures-based' : 'futures') : undefined,
    time: momentText(quote.quotedAt, now, clock),
    isOpen: !stale && sessionOf(quote, now)?.open === true,
    session: stale ? undefined : sessionText(quote, kind, moment),
    moving: moving && {
      name: kind === 'index' ? `${moving.name} now` : moving.name,
      of: moving.of,
      isCurrent: moving.isCurrent,
      price: priceText(moving.price, kind),
      change: describeChange(moving, kind),
      time: momentText(moving.quotedAt, now, clock),
    },
  };
}
export type QuoteText = ReturnType<typeof describeQuote>;

export const describeState = (asset: Asset, state: QuoteState, moment: Moment) =>
  'payload' in state && state.payload
    ? describeQuote(asset, state.payload, state.status === 'stale', moment)
    : undefined;

export const moveInState = (asset: Asset, state: QuoteState, now: number) =>
  'payload' in state && state.payload
    ? describeMove(asset, state.payload, state.status === 'stale', now)
    : undefined;

/** Why there is no price to show. */
export function absenceText(state: QuoteState) {
  if ('payload' in state) return NOT_FOUND;
  return state.status === 'error' ? state.message : 'Loading';
}

/** All that is known of one asset, for a screen reader. */
export function spokenQuote(asset: Asset, state: QuoteState, moment: Moment) {
  const text = describeState(asset, state, moment);
  if (!text) return `${asset.displayName}, ${absenceText(state)}`;
  const { moving } = text;
  return joinPresent(
    ', ',
    joinPresent(' ', asset.displayName, text.basis),
    joinPresent(' ', text.price, text.quote.unit),
    text.change?.spoken,
    `at ${text.time}`,
    text.delayed && 'delayed',
    text.stale && 'stale',
    moving &&
      joinPresent(
        ' ',
        moving.of,
        moving.name,
        moving.change?.brief.spoken,
        !moving.isCurrent && `at ${moving.time}`,
      ),
  );
}

/** An asset's move alone: "Apple down 0.35% on Tuesday". */
export function spokenMove(asset: Asset, state: QuoteState, { now }: Pick<Moment, 'now'>) {
  const text = moveInState(asset, state, now);
  if (!text) return `${asset.displayName}: ${absenceText(state)}`;
  return joinPresent(
    ' ',
    asset.displayName,
    text.change?.brief.spoken ?? priceText(text.quote.price, asset.kind),
    text.pastDay && `on ${dayName(text.pastDay, now, 'EEEE')}`,
    text.stale ? '(stale)' : text.delayed === 'warning' && '(delayed)',
  );
}
