import { getRemainingWaitMs, NO_ATTEMPTS, recordFailure, shouldRelock } from './lockPolicy';

test.each([
  ['60,000 ms', 60_000, 60_000, false],
  ['60,001 ms on the wall clock, as after device sleep', 60_001, 0, true],
  ['60,001 ms on the monotonic clock only', 0, 60_001, true],
  ['a wall clock set back', -1, 10, true],
])('relocking after %s', (description, wallMs, monotonicMs, expected) => {
  expect(shouldRelock({ wallMs: 0, monotonicMs: 0 }, { wallMs, monotonicMs })).toBe(expected);
});

test.each([
  [4, 0],
  [5, 30_000],
  [6, 60_000],
  [7, 120_000],
])('failure %i is followed by a wait of %i ms', (failureCount, expectedWaitMs) => {
  const attempts = recordFailure({ ...NO_ATTEMPTS, failureCount: failureCount - 1 }, 1000);
  expect(getRemainingWaitMs(attempts, 1000)).toBe(expectedWaitMs);
});

test('a clock set back does not make the wait longer than the delay', () => {
  const attempts = recordFailure({ ...NO_ATTEMPTS, failureCount: 4 }, 1e9);
  expect(getRemainingWaitMs(attempts, 0)).toBe(30_000);
});
