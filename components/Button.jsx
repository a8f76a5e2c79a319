/** A pill button. `variant` is "primary", "secondary" or "danger". */
import { StyleSheet } from 'react-native';
import { radii, sizes, spacing } from '@/constants/tokens';
import { usePalette } from '@/context/PaletteContext';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const VARIANT_COLORS = {
  primary: { fill: 'primary', text: 'onPrimary' },
  secondary: { fill: 'control', text: 'text' },
  danger: { fill: 'danger', text: 'background' },
};

export default function Button({ label, icon, variant = 'primary', isCompact, style, ...props }) {
  const palette = usePalette();
  const { fill, text } = VARIANT_COLORS[variant];
  return (
    <Touchable
      label={label}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: palette[fill] },
        style,
      ]}
      {...props}
    >
      {icon && <Icon name={icon} size={20} color={text} />}
      <Text variant="bodyStrong" color={text} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.xl },
  label: { flexShrink: 1 },
});
