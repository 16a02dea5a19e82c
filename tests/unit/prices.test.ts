import { parsePriceCents } from '@/utils/prices';

test.each([
  ['19,99', 1999],
  ['19.99', 1999],
  ['19,99 €', 1999],
  ['€ 19', 1900],
  ['19,9', 1990],
  ['1 299,00', 129900],
  ['1.299,00', 129900],
  ['1,299.00', 129900],
])('reads %s as %d cents', (text, expectedCents) => {
  expect(parsePriceCents(text)).toBe(expectedCents);
});

test.each(['', 'free', '-5', '1.299', '1,2,3'])('refuses "%s"', (text) => {
  expect(parsePriceCents(text)).toBeNull();
});
