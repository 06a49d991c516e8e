/** A home's loads all fit. A works' fifty would bury the rest of the screen. */
const MOST_ROWS = 9;

/** Splits a long list into its first rows and the rest, for which one row stands. */
export function foldRows<Item>(
  items: Item[],
  isUnfolded: boolean,
): { listed: Item[]; folded: Item[] } {
  const count =
    isUnfolded || items.length <= MOST_ROWS ? items.length : MOST_ROWS - 1;
  return { listed: items.slice(0, count), folded: items.slice(count) };
}
