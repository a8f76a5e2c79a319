/** The digit keys. With `onBiometrics`, a biometric key that works even while `disabled`. */
import { StyleSheet, View } from 'react-native';
import Icon from '@/components/Icon';
import Text from '@/components/Text';
import Touchable from '@/components/Touchable';
import { radii, spacing } from '@/constants/tokens';
import { usePalette } from '@/context/PaletteContext';
import { useCompactLayout } from '@/components/useCompactLayout';

const COLUMN_GAP = spacing.xxl;

export default function Keypad({ value, onChange, disabled, onBiometrics }) {
  const palette = usePalette();
  const keySize = useCompactLayout().isShort ? 58 : 76;
  const keyStyle = [styles.key, { width: keySize, height: keySize }];

  const renderDigit = (digit) => (
    <Touchable
      key={digit}
      label={digit}
      disabled={disabled}
      onPress={() => onChange(value + digit)}
      style={[keyStyle, { backgroundColor: palette.lockKey }]}
    >
      <Text variant="title">{digit}</Text>
    </Touchable>
  );

  return (
    <View style={[styles.keypad, { width: 3 * keySize + 2 * COLUMN_GAP + 1 }]}>
      {[...'123456789'].map(renderDigit)}
      {onBiometrics ? (
        <Touchable label="Unlock with face or fingerprint" onPress={onBiometrics} style={keyStyle}>
          <Icon name="finger-print" size={32} />
        </Touchable>
      ) : (
        <View style={keyStyle} />
      )}
      {renderDigit('0')}
      <Touchable
        label="Delete digit"
        disabled={disabled}
        onPress={() => onChange(value.slice(0, -1))}
        style={keyStyle}
      >
        <Icon name="backspace-outline" size={28} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  // The width has one spare point, so that pixel rounding cannot wrap the third key.
  keypad: {
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: COLUMN_GAP,
    rowGap: spacing.md,
  },
  key: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
