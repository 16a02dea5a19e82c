type PricedProduct = { id: string; type: string; priceCents: number; credits: number | null };

export const PRODUCT_TYPES = ['subscription', 'pack', 'single'] as const;

export function getPricePerClass({ priceCents, credits }: Omit<PricedProduct, 'id'>) {
  return Math.round(priceCents / (credits ?? 1));
}

/** The id of the pack that beats every other pack and single class, if there is one. */
export function findBestValueId(products: PricedProduct[]): string | undefined {
  const [cheapest, runnerUp] = products
    .filter(({ type, priceCents }) => type !== 'subscription' && priceCents > 0)
    .sort((first, second) => getPricePerClass(first) - getPricePerClass(second));
  const isWinner = cheapest && runnerUp && getPricePerClass(cheapest) < getPricePerClass(runnerUp);
  return isWinner && cheapest.type === 'pack' ? cheapest.id : undefined;
}

/** Flattens groups for a virtualised list: each non-empty group is its key, then its items. */
export function flattenGroups<Key extends string, Item>(
  keys: readonly Key[],
  items: Item[],
  getKey: (item: Item) => Key,
): (Key | Item)[] {
  return keys.flatMap((key) => {
    const groupItems = items.filter((item) => getKey(item) === key);
    return groupItems.length > 0 ? [key, ...groupItems] : [];
  });
}
