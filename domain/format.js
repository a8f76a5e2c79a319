/** Counts, dates and joined phrases for display. */

/** Returns "1 gift" or "3 gifts". */
export function formatCount(count, noun) {
  if (count === 1) return `1 ${noun}`;
  return `${count} ${noun === 'person' ? 'people' : `${noun}s`}`;
}

/** Returns "2 people, 9 gifts". */
export function formatListSize({ recipients, gifts }) {
  return `${formatCount(recipients.length, 'person')}, ${formatCount(gifts.length, 'gift')}`;
}

/** Joins the truthy `parts` with a middle dot. */
export function joinParts(...parts) {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the truthy `parts` into an accessibility label. */
export function joinLabel(...parts) {
  return parts.filter(Boolean).join(', ');
}

/** Formats an ISO timestamp as a date of the device's locale, such as "December 7, 2026". */
export function formatDate(timestamp) {
  return new Date(timestamp).toLocaleDateString(undefined, {
    year: 'numeric',
    month: 'long',
    day: 'numeric',
  });
}
