/** One store's list, by recipient. A tap marks a gift purchased. `storeId` is null for no store. */
import Card from '@/components/Card';
import Figures from '@/components/Figures';
import GiftListScreen from '@/components/gifts/GiftListScreen';
import IconButton from '@/components/IconButton';
import Header from '@/components/layout/Header';
import ProgressBar from '@/components/ProgressBar';
import StateMessage from '@/components/StateMessage';
import Text from '@/components/Text';
import TextButton from '@/components/TextButton';
import { useFormatCents, useGiftData } from '@/context/GiftDataContext';
import { calculateBudget, sumPrices } from '@/domain/budget';
import { buildRecipientSections } from '@/domain/gifts';
import { buildStoreDocument } from '@/domain/printDocuments';
import { buildShoppingList, NO_STORE_TITLE } from '@/domain/shoppingList';
import { formatCount } from '@/domain/format';
import { useGiftSelection } from '@/hooks/useGiftSelection';
import { usePrint } from '@/hooks/usePrint';
import { useToday } from '@/hooks/useToday';

function ShoppingSummary({ list: { toBuyCents, boughtToday, checklist }, tone }) {
  return (
    <Card tone={tone}>
      <Figures
        figures={[
          { label: 'Left to buy', cents: toBuyCents },
          { label: 'Bought today', cents: sumPrices(boughtToday) },
        ]}
      />
      {checklist.length > 0 && (
        <ProgressBar value={boughtToday.length} max={checklist.length} isAnimated />
      )}
      <Text variant="caption" color="secondary">
        {checklist.length > 0
          ? `${boughtToday.length} of ${formatCount(checklist.length, 'gift')} checked off`
          : 'Nothing left to buy here'}
      </Text>
    </Card>
  );
}

function describeSection(gifts, formatCents) {
  const { spentCents, plannedCents } = calculateBudget(null, gifts);
  const hasGiftToBuy = gifts.some((gift) => gift.status === 'todo');
  return hasGiftToBuy ? `${formatCents(plannedCents)} to buy` : `${formatCents(spentCents)} bought`;
}

export default function ShoppingListScreen({ route }) {
  const { storeId } = route.params;
  const { gifts, recipients, recipientsById, storesById } = useGiftData();
  const formatCents = useFormatCents();
  const selection = useGiftSelection();
  const print = usePrint();
  const store = storesById.get(storeId);
  const list = buildShoppingList(gifts, storeId, useToday());

  const sections = buildRecipientSections(recipients, list.checklist).map((section) => ({
    key: section.recipient.id,
    title: section.recipient.name,
    caption: describeSection(section.gifts, formatCents),
    gifts: section.gifts,
    isChecklist: true,
    describeGift: (gift) => gift.notes,
  }));
  if (list.onTheWay.length > 0) {
    sections.push({
      key: 'onTheWay',
      title: 'On the way',
      caption: formatCents(sumPrices(list.onTheWay)),
      gifts: list.onTheWay,
      describeGift: (gift) => recipientsById.get(gift.recipientId).name,
    });
  }
  const isEmpty = sections.length === 0;

  return (
    <GiftListScreen
      selection={selection}
      sections={sections}
      header={
        <Header title={store?.name ?? NO_STORE_TITLE}>
          <TextButton label="Select" disabled={isEmpty} onPress={selection.startSelection} />
          <IconButton
            icon="print-outline"
            label="Print"
            disabled={isEmpty}
            onPress={() => print(buildStoreDocument, { storeId })}
          />
        </Header>
      }
      ListHeaderComponent={isEmpty ? null : <ShoppingSummary list={list} tone={store?.tone} />}
      ListEmptyComponent={
        <StateMessage
          icon="bag-check-outline"
          title="All done here"
          message="Go back to see your other stores."
        />
      }
    />
  );
}
