/** The People tab: recipients in group sections, with filters and the add menu. */
import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import ChipRow from '@/components/ChipRow';
import Hint from '@/components/Hint';
import List from '@/components/layout/List';
import Screen from '@/components/layout/Screen';
import TabHeader from '@/components/layout/TabHeader';
import NewSeasonCard from '@/components/NewSeasonCard';
import StateMessage from '@/components/StateMessage';
import { spacing } from '@/constants/tokens';
import { useGiftData } from '@/context/GiftDataContext';
import { buildGroupSections, PEOPLE_FILTERS } from '@/domain/people';
import { getSummaryTone } from '@/domain/tones';
import { useRecipientDeletion } from '@/hooks/useRecipientDeletion';
import AddMenuButton from './AddMenuButton';
import GroupHeader from './GroupHeader';
import PeopleEmptyState from './PeopleEmptyState';
import SwipeablePersonRow from './SwipeablePersonRow';

/** A section's header keeps the whole group's totals. A filter hides the sections it empties. */
function buildItems({ groups, summaries }, filter) {
  return buildGroupSections(groups, summaries).flatMap((section) => {
    const rows = section.summaries
      .filter(filter.matches)
      .map((summary) => ({ type: 'person', key: summary.recipient.id, summary }));
    if (rows.length === 0 && filter.id !== 'all') return [];
    return [{ type: 'group', key: section.id, section }, ...rows];
  });
}

export default function PeopleScreen({ navigation }) {
  const data = useGiftData();
  const deleteRecipient = useRecipientDeletion();
  const [filterId, setFilterId] = useState('all');
  const openRecipient = useCallback(
    (recipient) => navigation.navigate('Recipient', { recipientId: recipient.id }),
    [navigation],
  );

  if (data.recipients.length === 0 && data.groups.length === 0) {
    return (
      <Screen header={<TabHeader title="People" />}>
        <PeopleEmptyState />
      </Screen>
    );
  }

  const filter = PEOPLE_FILTERS.find(({ id }) => id === filterId);
  const chips = PEOPLE_FILTERS.map(({ id, label, matches }) => ({
    id,
    label: `${label} ${data.summaries.filter(matches).length}`,
  }));

  function renderItem({ item: { type, section, summary } }) {
    if (type === 'group') {
      return (
        <>
          <GroupHeader {...section} />
          {section.summaries.length === 0 && (
            <Hint>No one here yet. Add someone from the group’s menu.</Hint>
          )}
        </>
      );
    }
    return (
      <SwipeablePersonRow
        summary={summary}
        tone={getSummaryTone(summary, data.groupsById)}
        onOpen={openRecipient}
        onDelete={deleteRecipient}
      />
    );
  }

  return (
    <Screen header={<TabHeader title="People" hasSearch />} floatingButton={<AddMenuButton />}>
      <ChipRow chips={chips} selectedId={filterId} onSelect={setFilterId} />
      <List
        key={filterId}
        data={buildItems(data, filter)}
        renderItem={renderItem}
        ListHeaderComponent={NewSeasonCard}
        ListHeaderComponentStyle={styles.listHeader}
        ListEmptyComponent={
          <StateMessage
            icon="checkmark-done"
            title={filter.emptyTitle}
            message="Choose All to see everyone."
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: { paddingTop: spacing.xs },
});
