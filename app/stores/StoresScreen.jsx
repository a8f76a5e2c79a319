/** The Stores tab: each store that has a gift to buy or on its way. */
import { StyleSheet } from 'react-native';
import Amount from '@/components/Amount';
import Badge from '@/components/Badge';
import Button from '@/components/Button';
import List from '@/components/layout/List';
import Screen from '@/components/layout/Screen';
import TabHeader from '@/components/layout/TabHeader';
import NoGiftsState from '@/components/NoGiftsState';
import Row from '@/components/Row';
import Text from '@/components/Text';
import { spacing } from '@/constants/tokens';
import { useFormatCents, useGiftData } from '@/context/GiftDataContext';
import { sumPrices } from '@/domain/budget';
import { listShoppingLists, NO_STORE_TITLE } from '@/domain/shoppingList';
import { formatCount, getMonogram, joinParts } from '@/domain/text';
import { useToday } from '@/hooks/useToday';

function describeCounts({ toBuy, boughtToday, onTheWay }) {
  return joinParts(
    toBuy.length > 0 ? `${toBuy.length} to buy` : 'Nothing to buy',
    boughtToday.length > 0 && `${boughtToday.length} bought today`,
    onTheWay.length > 0 && `${onTheWay.length} on the way`,
  );
}

export default function StoresScreen({ navigation }) {
  const data = useGiftData();
  const formatCents = useFormatCents();
  const lists = listShoppingLists(data, useToday());
  const toBuy = lists.flatMap((list) => list.toBuy);
  const manageButton = (
    <Button
      label="Manage stores"
      icon="options-outline"
      variant="secondary"
      onPress={() => navigation.navigate('ManageStores')}
    />
  );

  if (lists.length === 0) {
    return (
      <Screen header={<TabHeader title="Stores" hasSearch={data.gifts.length > 0} />}>
        <NoGiftsState
          icon="storefront-outline"
          tone="yellow"
          title="Nothing to shop for"
          message="Give a gift a store, and that store's shopping list appears here."
        >
          {manageButton}
        </NoGiftsState>
      </Screen>
    );
  }

  function renderStore({ item: list }) {
    const { store } = list;
    const title = store?.name ?? NO_STORE_TITLE;
    const subtitle = describeCounts(list);
    const hasAmount = list.toBuy.length > 0;
    return (
      <Row
        label={[title, subtitle, hasAmount && formatCents(list.toBuyCents)]
          .filter(Boolean)
          .join(', ')}
        title={title}
        subtitle={subtitle}
        tone={store?.tone}
        leading={
          <Badge
            icon={store ? undefined : 'help'}
            letters={getMonogram(title)}
            tone={store?.tone}
            isSquare
            isOnCard
          />
        }
        trailing={hasAmount && <Amount cents={list.toBuyCents} />}
        hasChevron
        onPress={() => navigation.navigate('ShoppingList', { storeId: store?.id ?? null })}
      />
    );
  }

  return (
    <Screen header={<TabHeader title="Stores" hasSearch />}>
      <List
        data={lists}
        keyExtractor={(list) => list.store?.id ?? 'noStore'}
        renderItem={renderStore}
        ListHeaderComponent={
          <Text color="secondary" style={styles.summary}>
            {toBuy.length > 0
              ? joinParts(
                  `${formatCount(toBuy.length, 'gift')} to buy`,
                  formatCents(sumPrices(toBuy)),
                )
              : 'Everything is bought'}
          </Text>
        }
        ListFooterComponent={manageButton}
        ListFooterComponentStyle={styles.footer}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: spacing.xs, paddingBottom: spacing.lg },
  footer: { paddingTop: spacing.sm },
});
