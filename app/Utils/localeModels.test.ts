import fc from 'fast-check';

import * as device from './deviceLocale';
import { dateText, digitsText, resumeModels } from './locale';

const TAGS = ['en-GB', 'en-US', 'en-IN', 'de-DE', 'de-CH', 'es-ES', 'fr-FR', 'pl-PL', 'ar-EG'];

const speak = (tag) => jest.spyOn(device, 'languageTag').mockReturnValue(tag);
afterEach(() => jest.restoreAllMocks());

test.each(TAGS)('a number poured into a model of %s reads as Intl writes it', (tag) => {
  speak(tag);
  // Decimal numbers, as providers send them, so that halves such as 1.005 come up.
  const values = fc
    .tuple(fc.integer(), fc.integer({ min: -9, max: 14 }))
    .map(([digits, exponent]) => Number(`${digits}e${exponent}`));
  fc.assert(
    fc.property(values, fc.integer({ min: 0, max: 8 }), (value, decimals) => {
      const fixed = { minimumFractionDigits: decimals, maximumFractionDigits: decimals };
      const intl = new Intl.NumberFormat(tag, { numberingSystem: 'latn', ...fixed });
      expect(digitsText(value, decimals)).toBe(intl.format(Math.abs(value)));
    }),
    {
      seed: 1,
      numRuns: 300,
      examples: [
        [1.005, 2],
        [999.995, 2],
        [1234, 0],
        [0, 4],
        [NaN, 2],
      ],
    },
  );
});

test('saved models serve their own locale without Intl, and no other', () => {
  const texts = () => [digitsText(4317.27, 2), dateText(new Date(2027, 0, 12), 'short')];
  let saved;
  resumeModels({}, (models) => (saved = models));
  speak('de-DE');
  texts();

  resumeModels(JSON.parse(JSON.stringify(saved)), () => undefined);
  const uses = [jest.spyOn(Intl, 'NumberFormat'), jest.spyOn(Intl, 'DateTimeFormat')];
  expect(texts()).toEqual(['4.317,27', '12 Jan']);
  uses.forEach((use) => expect(use).not.toHaveBeenCalled());

  jest.restoreAllMocks();
  speak('en-US');
  expect(texts()).toEqual(['4,317.27', 'Jan 12']);
});
