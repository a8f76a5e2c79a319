/** Christmas dates, in local time. */
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

const DECEMBER = 11;
const CHRISTMAS_DAY = 25;

/** Returns the year of the Christmas that the countdown points to: next year from 26 December. */
export function getChristmasYear(now) {
  const date = new Date(now);
  const isAfterChristmas = date.getMonth() === DECEMBER && date.getDate() > CHRISTMAS_DAY;
  return date.getFullYear() + (isAfterChristmas ? 1 : 0);
}

/** Returns the whole days from `now` to 25 December, which is 0 on the day itself. */
export function countShoppingDays(now) {
  return differenceInCalendarDays(new Date(getChristmasYear(now), DECEMBER, CHRISTMAS_DAY), now);
}
