// Shares, ETFs, funds and coins: the assets that go by a ticker, and that no list could hold.
import * as z from 'zod';

import { exchangeOf, MANY_FUND_CURRENCIES, STANDINGS, suffixOf } from './exchanges';
import type { Listing } from './listing';

const SECURITY_KINDS = ['share', 'etf', 'fund', 'crypto'] as const;
export type SecurityKind = (typeof SECURITY_KINDS)[number];

export const securitySchema = z.object({
  kind: z.enum(SECURITY_KINDS),
  ticker: z.string(),
  name: z.string(),
  exchange: z.string().optional(),
  currency: z.string().optional(),
  /** Traded over the counter, and so never the home listing. */
  isOffExchange: z.boolean().optional(),
});
export type Security = z.output<typeof securitySchema>;

export const isTicker = (text: string) => /^[A-Z0-9][A-Z0-9.&-]{0,23}$/.test(text);

const MAX_SHORT_NAME = 14;
/** A fund's number at a data vendor, or a company's at an Asian exchange. */
const MEANINGLESS_TICKER = /^\d/;

/** A company's legal form, and the exchanges where companies of that form are at home. */
const LEGAL_FORMS: [form: string, homes: string[]][] = [
  ['inc|incorporated', ['']],
  ['ag|aktiengesellschaft|kgaa', ['DE', 'SW', 'VI']],
  ['se', ['DE', 'PA']],
  ['plc|p\\.l\\.c', ['L', 'IR']],
  ['n\\.?v', ['AS', 'BR']],
  ['s\\.?p\\.?a', ['MI']],
  ['s\\.a\\.b\\. de c\\.v', ['MX']],
  ['s\\.?a|société anonyme', ['PA', 'MC', 'SW', 'SA', 'WA']],
  ['corp|corporation|(?<!& )co(mpany)?|ltd|limited|ab( \\(publ\\))?|a/s|asa|oyj', []],
];
const FORMS = LEGAL_FORMS.map(([form, homes]) => ({
  ending: new RegExp(`,? (${form})\\.?$`, 'i'),
  homes,
}));

/** "Samsung Electronics Co., Ltd." is Samsung Electronics. */
function withoutLegalForm(name: string): string {
  const form = FORMS.find(({ ending }) => ending.test(name));
  return form ? withoutLegalForm(name.replace(form.ending, '')) : name;
}

function usualCurrency({ kind, ticker }: Security) {
  if (kind === 'crypto') return /-([A-Z]{3})$/.exec(ticker)?.[1];
  const isUnsure = kind !== 'share' && MANY_FUND_CURRENCIES.includes(suffixOf(ticker));
  return isUnsure ? undefined : exchangeOf(ticker).currency;
}

function plainName({ kind, name }: Security, currency: string | undefined) {
  if (kind === 'share') return withoutLegalForm(name);
  // A coin is named with its currency, which goes without saying for the dollar.
  return kind === 'crypto' && currency === 'USD' ? name.replace(/ USD$/, '') : name;
}

/** The kind leads the symbol, so that a share called GOLD or DAX is none of our own symbols. */
export function securityListing(security: Security, aliases: string[] = []): Listing {
  const { kind, ticker, currency = usualCurrency(security) } = security;
  const isCoin = kind === 'crypto';
  const displayName = plainName(security, currency);
  // The provider numbers coins whose letters are taken: PEPE24478.
  const code = ticker.replace(isCoin ? /\d{4,}(?=-)|-[A-Z]{3}$/g : /\.[A-Z]+$/, '');
  const exchange = isCoin ? 'All exchanges' : (security.exchange ?? exchangeOf(ticker).name);
  const isLong = displayName.length > MAX_SHORT_NAME && !MEANINGLESS_TICKER.test(code);
  return {
    symbol: `${kind.toUpperCase()}:${ticker}`,
    displayName,
    kind,
    detail: [isCoin ? code : ticker, exchange, currency].filter(Boolean).join(' · '),
    shortName: isLong ? code : undefined,
    ticker,
    aliases: [ticker, code, ...aliases],
  };
}

/** Any well-formed symbol is asked for, since only the provider knows every ticker. */
export function securityOfSymbol(symbol: string) {
  const kind = SECURITY_KINDS.find((name) => symbol.startsWith(`${name.toUpperCase()}:`));
  const ticker = symbol.slice(symbol.indexOf(':') + 1);
  return kind && isTicker(ticker) ? securityListing({ kind, ticker, name: ticker }) : undefined;
}

/** Lower is nearer home. A search does not name the home listing, so this is a judgement. */
function distanceFromHome({ name, ticker, isOffExchange }: Security) {
  if (isOffExchange) return STANDINGS.length;
  const homes = FORMS.find(({ ending }) => ending.test(name))?.homes ?? [];
  const place = homes.indexOf(suffixOf(ticker));
  return place >= 0 ? place - homes.length : STANDINGS.indexOf(exchangeOf(ticker).standing);
}

/** Keeps the order of the companies, and brings each one's listings together. */
export function homeListingsFirst(found: Security[]) {
  const companyOf = ({ name }: Security) => withoutLegalForm(name).toLowerCase();
  const companies = found.map(companyOf);
  const placeOf = (security: Security) => companies.indexOf(companyOf(security));
  return found.toSorted(
    (a, b) => placeOf(a) - placeOf(b) || distanceFromHome(a) - distanceFromHome(b),
  );
}
