/** The pastel tone of a group's or store's cards. */
import { CARD_TONES } from '@/constants/tokens';
import { groupBy, sortBy } from './collections';

const NO_GROUP_TONE = CARD_TONES.at(-1);

export function getRecipientTone(recipient, groupsById) {
  return groupsById.get(recipient.groupId)?.tone ?? NO_GROUP_TONE;
}

/** Returns the tone of a recipient's card: pink when over budget, and otherwise their group's. */
export function getSummaryTone({ recipient, isOverBudget }, groupsById) {
  return isOverBudget ? 'pink' : getRecipientTone(recipient, groupsById);
}

/** Returns the card tones, starting with those that the fewest of `records` have. */
export function rankTones(records) {
  const recordsByTone = groupBy(records, (record) => record.tone);
  return sortBy(CARD_TONES, (tone) => recordsByTone.get(tone)?.length ?? 0);
}
