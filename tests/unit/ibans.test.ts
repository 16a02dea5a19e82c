import { findIbanError, groupIban } from '@/utils/ibans';

test.each([
  ['de89370400440532013000', 'DE89 3704 0044 0532 0130 00'],
  ['IBAN: DE89-3704', 'DE89 3704'],
  ['DE89 ', 'DE89'],
])('%s is grouped as %s', (text, expected) => {
  expect(groupIban(text)).toBe(expected);
});

test.each([
  'de89 3704 0044 0532 0130 00',
  'FR1420041010050500013M02606',
  'AL47212110090000000235698741',
  'RS35260005601001611379',
])('%s is a SEPA IBAN', (text) => {
  expect(findIbanError(text)).toBeNull();
});

test.each([
  ['DE89370400440532013001', 'iban_checksum'],
  ['DE8937040044053201300', 'iban_length'],
  ['TR330006100519786457841326', 'iban_country'],
  ['12345', 'iban_format'],
])('%s is refused as %s', (text, expected) => {
  expect(findIbanError(text)).toBe(expected);
});
