import { countShoppingDays, getChristmasYear } from './countdown';

test.each([
  ['the last minute of 24 December', '2026-12-24T23:59', 1],
  ['the first minute of 25 December', '2026-12-25T00:00', 0],
  ['the last minute of 25 December', '2026-12-25T23:59', 0],
  ['26 December', '2026-12-26T00:00', 364],
  ['26 December before a leap year', '2027-12-26T00:00', 365],
  ['29 February', '2028-02-29T12:00', 300],
  ['the day before daylight saving time ends', '2026-10-31T23:30', 55],
  ['the day daylight saving time ends', '2026-11-01T23:30', 54],
  ['the day daylight saving time starts', '2026-03-08T00:30', 292],
])('counts the shopping days on %s', (description, date, expectedCount) => {
  expect(countShoppingDays(new Date(date))).toBe(expectedCount);
});

test.each([
  ['2026-12-25T23:59', 2026],
  ['2026-12-26T00:00', 2027],
  ['2027-01-10T12:00', 2027],
])('on %s the countdown points to %i', (date, expectedYear) => {
  expect(getChristmasYear(new Date(date))).toBe(expectedYear);
});
