import { extractJoinCode } from '@/utils/joinCodes';
import { formatUtcOffset, searchTimezones } from '@/utils/timezones';
import { parseVatRate } from '@/utils/vatRates';

test.each([
  'AC3D4E',
  ' ac3 d4e ',
  'AC3-D4E',
  'https://rondo.example/join/ac3d4e?from=chat',
  'Book your classes at Alma with Rondo: https://rondo.example/join/AC3D4E\nStudio code: AC3D4E',
])('extractJoinCode reads %j', (text) => {
  expect(extractJoinCode(text)).toBe('AC3D4E');
});

test.each([
  ['20', 2000],
  ['5,5', 550],
  ['5.5 %', 550],
  ['', 0],
  ['100.01', null],
  ['-1', null],
  ['none', null],
])('parseVatRate reads %j as %j', (text, expectedBasisPoints) => {
  expect(parseVatRate(text)).toBe(expectedBasisPoints);
});

test.each([
  [60, 'UTC+1'],
  [330, 'UTC+5:30'],
  [-210, 'UTC−3:30'],
])('formatUtcOffset formats %i minutes as %s', (offsetMinutes, expectedText) => {
  expect(formatUtcOffset(offsetMinutes)).toBe(expectedText);
});

test('searchTimezones ignores accents and lists Europe first', () => {
  const canary = { ianaName: 'Atlantic/Canary', city: 'Canarias', country: 'España' };
  const madrid = { ianaName: 'Europe/Madrid', city: 'Madrid', country: 'España' };
  const paris = { ianaName: 'Europe/Paris', city: 'París', country: 'Francia' };

  const cities = searchTimezones([canary, madrid, paris], 'espana ').map(({ city }) => city);

  expect(cities).toEqual(['Madrid', 'Canarias']);
});
