import fc from 'fast-check';

import { CARD_GAP } from '@Constants/metrics';

import { columnsAt, flowInto, openWithin } from './columns';

const anyCard = fc
  .tuple(fc.integer({ min: 40, max: 210 }), fc.nat(400))
  .map(([closedHeight, more]) => ({
    closedHeight,
    openHeight: closedHeight + more,
    chosen: undefined,
  }));
const anyCards = fc.array(anyCard, { minLength: 1, maxLength: 6 });
const SEEDED = { seed: 12 };

test('there are two columns from 700 points and three from 1,050, and they always fit', () => {
  expect([320, 699, 700, 1049, 1050, 2560].map((width) => columnsAt(width).count)).toEqual([
    1, 1, 2, 2, 3, 3,
  ]);
  fc.assert(
    fc.property(
      fc.integer({ min: 280, max: 4000 }),
      (width) => columnsAt(width).boardWidth <= width,
    ),
    SEEDED,
  );
});

test('cards keep their order, and leave no column empty', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 3 }), anyCards, (count, cards) => {
      const columns = flowInto(count, cards);
      expect(columns.flat()).toEqual(cards);
      expect(columns.filter(({ length }) => length > 0)).toHaveLength(
        Math.min(count, cards.length),
      );
    }),
    SEEDED,
  );
});

test('no card opens by itself into room that is not there', () => {
  fc.assert(
    fc.property(fc.nat(1400), anyCards, (room, cards) => {
      const open = openWithin(room, cards);
      const used = cards.reduce(
        (sum, card, index) => sum + CARD_GAP + (open[index] ? card.openHeight : card.closedHeight),
        0,
      );
      return used <= room || !open.includes(true);
    }),
    SEEDED,
  );
});
