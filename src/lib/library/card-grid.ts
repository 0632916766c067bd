const PREFERRED_CARD_WIDTH = 200;
/** A narrow window gets two columns for as long as each is this wide. */
const MIN_CARD_WIDTH = 136;

interface CardGrid {
  readonly columnCount: number;
  readonly cardWidth: number;
}

/** Cards grow with `fontScale`, so that large text gets fewer columns. */
export function getCardGrid(contentWidth: number, gap: number, fontScale: number): CardGrid {
  const countColumns = (cardWidth: number): number =>
    Math.floor((contentWidth + gap) / (cardWidth * Math.max(fontScale, 1) + gap));
  const columnCount = Math.max(
    1,
    Math.min(2, countColumns(MIN_CARD_WIDTH)),
    countColumns(PREFERRED_CARD_WIDTH),
  );
  return { columnCount, cardWidth: (contentWidth + gap) / columnCount - gap };
}
