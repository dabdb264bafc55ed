/** What a price is for: beside the price, and spelled out. */
export const MEASURES = {
  oz: 'troy ounce',
  lb: 'pound',
  bbl: 'barrel',
  bu: 'bushel',
  t: 'tonne',
  MMBtu: 'million Btu',
};

/** Symbol, name, currency (USX is US cents), measure, and other names that people search for. */
export const COMMODITIES = [
  ['GOLD', 'Gold', 'USD', 'oz', 'xau, xauusd, bullion, precious metals'],
  ['SILVER', 'Silver', 'USD', 'oz', 'xag, xagusd, precious metals'],
  ['WTI', 'WTI crude', 'USD', 'bbl', 'oil, crude oil, west texas, petroleum'],
  ['BRENT', 'Brent crude', 'USD', 'bbl', 'oil, crude oil, petroleum'],
  ['NATGAS', 'Natural gas', 'USD', 'MMBtu', 'gas, henry hub'],
  ['COPPER', 'Copper', 'USD', 'lb', 'metals'],
  ['PLATINUM', 'Platinum', 'USD', 'oz', 'xpt, precious metals'],
  ['PALLADIUM', 'Palladium', 'USD', 'oz', 'xpd, precious metals'],
  ['WHEAT', 'Wheat', 'USX', 'bu', 'grains'],
  ['CORN', 'Corn', 'USX', 'bu', 'maize, grains'],
  ['SOYBEANS', 'Soybeans', 'USX', 'bu', 'soya beans, grains'],
  ['COFFEE', 'Coffee', 'USX', 'lb', 'arabica'],
  ['SUGAR', 'Sugar', 'USX', 'lb', 'raw sugar'],
  ['COTTON', 'Cotton', 'USX', 'lb', 'fibre'],
  ['COCOA', 'Cocoa', 'USD', 't', 'cacao, chocolate'],
] as const;
