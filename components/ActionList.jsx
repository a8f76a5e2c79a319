/** A card of settings-style rows. Falsy `items` are skipped. */
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '@/constants/tokens';
import { usePalette } from '@/context/PaletteContext';
import { joinLabel } from '@/domain/format';
import FieldLabel from './forms/FieldLabel';
import Icon from './Icon';
import Text from './Text';
import Toggle from './Toggle';
import Touchable from './Touchable';

/** An item with a boolean `isOn` is a switch. */
function ActionItem({ label, detail, icon, isOn, isDestructive, hasChevron, hasDivider, onPress }) {
  const palette = usePalette();
  const color = isDestructive ? 'danger' : 'text';
  const isSwitch = isOn !== undefined;
  return (
    <Touchable
      label={joinLabel(label, detail)}
      role={isSwitch ? 'switch' : 'button'}
      aria-checked={isOn}
      onPress={onPress}
      style={[styles.item, hasDivider && styles.divider, { borderColor: palette.border }]}
    >
      {icon && <Icon name={icon} color={color} />}
      <View style={styles.text}>
        <Text variant="bodyStrong" color={color}>
          {label}
        </Text>
        {detail && (
          <Text variant="caption" color="secondary">
            {detail}
          </Text>
        )}
      </View>
      {isSwitch && <Toggle isOn={isOn} />}
      {hasChevron && <Icon name="chevron-forward" size={18} color="secondary" />}
    </Touchable>
  );
}

export default function ActionList({ title, items }) {
  const palette = usePalette();
  return (
    <View>
      {title && <FieldLabel role="heading">{title}</FieldLabel>}
      <View style={[styles.list, { backgroundColor: palette.surface }]}>
        {items.filter(Boolean).map((item, index) => (
          <ActionItem key={item.label} hasDivider={index > 0} {...item} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, borderRadius: radii.row },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingVertical: spacing.sm,
  },
  divider: { borderTopWidth: 1 },
  text: { flex: 1 },
});
