import { getLocalDay, toInstant } from '@/utils/days';
import { createFormatters } from '@/utils/formatters';

test("an instant after midnight falls on the studio's next day", () => {
  expect(getLocalDay('2027-05-31T22:30:00Z', 'Europe/Paris')).toBe('2027-06-01');
});

test('a wall-clock time follows daylight saving', () => {
  expect(toInstant('2027-03-30', '19:00', 'Europe/Paris')).toBe('2027-03-30T17:00:00.000Z');
});

test('a day is not shifted by a time zone west of UTC', () => {
  expect(createFormatters('en-GB', 'Atlantic/Azores').formatDate('2027-01-11')).toBe('11 January');
});

test('euros follow the language', () => {
  expect(createFormatters('de-DE', 'UTC').formatMoney(129950)).toBe('1.299,50\u00a0€');
});
