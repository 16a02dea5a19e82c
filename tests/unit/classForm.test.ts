import type { CategoryResponse, EventSeriesResponse } from '@/services/api/generated';
import { buildNewValues, buildUpdateRequest } from '@/services/planning/classForm';
import { listMonthWeeks, parseDayParameter } from '@/services/planning/calendar';

const TIME_ZONE = 'Europe/Paris';
const category = { id: 'yoga', name: 'Yoga' } as CategoryResponse;

describe('buildNewValues', () => {
  test.each([
    ['2027-01-11T08:00:00Z', '2027-01-11', '18:00'],
    ['2027-01-11T18:20:00Z', '2027-01-11', '20:00'],
    ['2027-01-11T22:30:00Z', '2027-01-12', '18:00'],
  ])('at %s proposes %s %s', (now, day, time) => {
    expect(buildNewValues(category, '2027-01-11', new Date(now), TIME_ZONE)).toMatchObject({
      day,
      time,
    });
  });
});

describe('buildUpdateRequest', () => {
  const series = { weekdays: [2, 4], occurrenceDate: '2027-01-12' } as EventSeriesResponse;
  const savedValues = {
    ...buildNewValues(category, '2027-01-12', new Date('2027-01-11'), TIME_ZONE),
    repeat: { isOn: true, otherWeekdays: [4], intervalWeeks: 1, lastDay: null },
  };
  const fortnightly = { ...savedValues.repeat, intervalWeeks: 2 };

  test('holds only the edited fields', () => {
    const values = { ...savedValues, capacity: '20' };
    expect(buildUpdateRequest(values, savedValues, series, TIME_ZONE)).toEqual({
      capacity: 20,
      scope: 'single',
    });
  });

  test('leaves the rule out of an edit of one class', () => {
    const values = { ...savedValues, repeat: fortnightly };
    expect(buildUpdateRequest(values, savedValues, series, TIME_ZONE).recurrence).toBeUndefined();
  });

  test('replaces the class’s own weekday when its day is edited', () => {
    const values = {
      ...savedValues,
      scope: 'following' as const,
      day: '2027-01-13',
      repeat: fortnightly,
    };
    expect(buildUpdateRequest(values, savedValues, series, TIME_ZONE).recurrence?.weekdays).toEqual(
      [3, 4],
    );
  });
});

test.each([undefined, 'tomorrow', '2027-13-45', '9999-01-01'])(
  'parseDayParameter reads %s as today',
  (text) => {
    expect(parseDayParameter(text, '2027-01-11')).toBe('2027-01-11');
  },
);

test.each([
  ['2027-02-01', 4],
  ['2027-05-01', 6],
])('listMonthWeeks lays out the month of %s in %i weeks', (monthStart, weekCount) => {
  expect(listMonthWeeks(monthStart)).toHaveLength(weekCount);
});
