/** When the app relocks, and how long PIN entry is disabled after failures. */
import { formatCount } from './format';

const RELOCK_AFTER_MS = 60_000;
const FAILURES_BEFORE_DELAY = 5;
const FIRST_DELAY_MS = 30_000;

export const NO_ATTEMPTS = { failureCount: 0, retryAtMs: 0 };

/**
 * Decides whether to relock on resume. Each argument is `{ wallMs, monotonicMs }`. Both clocks are
 * needed: the user can change the wall clock, and the monotonic clock stops while the device sleeps.
 */
export function shouldRelock(backgroundedAt, resumedAt) {
  const wallElapsedMs = resumedAt.wallMs - backgroundedAt.wallMs;
  const monotonicElapsedMs = resumedAt.monotonicMs - backgroundedAt.monotonicMs;
  return (
    wallElapsedMs < 0 || wallElapsedMs > RELOCK_AFTER_MS || monotonicElapsedMs > RELOCK_AFTER_MS
  );
}

function getRetryDelayMs(failureCount) {
  if (failureCount < FAILURES_BEFORE_DELAY) return 0;
  return FIRST_DELAY_MS * 2 ** (failureCount - FAILURES_BEFORE_DELAY);
}

/** Returns `attempts` after one more wrong PIN at `nowMs`. */
export function recordFailure(attempts, nowMs) {
  const failureCount = attempts.failureCount + 1;
  return { failureCount, retryAtMs: nowMs + getRetryDelayMs(failureCount) };
}

/**
 * Moves the deadline to at most one full delay after `nowMs`, so that a clock set back does not
 * extend the wait. Returns `attempts` itself when the deadline is already in range.
 */
export function clampDeadline(attempts, nowMs) {
  const latestRetryAtMs = nowMs + getRetryDelayMs(attempts.failureCount);
  return attempts.retryAtMs > latestRetryAtMs
    ? { ...attempts, retryAtMs: latestRetryAtMs }
    : attempts;
}

export function getRemainingWaitMs(attempts, nowMs) {
  return Math.max(clampDeadline(attempts, nowMs).retryAtMs - nowMs, 0);
}

/** Formats a wait, rounded up: "30 seconds", "2 minutes", "3 hours". */
export function formatWait(waitMs) {
  const seconds = Math.ceil(waitMs / 1000);
  if (seconds <= 60) return formatCount(seconds, 'second');
  const minutes = Math.ceil(seconds / 60);
  return minutes <= 90
    ? formatCount(minutes, 'minute')
    : formatCount(Math.ceil(minutes / 60), 'hour');
}
