/** A FlashList of items with a `key` or `id` and an optional `type`, with the page's padding. */
import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '@/constants/tokens';

// With this on, a row that moves above the first visible row would land off screen.
const POSITION_OPTIONS = { disabled: true };

const getKey = (item) => item.key ?? item.id;
const getType = (item) => item.type;

export default function List(props) {
  return (
    <FlashList
      keyExtractor={getKey}
      getItemType={getType}
      maintainVisibleContentPosition={POSITION_OPTIONS}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // The last row scrolls clear of the floating button and the snackbar.
  content: { paddingHorizontal: spacing.lg, paddingBottom: sizes.floatingButton + spacing.xxl },
});
