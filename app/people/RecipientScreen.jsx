/** One recipient: their budget, their gifts by status, and their past seasons. */
import { StyleSheet } from 'react-native';
import Button from '@/components/Button';
import FieldRow from '@/components/forms/FieldRow';
import GiftListScreen from '@/components/gifts/GiftListScreen';
import IconButton from '@/components/IconButton';
import Header from '@/components/layout/Header';
import StateMessage from '@/components/StateMessage';
import TextButton from '@/components/TextButton';
import { useGiftData } from '@/context/GiftDataContext';
import { sortByStatus } from '@/domain/gifts';
import { buildRecipientDocument } from '@/domain/printDocuments';
import { getStoreName } from '@/domain/stores';
import { formatCount } from '@/domain/format';
import { useCompactLayout } from '@/components/useCompactLayout';
import { useGiftSelection } from '@/hooks/useGiftSelection';
import { usePrint } from '@/hooks/usePrint';
import RecipientCard from './RecipientCard';
import RecipientHistory from './RecipientHistory';

export default function RecipientScreen({ navigation, route }) {
  const { recipientId } = route.params;
  const { summariesById, storesById } = useGiftData();
  const selection = useGiftSelection();
  const print = usePrint();
  const { isNarrow } = useCompactLayout();
  const summary = summariesById.get(recipientId);
  // The recipient was just deleted, and this screen is closing.
  if (!summary) return null;

  const createOpenHandler = (screenName) => () => navigation.navigate(screenName, { recipientId });
  const section = {
    key: 'gifts',
    title: formatCount(summary.gifts.length, 'gift'),
    action: <TextButton label="Select" onPress={selection.startSelection} />,
    gifts: sortByStatus(summary.gifts),
    describeGift: (gift) => getStoreName(gift.storeId, storesById),
  };

  return (
    <GiftListScreen
      selection={selection}
      sections={summary.gifts.length > 0 ? [section] : []}
      header={
        <Header>
          <IconButton icon="share-outline" label="Share" onPress={createOpenHandler('Share')} />
          <IconButton
            icon="print-outline"
            label="Print"
            onPress={() => print(buildRecipientDocument, { recipientId })}
          />
          <IconButton
            icon="create-outline"
            label="Edit person"
            onPress={createOpenHandler('RecipientEdit')}
          />
        </Header>
      }
      footer={
        <FieldRow>
          <Button
            label="Add from note"
            icon={isNarrow ? undefined : 'document-text-outline'}
            variant="secondary"
            onPress={createOpenHandler('Note')}
            style={styles.button}
          />
          <Button
            label="Add gift"
            icon="add"
            onPress={createOpenHandler('GiftEdit')}
            style={styles.button}
          />
        </FieldRow>
      }
      ListHeaderComponent={<RecipientCard summary={summary} />}
      ListEmptyComponent={
        <StateMessage
          icon="gift-outline"
          title="No gifts yet"
          message="Add one idea, or paste a whole list with Add from note."
        />
      }
      ListFooterComponent={<RecipientHistory recipientId={recipientId} />}
    />
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
