/** The label, box and error message that text fields and pickers share. */
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Text from '@/components/Text';
import { radii, sizes, spacing } from '@/constants/tokens';
import { usePalette } from '@/context/PaletteContext';
import FieldLabel from './FieldLabel';

export default function Field({ label, error, isFocused, style, children }) {
  const palette = usePalette();
  const highlightColor = (error && palette.danger) || (isFocused && palette.primary);

  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);

  return (
    <View style={style}>
      {label && <FieldLabel aria-hidden>{label}</FieldLabel>}
      <View
        style={[
          styles.box,
          highlightColor && styles.highlighted,
          { backgroundColor: palette.surface, borderColor: highlightColor || palette.border },
        ]}
      >
        {children}
      </View>
      {error && (
        <Text role="alert" variant="captionStrong" color="danger" style={styles.error}>
          {error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.button,
    padding: 1,
    borderWidth: 1,
    borderRadius: radii.row,
  },
  highlighted: { padding: 0, borderWidth: 2 },
  error: { marginTop: spacing.xs, paddingHorizontal: spacing.xs },
});
