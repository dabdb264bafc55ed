/** Code, name, plural, and everyday names. Most traded first. */
export const CURRENCIES = [
  ['USD', 'US dollar', 'US dollars', 'dollar, buck, greenback'],
  ['EUR', 'Euro', 'euros', 'euro'],
  ['JPY', 'Japanese yen', 'Japanese yen', 'yen'],
  ['GBP', 'British pound', 'British pounds', 'pound, sterling, pound sterling, quid'],
  ['CNY', 'Chinese yuan', 'Chinese yuan', 'yuan, renminbi, rmb'],
  ['CHF', 'Swiss franc', 'Swiss francs', 'franc'],
  ['AUD', 'Australian dollar', 'Australian dollars', 'aussie'],
  ['CAD', 'Canadian dollar', 'Canadian dollars', 'loonie'],
  ['HKD', 'Hong Kong dollar', 'Hong Kong dollars', 'hk dollar'],
  ['SGD', 'Singapore dollar', 'Singapore dollars', 'sing dollar'],
  ['INR', 'Indian rupee', 'Indian rupees', 'rupee'],
  ['KRW', 'South Korean won', 'South Korean won', 'won, korean won'],
  ['SEK', 'Swedish krona', 'Swedish kronor', 'krona'],
  ['MXN', 'Mexican peso', 'Mexican pesos', 'peso'],
  ['NZD', 'New Zealand dollar', 'New Zealand dollars', 'kiwi'],
  ['NOK', 'Norwegian krone', 'Norwegian kroner', 'krone'],
  ['TWD', 'Taiwan dollar', 'Taiwan dollars', 'ntd'],
  ['BRL', 'Brazilian real', 'Brazilian reais', 'real'],
  ['ZAR', 'South African rand', 'South African rand', 'rand'],
  ['PLN', 'Polish złoty', 'Polish złoty', 'zloty, złoty'],
  ['DKK', 'Danish krone', 'Danish kroner', 'krone'],
  ['IDR', 'Indonesian rupiah', 'Indonesian rupiah', 'rupiah'],
  ['TRY', 'Turkish lira', 'Turkish lira', 'lira'],
  ['THB', 'Thai baht', 'Thai baht', 'baht'],
  ['ILS', 'Israeli shekel', 'Israeli shekels', 'shekel'],
  ['HUF', 'Hungarian forint', 'Hungarian forints', 'forint'],
  ['CZK', 'Czech koruna', 'Czech korunas', 'koruna'],
  ['PHP', 'Philippine peso', 'Philippine pesos', 'peso'],
  ['MYR', 'Malaysian ringgit', 'Malaysian ringgit', 'ringgit'],
  ['AED', 'UAE dirham', 'UAE dirhams', 'dirham'],
] as const;

/** Signs that name one currency to most readers. */
export const CURRENCY_SIGNS: Record<string, string> = {
  USD: '$',
  EUR: '€',
  GBP: '£',
  JPY: '¥',
  INR: '₹',
  TRY: '₺',
};

/** Listed without a search, the way round that markets quote them. */
export const POPULAR_PAIRS = (
  'EURUSD USDJPY GBPUSD USDCHF AUDUSD USDCAD NZDUSD USDCNY ' +
  'EURGBP EURJPY EURCHF GBPJPY USDINR USDMXN USDBRL USDKRW'
).split(' ');
