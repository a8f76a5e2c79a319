/** The five statuses as one row of choices. */
import { StyleSheet, View } from 'react-native';
import FieldLabel from '@/components/forms/FieldLabel';
import Icon from '@/components/Icon';
import Text from '@/components/Text';
import Touchable from '@/components/Touchable';
import { STATUS_DETAILS, STATUSES } from '@/constants/statuses';
import { radii, spacing } from '@/constants/tokens';
import { usePalette } from '@/context/PaletteContext';
import { useCompactLayout } from '@/components/useCompactLayout';

export default function StatusField({ value, onChange }) {
  const palette = usePalette();
  const { isNarrow } = useCompactLayout();
  return (
    <View>
      <FieldLabel aria-hidden>Status</FieldLabel>
      <View role="radiogroup" aria-label="Status" style={styles.choices}>
        {STATUSES.map((status) => {
          const { label, icon, tone } = STATUS_DETAILS[status];
          const isSelected = status === value;
          const { fill, text } = isSelected
            ? palette.tones[tone]
            : { fill: palette.surface, text: palette.secondary };
          return (
            <Touchable
              key={status}
              role="radio"
              label={label}
              aria-checked={isSelected}
              onPress={() => onChange(status)}
              style={[
                styles.choice,
                isNarrow && styles.narrowChoice,
                { backgroundColor: fill, borderColor: isSelected ? text : fill },
              ]}
            >
              <Icon name={icon} size={20} color={text} />
              <Text variant="tab" color={text}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  choice: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    minWidth: 56,
    paddingVertical: spacing.sm,
    borderWidth: 2,
    borderRadius: radii.tile,
  },
  narrowChoice: { minWidth: '30%' },
});
