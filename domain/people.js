/** Sections and filters of the People list. */
import { groupBy } from './collections';
import { toNameKey } from './text';

export const NO_GROUP_LABEL = 'No group';

export const PEOPLE_FILTERS = [
  { id: 'all', label: 'All', matches: () => true },
  {
    id: 'noGifts',
    label: 'No gifts',
    emptyTitle: 'Everyone has a gift',
    matches: (summary) => summary.gifts.length === 0,
  },
  {
    id: 'toBuy',
    label: 'To buy',
    emptyTitle: 'Nothing left to buy',
    matches: (summary) => summary.toBuyCount > 0,
  },
  {
    id: 'toWrap',
    label: 'To wrap',
    emptyTitle: 'Nothing left to wrap',
    matches: (summary) => summary.toWrapCount > 0,
  },
];

/**
 * Returns `{ group, summaries }` for each group, empty ones included, and then for the recipients
 * without a group, if any, with a null `group`.
 */
export function buildGroupSections(groups, summaries) {
  const summariesByGroupId = groupBy(summaries, (summary) => summary.recipient.groupId);
  const sections = groups.map((group) => ({
    group,
    summaries: summariesByGroupId.get(group.id) ?? [],
  }));
  const ungrouped = summariesByGroupId.get(null);
  return ungrouped ? [...sections, { group: null, summaries: ungrouped }] : sections;
}

/** Returns the predicate for whether one of `recipients` has a given name, ignoring case. */
export function createNameChecker(recipients) {
  const nameKeys = new Set(recipients.map((recipient) => toNameKey(recipient.name)));
  return (name) => nameKeys.has(toNameKey(name));
}
