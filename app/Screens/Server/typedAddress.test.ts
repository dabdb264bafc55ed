import fc from 'fast-check';

import { readTypedAddress } from './typedAddress';

test.each([
  ['board.example', 'https://board.example'],
  ['  Board.Example/ \n', 'https://board.example'],
  ['HTTPS://board.example:443/?from=mail#top', 'https://board.example'],
  ['board.example:8443', 'https://board.example:8443'],
  ['192.168.1.20', 'https://192.168.1.20'],
  ['https://home.example/Board//', 'https://home.example/Board'],
])('%j is read as %s', (typed, address) => {
  expect(readTypedAddress(typed)).toEqual({ address });
});

test.each([
  [' ', /Enter/],
  ['http://board.example', /must start with https/],
  ['http://localhost:8080', /must start with https/],
  ['my board', /not an address/],
  ['https://', /not an address/],
  ['board.example:port', /not an address/],
  ['me:secret@board.example', /name and password/],
])('%j is refused with its reason', (typed, reason) => {
  expect(readTypedAddress(typed)).toEqual({ fault: expect.stringMatching(reason) });
});

test('whatever is accepted is https, and reads the same a second time', () => {
  const typed = fc.oneof(fc.string(), fc.webUrl({ withQueryParameters: true }), fc.domain());
  fc.assert(
    fc.property(typed, (text) => {
      const { address } = readTypedAddress(text);
      fc.pre(address !== undefined);
      expect(address).toMatch(/^https:\/\/[^?#]*[^/]$/);
      expect(readTypedAddress(address)).toEqual({ address });
    }),
    { seed: 1 },
  );
});
