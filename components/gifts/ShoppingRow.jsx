/** A gift on a shopping list. The row checks it off, and the price opens it. */
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Amount from '@/components/Amount';
import CheckRow from '@/components/CheckRow';
import Icon from '@/components/Icon';
import Touchable from '@/components/Touchable';
import { spacing } from '@/constants/tokens';
import { useFormatCents } from '@/context/GiftDataContext';
import GiftPhoto from './GiftPhoto';

function ShoppingRow({ gift, detail, actions, onSelect }) {
  const formatCents = useFormatCents();
  const isBought = gift.status !== 'todo';
  const color = isBought ? 'secondary' : 'text';
  const price = gift.priceCents === null ? 'no price' : formatCents(gift.priceCents);
  return (
    <CheckRow
      title={gift.title}
      titleProps={{ color, style: isBought && styles.bought }}
      subtitle={detail}
      leading={gift.photoName && <GiftPhoto photoName={gift.photoName} />}
      isChecked={isBought}
      onToggle={() => actions.togglePurchased(gift)}
      onLongPress={() => onSelect([gift])}
      accessory={
        <Touchable
          label={`Edit ${gift.title}, ${price}`}
          onPress={() => actions.openGift(gift)}
          style={styles.price}
        >
          <Amount cents={gift.priceCents} color={color} />
          <Icon name="chevron-forward" size={16} color="secondary" />
        </Touchable>
      }
    />
  );
}

export default memo(ShoppingRow);

const styles = StyleSheet.create({
  bought: { textDecorationLine: 'line-through' },
  price: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
