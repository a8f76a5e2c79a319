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
 * Returns `{ id, title, group, summaries }` for each group, empty ones included, and then for the
 * recipients without a group, if any, with a null `group`.
 */
export function buildGroupSections(groups, summaries) {
  const summariesByGroupId = groupBy(summaries, (summary) => summary.recipient.groupId);
  const sectionGroups = summariesByGroupId.has(null) ? [...groups, null] : groups;
  return sectionGroups.map((group) => ({
    id: group?.id ?? 'noGroup',
    title: group?.name ?? NO_GROUP_LABEL,
    group,
    summaries: summariesByGroupId.get(group?.id ?? null) ?? [],
  }));
}

/** Returns the predicate for whether one of `recipients` has a given name, ignoring case. */
export function createNameChecker(recipients) {
  const nameKeys = new Set(recipients.map((recipient) => toNameKey(recipient.name)));
  return (name) => nameKeys.has(toNameKey(name));
}
