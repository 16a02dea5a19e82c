import { findBestValueId } from '@/utils/products';

const smallPack = { id: 'small', type: 'pack', priceCents: 7500, credits: 5 };
const largePack = { id: 'large', type: 'pack', priceCents: 13000, credits: 10 };

test('the best value is the pack with the lowest price per class', () => {
  expect(findBestValueId([smallPack, largePack])).toBe('large');
});

test('a tie has no best value', () => {
  expect(findBestValueId([smallPack, { ...largePack, priceCents: 15000 }])).toBeUndefined();
});

test('a pack that costs more per class than a single class is not the best value', () => {
  const singleClass = { id: 'single', type: 'single', priceCents: 1000, credits: 1 };
  expect(findBestValueId([smallPack, largePack, singleClass])).toBeUndefined();
});
