import { describePoint, townsWithin } from './towns';

test.each([
  ['Near Reading', 51.45, -0.97],
  ['Near Sydney', -33.87, 151.21],
  ['Near São Paulo', -23.55, -46.63],
  ['Near Quito', -0.22, -78.51],
  ['Near Longyearbyen', 78.22, 15.63],
])('a point in a town is "%s"', (expected, latitude, longitude) => {
  expect(describePoint({ latitude, longitude })).toBe(expected);
});

test('a city is named, not its numbered district', () => {
  expect(describePoint({ latitude: 43.3, longitude: 5.37 })).toBe('Near Marseille');
});

test('a town keeps its name beside a much larger city', () => {
  expect(describePoint({ latitude: 40.73, longitude: -74.07 })).toBe('Near Jersey City');
});

test.each([
  ['30.1235, -40.0000', 30.12345678, -40],
  ['90.0000, 0.0000', 90, 0],
  ['-90.0000, 180.0000', -90, 180],
])('far from any town, a point is "%s"', (expected, latitude, longitude) => {
  expect(describePoint({ latitude, longitude })).toBe(expected);
});

test.each([
  ['the date line', 'Labasa', -16.5, -179.9],
  ['the equator', 'Quito', 0.1, -78.5],
])('a search reaches across %s', (_line, name, latitude, longitude) => {
  const names = townsWithin(100_000, { latitude, longitude }).map((town) => town.name);
  expect(names).toContain(name);
});
