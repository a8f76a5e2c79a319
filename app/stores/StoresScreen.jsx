/** The Stores tab: each store that has a gift to buy or on its way. */
import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import Button from '@/components/Button';
import List from '@/components/layout/List';
import Screen from '@/components/layout/Screen';
import TabHeader from '@/components/layout/TabHeader';
import NoGiftsState from '@/components/NoGiftsState';
import Text from '@/components/Text';
import { spacing } from '@/constants/tokens';
import { useFormatCents, useGiftData } from '@/context/GiftDataContext';
import { sumPrices } from '@/domain/budget';
import { listShoppingLists } from '@/domain/shoppingList';
import { formatCount, joinParts } from '@/domain/format';
import { useToday } from '@/hooks/useToday';
import StoreRow from './StoreRow';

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
  const openStore = useCallback(
    (storeId) => navigation.navigate('ShoppingList', { storeId }),
    [navigation],
  );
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

  const renderStore = ({ item: list }) => (
    <StoreRow
      store={list.store}
      counts={describeCounts(list)}
      toBuyCents={list.toBuy.length > 0 ? list.toBuyCents : null}
      onOpen={openStore}
    />
  );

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
