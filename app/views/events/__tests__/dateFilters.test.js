import { getDateRange } from '../dateFilters';

const getJanuaryTime = (day, hour = 0) => new Date(2027, 0, day, hour);

test.each([
  ['today', 'Friday', 8, [8, 9]],
  ['tomorrow', 'Friday', 8, [9, 10]],
  ['weekend', 'Monday', 4, [9, 11]],
  ['weekend', 'Sunday', 10, [9, 11]],
  ['2027-01-20', 'Friday', 8, [20, 21]],
])('the filter %s on a %s covers whole local days', (dateFilter, _weekday, today, [firstDay, endDay]) => {
  expect(getDateRange(dateFilter, getJanuaryTime(today, 23))).toEqual({
    from: getJanuaryTime(firstDay).toISOString(),
    to: getJanuaryTime(endDay).toISOString(),
  });
});
