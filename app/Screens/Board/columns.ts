import { CARD_GAP, GUTTER, MAX_COLUMN_WIDTH } from '@Constants/metrics';

const TWO_COLUMNS_FROM = 700;
const THREE_COLUMNS_FROM = 1050;

export function columnsAt(windowWidth: number) {
  const count =
    1 + Number(windowWidth >= TWO_COLUMNS_FROM) + Number(windowWidth >= THREE_COLUMNS_FROM);
  // In whole points, as the carousel counts them.
  const cardWidth = Math.floor(
    Math.min((windowWidth - (count + 1) * GUTTER) / count, MAX_COLUMN_WIDTH - 2 * GUTTER),
  );
  return { count, cardWidth, boardWidth: count * (cardWidth + GUTTER) + GUTTER };
}

export interface SizedCard {
  closedHeight: number;
  openHeight: number;
  /** Undefined until the user has opened or closed it. */
  chosen: boolean | undefined;
}

const sum = (heights: number[]) => heights.reduce((total, height) => total + height + CARD_GAP, 0);

const tallest = (columns: SizedCard[][]) =>
  Math.max(...columns.map((column) => sum(column.map(({ openHeight }) => openHeight))));

/** Cuts the cards, in order, into columns as even as can be. Opening one never moves it. */
export function flowInto<Card extends SizedCard>(count: number, cards: Card[]): Card[][] {
  if (count === 1 || cards.length <= 1) return [cards];
  const cuts = cards
    .slice(1)
    .map((_, index) => [cards.slice(0, index + 1), ...flowInto(count - 1, cards.slice(index + 1))]);
  return cuts.reduce((best, cut) =>
    tallest(cut) <= tallest(best) && cut.length >= best.length ? cut : best,
  );
}

/** Which cards of a column are open: those that the user opened, and others while there is room. */
export function openWithin(room: number, column: SizedCard[]): boolean[] {
  // The user's choices are left out of the sum, so that one card's control changes no other card.
  let spare = room - sum(column.map(({ closedHeight }) => closedHeight));
  return column.map(({ closedHeight, openHeight, chosen }) => {
    const fits = openHeight - closedHeight <= spare;
    if (fits) spare -= openHeight - closedHeight;
    return chosen ?? fits;
  });
}
