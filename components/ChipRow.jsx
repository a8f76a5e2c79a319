/** A scrolling row of `{ id, label }` chips. With `selectedId` it is a single choice. */
import { ScrollView, StyleSheet, View } from 'react-native';
import { radii, spacing } from '@/constants/tokens';
import { usePalette } from '@/context/PaletteContext';
import Text from './Text';
import Touchable from './Touchable';

export default function ChipRow({ chips, selectedId, onSelect }) {
  const palette = usePalette();
  const isChoice = selectedId !== undefined;
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scroller}>
      <View role={isChoice ? 'radiogroup' : undefined} style={styles.row}>
        {chips.map(({ id, label }) => {
          const isSelected = id === selectedId;
          return (
            <Touchable
              key={id}
              label={label}
              role={isChoice ? 'radio' : 'button'}
              aria-checked={isChoice ? isSelected : undefined}
              onPress={() => onSelect(id)}
              style={styles.target}
            >
              <View
                style={[
                  styles.chip,
                  { backgroundColor: isSelected ? palette.text : palette.surface },
                ]}
              >
                <Text variant="label" color={isSelected ? 'background' : 'text'}>
                  {label}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg },
  target: { justifyContent: 'center' },
  chip: { paddingHorizontal: 14, paddingVertical: spacing.sm, borderRadius: radii.pill },
});
