import { parseCoordinates } from './coordinates';

test.each([
  '51.4613, -0.3037',
  '51.4613,-0.3037',
  ' 51.4613 \t−0.3037\n',
  '(51.461312345678901, -0.303712345678901)',
  '[51.4613, -0.3037]',
  '51,4613; -0,3037',
  '(51,4613, -0,3037)',
  '51.4613° N, 0.3037° W',
  '51,4613° N, 0,3037° W',
  '51.4613N 0.3037w',
  'N 51.4613, W 0.3037',
  `51°27'40.7"N 0°18'13.3"W`,
  '51°27′40.7″N, 0°18′13.3″W',
  "51º 27' 40.7'' N 0º 18' 13.3'' W",
  "N51° 27.678' W000° 18.222'",
  'Lat: 51.4613, Lon: -0.3037',
  'Latitude: 51.4613 Longitude: -0.3037',
  '\u200e51.4613, \u200e-0.3037',
  'geo:51.4613,-0.3037?z=17',
  'https://maps.example/@51.4613,-0.3037,17z',
  'https://maps.example/?ll=51.4613%2C-0.3037&q=Pin',
  'https://maps.example/#map=17/51.4613/-0.3037',
])('%j is Richmond', (text) => {
  expect(parseCoordinates(text)).toEqual({
    latitude: expect.closeTo(51.4613, 4),
    longitude: expect.closeTo(-0.3037, 4),
  });
});

test.each([
  'https://maps.example/place/Big+Ben/@51.49,-0.15,14z/data=!4m6!3m5!8m2!3d51.5007!4d-0.1246!16z',
  'https://maps.example/@51.49,-0.15,14z/data=!8m2!3d48.85!4d2.35!3m4!8m2!3d51.5007!4d-0.1246',
  'https://maps.example/@51.49,-0.15,14z/data=%218m2%213d51.5007%214d-0.1246',
  'https://maps.example/search/51.5007,+-0.1246/@51.49,-0.15,14z',
  'https://maps.example/?ll=51.49,-0.15&q=51.5007%2C%20-0.1246',
  'https://maps.example/place?center=51.49,-0.15&coordinate=51.5007,-0.1246',
  'https://maps.example/?mlat=51.5007&mlon=-0.1246#map=14/51.49/-0.15',
  'geo:0.0,0.0?q=51.5007,-0.1246(Big Ben)',
])('%j is its pin, not the middle of its map', (link) => {
  expect(parseCoordinates(link)).toEqual({ latitude: 51.5007, longitude: -0.1246 });
});

test('a short link is not sent to the search', () => {
  expect(parseCoordinates(' https://maps.example/abc')).toBe('bareLink');
});

test.each(['33.87 S, 151.21 E', 'S 33.87 E 151.21', '-33.87, +151.21'])('%j is Sydney', (text) => {
  expect(parseCoordinates(text)).toEqual({ latitude: -33.87, longitude: 151.21 });
});

test.each(['91.0, 0.0', '151.21, -33.87', '0.0, 180.1'])('%j is out of range', (text) => {
  expect(parseCoordinates(text)).toBe('outOfRange');
});

test.each(['', 'Reading', '114 55', '51.4613', '51,4613', '10, High Street', 'N1 9GU', 'N1, W2'])(
  '%j is left to the search',
  (text) => {
    expect(parseCoordinates(text)).toBeUndefined();
  },
);
