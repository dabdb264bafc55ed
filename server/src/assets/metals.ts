// Precious metals in any of our currencies and weights, priced from the future and the rate.
import { searchWords } from '../util/text';
import { COMMODITIES } from './commodities';
import { CURRENCIES, CURRENCY_SIGNS } from './currencies';
import { namesIn, type Listing } from './listing';

const GRAMS_IN_A_TROY_OUNCE = 31.1034768;

const METAL_CODES: Record<string, string> = {
  GOLD: 'xau',
  SILVER: 'xag',
  PLATINUM: 'xpt',
  PALLADIUM: 'xpd',
};

const WEIGHTS = [
  { measure: 'oz', spelled: 'troy ounce', ounces: 1, names: 'oz, ounce, ounces, troy oz' },
  { measure: 'g', spelled: 'gram', ounces: 1 / GRAMS_IN_A_TROY_OUNCE, names: 'g, gr, 1 g, gramme' },
  { measure: '10 g', spelled: '10 grams', ounces: 10 / GRAMS_IN_A_TROY_OUNCE, names: 'ten grams' },
];

const squash = (text: string) => searchWords(text).join('');

const entries = COMMODITIES.filter(([symbol]) => symbol in METAL_CODES).flatMap(([future, metal]) =>
  CURRENCIES.flatMap(([currency, name, plural, aliases]) =>
    WEIGHTS.map(({ measure, spelled, ounces, names }) => {
      const rate = currency === 'USD' ? undefined : `USD${currency}`;
      const listing: Listing = {
        symbol: `${future}:${currency}:${squash(measure).toUpperCase()}`,
        displayName: `${metal} ${CURRENCY_SIGNS[currency] ?? currency}/${measure}`,
        kind: 'commodity',
        detail: `Futures-based, ${plural} per ${spelled}`,
        currency,
        measure,
        aliases: [],
        derived: { future, rate, ounces },
      };
      return {
        // Dollars an ounce is the future itself.
        symbol: rate || ounces !== 1 ? listing.symbol : future,
        listing,
        metalNames: [future, METAL_CODES[future] ?? ''].map(squash),
        currencyNames: [
          currency,
          name,
          plural,
          ...namesIn(aliases).flatMap((a) => [a, `${a}s`]),
        ].map(squash),
        weightNames: [measure, spelled, `${spelled}s`, ...namesIn(names)].map(squash),
      };
    }),
  ),
);

export const DERIVED_METALS = entries.flatMap(({ symbol, listing }) =>
  symbol === listing.symbol ? listing : [],
);

/** Whether `text` is one name from each of some of the lists, in any order. The last may be cut short. */
function isMadeOf(text: string, lists: string[][]): boolean {
  if (!text) return true;
  return lists.some((names, used) =>
    names.some((name) =>
      text.startsWith(name)
        ? isMadeOf(text.slice(name.length), lists.toSpliced(used, 1))
        : name.startsWith(text),
    ),
  );
}

/** The symbols that "gold eur", "gram gold" or "xau inr 10g" asks for, given without spaces. */
export function metalsNamedBy(text: string) {
  return entries.flatMap(({ symbol, metalNames, currencyNames, weightNames }) => {
    const metal = metalNames.find((name) => text.includes(name));
    const rest = metal && text.replace(metal, '');
    return rest && isMadeOf(rest, [currencyNames, weightNames]) ? symbol : [];
  });
}
