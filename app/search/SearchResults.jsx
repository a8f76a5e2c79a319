/** The people and gifts that match `query`. Memoized, so that typing does not wait for it. */
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import GiftRow from '@/components/gifts/GiftRow';
import List from '@/components/layout/List';
import PersonCard from '@/components/people/PersonCard';
import SectionHeader from '@/components/SectionHeader';
import StateMessage from '@/components/StateMessage';
import { spacing } from '@/constants/tokens';
import { useGiftData } from '@/context/GiftDataContext';
import { describeRecipientAndStore } from '@/domain/gifts';
import { searchGiftData } from '@/domain/search';
import { formatCount } from '@/domain/format';
import { getSummaryTone } from '@/domain/tones';
import { useGiftActions } from '@/hooks/useGiftActions';

function buildSection(noun, items) {
  if (items.length === 0) return [];
  return [{ type: 'section', key: noun, title: formatCount(items.length, noun) }, ...items];
}

function SearchResults({ query }) {
  const navigation = useNavigation();
  const data = useGiftData();
  const actions = useGiftActions();
  const { summaries, gifts } = searchGiftData(data, query);
  const items = [
    ...buildSection(
      'person',
      summaries.map((summary) => ({ type: 'person', key: summary.recipient.id, summary })),
    ),
    ...buildSection(
      'gift',
      gifts.map((gift) => ({ type: 'gift', key: gift.id, gift })),
    ),
  ];

  function renderItem({ item: { type, title, summary, gift } }) {
    if (type === 'section') return <SectionHeader title={title} />;
    if (type === 'gift')
      return (
        <GiftRow gift={gift} detail={describeRecipientAndStore(gift, data)} actions={actions} />
      );
    return (
      <View style={styles.person}>
        <PersonCard
          summary={summary}
          tone={getSummaryTone(summary, data.groupsById)}
          onPress={() => navigation.navigate('Recipient', { recipientId: summary.recipient.id })}
        />
      </View>
    );
  }

  const emptyState =
    query === '' ? (
      <StateMessage
        icon="search"
        title="Find anything"
        message="Search by a name, a gift, a store or a word in your notes."
      />
    ) : (
      <StateMessage
        icon="search"
        tone="yellow"
        title="No matches"
        message="Try fewer words or another spelling."
      />
    );
  return <List data={items} renderItem={renderItem} ListEmptyComponent={emptyState} />;
}

export default memo(SearchResults);

const styles = StyleSheet.create({
  person: { marginBottom: spacing.sm },
});
