import { addDays } from './days';

export function listExportRanges(today: string) {
  const year = Number(today.slice(0, 4));
  const monthStart = `${today.slice(0, 7)}-01`;
  const lastMonthEnd = addDays(monthStart, -1);
  return [
    { name: 'thisMonth', from: monthStart, to: today },
    { name: 'lastMonth', from: `${lastMonthEnd.slice(0, 7)}-01`, to: lastMonthEnd },
    { name: 'thisYear', from: `${year}-01-01`, to: today },
    { name: 'lastYear', from: `${year - 1}-01-01`, to: `${year - 1}-12-31` },
  ] as const;
}
