/** A small toned label. With `onPress` it is a button whose touch target is full size. */
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '@/constants/tokens';
import { usePalette } from '@/context/PaletteContext';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

export default function Pill({ label, icon, tone, accessibleLabel = label, onPress }) {
  const { fill, text } = usePalette().tones[tone];
  const pill = (
    <View style={[styles.pill, { backgroundColor: fill }]}>
      {icon && <Icon name={icon} size={15} color={text} />}
      <Text variant="captionStrong" color={text} style={styles.label}>
        {label}
      </Text>
    </View>
  );
  if (!onPress) return pill;
  return (
    <Touchable label={accessibleLabel} onPress={onPress} style={styles.target}>
      {pill}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', flexShrink: 1 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.row,
  },
  label: { flexShrink: 1 },
});
