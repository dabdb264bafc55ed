/** How likely a listing there is to be its company's home listing, the likeliest first. */
export const STANDINGS = ['domestic', 'american', 'mixed', 'secondary'] as const;

interface Exchange {
  name: string;
  /** As a row shows it. Without one, listings there come in several. */
  currency?: string;
  /** How many minutes the feed runs behind. */
  delayMin: number;
  standing: (typeof STANDINGS)[number];
}

/** By a ticker's suffix. American tickers have none. */
const EXCHANGES: Record<string, [string, Exchange['currency'], number, Exchange['standing']]> = {
  '': ['United States', 'USD', 0, 'american'],
  TO: ['Toronto', 'CAD', 0, 'mixed'],
  V: ['TSX Venture', 'CAD', 0, 'domestic'],
  CN: ['Canadian Securities Exchange', 'CAD', 0, 'domestic'],
  NE: ['Cboe Canada', 'CAD', 0, 'secondary'],
  MX: ['Mexico', 'MXN', 20, 'secondary'],
  SA: ['São Paulo', 'BRL', 15, 'mixed'],
  BA: ['Buenos Aires', 'ARS', 30, 'secondary'],
  SN: ['Santiago', 'CLP', 15, 'secondary'],
  L: ['London', 'pence', 15, 'mixed'],
  IL: ['London International', undefined, 20, 'secondary'],
  IR: ['Dublin', 'EUR', 15, 'domestic'],
  DE: ['Xetra', 'EUR', 15, 'mixed'],
  F: ['Frankfurt', 'EUR', 15, 'secondary'],
  SG: ['Stuttgart', 'EUR', 15, 'secondary'],
  DU: ['Düsseldorf', 'EUR', 15, 'secondary'],
  MU: ['Munich', 'EUR', 15, 'secondary'],
  HM: ['Hamburg', 'EUR', 15, 'secondary'],
  HA: ['Hanover', 'EUR', 15, 'secondary'],
  BE: ['Berlin', 'EUR', 15, 'secondary'],
  PA: ['Paris', 'EUR', 15, 'domestic'],
  AS: ['Amsterdam', 'EUR', 15, 'domestic'],
  BR: ['Brussels', 'EUR', 15, 'domestic'],
  LS: ['Lisbon', 'EUR', 15, 'domestic'],
  MC: ['Madrid', 'EUR', 15, 'domestic'],
  MI: ['Milan', 'EUR', 20, 'mixed'],
  VI: ['Vienna', 'EUR', 15, 'secondary'],
  AT: ['Athens', 'EUR', 15, 'domestic'],
  HE: ['Helsinki', 'EUR', 0, 'domestic'],
  SW: ['Zürich', 'CHF', 30, 'mixed'],
  ST: ['Stockholm', 'SEK', 0, 'domestic'],
  CO: ['Copenhagen', 'DKK', 0, 'domestic'],
  OL: ['Oslo', 'NOK', 15, 'domestic'],
  WA: ['Warsaw', 'PLN', 15, 'mixed'],
  PR: ['Prague', 'CZK', 20, 'mixed'],
  BD: ['Budapest', 'HUF', 15, 'mixed'],
  IS: ['Istanbul', 'TRY', 15, 'domestic'],
  TA: ['Tel Aviv', 'agorot', 20, 'domestic'],
  SR: ['Riyadh', 'SAR', 15, 'domestic'],
  JO: ['Johannesburg', 'ZA¢', 15, 'domestic'],
  NS: ['NSE India', 'INR', 0, 'domestic'],
  BO: ['BSE India', 'INR', 15, 'mixed'],
  T: ['Tokyo', 'JPY', 20, 'domestic'],
  HK: ['Hong Kong', 'HKD', 15, 'domestic'],
  SS: ['Shanghai', 'CNY', 30, 'domestic'],
  SZ: ['Shenzhen', 'CNY', 30, 'domestic'],
  KS: ['Seoul', 'KRW', 20, 'domestic'],
  KQ: ['Kosdaq', 'KRW', 20, 'domestic'],
  TW: ['Taipei', 'TWD', 20, 'domestic'],
  TWO: ['Taipei Exchange', 'TWD', 20, 'domestic'],
  SI: ['Singapore', 'SGD', 20, 'domestic'],
  KL: ['Kuala Lumpur', 'MYR', 15, 'domestic'],
  JK: ['Jakarta', 'IDR', 10, 'domestic'],
  BK: ['Bangkok', 'THB', 15, 'mixed'],
  AX: ['Sydney', 'AUD', 20, 'domestic'],
  NZ: ['Wellington', 'NZD', 20, 'domestic'],
};

/** These list ETFs and funds in several currencies, and a search does not say which. */
export const MANY_FUND_CURRENCIES = ['L', 'SW', 'AS', 'SI', 'HK', 'F'];

export const suffixOf = (ticker: string) => /\.([A-Z]+)$/.exec(ticker)?.[1] ?? '';

export function exchangeOf(ticker: string): Exchange {
  const suffix = suffixOf(ticker);
  const [name, currency, delayMin, standing] = EXCHANGES[suffix] ?? [
    suffix,
    undefined,
    20,
    'secondary',
  ];
  return { name, currency, delayMin, standing };
}
