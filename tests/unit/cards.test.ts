import { formatCardNumber, formatExpiry, isCvcValid, isExpiryPast } from '@/utils/cards';

test.each([
  ['4242424242424242', '4242 4242 4242 4242'],
  [' 4242-4242 42', '4242 4242 42'],
  ['378282246310005', '3782 822463 10005'],
])('formatCardNumber groups %j as %j', (text, expected) => {
  expect(formatCardNumber(text)).toBe(expected);
});

test.each(['0829', '829', '8/29', '08/29', '08 / 29', '08/2029'])(
  'formatExpiry reads %j as August 2029',
  (text) => {
    expect(formatExpiry(text)).toBe('08/29');
  },
);

test('formatExpiry lets a backspace remove the separator', () => {
  expect(formatExpiry('08/')).toBe('08');
});

test.each([
  ['01/27', false],
  ['12/26', true],
])('isExpiryPast(%j) on 31 January 2027 is %j', (expiry, expected) => {
  expect(isExpiryPast(expiry, '2027-01-31')).toBe(expected);
});

test('an American Express card needs a four-digit code', () => {
  expect(['123', '1234'].map((cvc) => isCvcValid(cvc, '378282246310005'))).toEqual([false, true]);
});
