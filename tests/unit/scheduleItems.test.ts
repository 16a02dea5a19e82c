import { buildScheduleItems } from '@/utils/scheduleItems';

const events = [
  { id: 'evening', startAt: '2027-01-11T17:30:00Z' },
  { id: 'after-midnight', startAt: '2027-01-11T23:30:00Z' },
];

test('groups classes by the day in the studio time zone', () => {
  const keys = buildScheduleItems(events, 'Europe/Paris', null).map(({ key }) => key);

  expect(keys).toEqual(['2027-01-11', 'evening', '2027-01-12', 'after-midnight']);
});

test('adds a heading for a requested day without classes', () => {
  const [firstItem] = buildScheduleItems(events, 'Europe/Paris', '2027-01-10');

  expect(firstItem).toMatchObject({ day: '2027-01-10', hasClasses: false });
});
