/**
 * A field that opens the platform's picker: a wheel in a sheet on iOS, and a dialog on Android.
 * It offers "none" (a null value), a "new" item that calls `onCreate`, and then `records`.
 * `isInline` draws it as a line of text instead of a box.
 */
import { Picker } from '@react-native-picker/picker';
import { Platform, StyleSheet, View } from 'react-native';
import Icon from '@/components/Icon';
import Text from '@/components/Text';
import Touchable from '@/components/Touchable';
import { sizes, spacing } from '@/constants/tokens';
import { useDialogs } from '@/context/DialogContext';
import { useLock } from '@/context/LockContext';
import Field from './Field';

// The native pickers match values strictly and skip items without one.
const NONE_VALUE = 'none';
const NEW_VALUE = 'new';

export default function PickerField({
  label,
  records,
  value,
  noneLabel,
  newLabel,
  onChange,
  onCreate,
  isInline,
  style,
}) {
  const { pickFromWheel } = useDialogs();
  const { isCovered } = useLock();
  const items = [
    { value: NONE_VALUE, label: noneLabel },
    { value: NEW_VALUE, label: newLabel },
    ...records.map((record) => ({ value: record.id, label: record.name })),
  ];
  const selectedItem = items.find((item) => item.value === value) ?? items[0];

  async function handleChoice(choice) {
    const id = choice === NEW_VALUE ? await onCreate() : choice;
    if (id) onChange(id === NONE_VALUE ? null : id);
  }

  async function openWheel() {
    await handleChoice(
      await pickFromWheel({ title: label, items, initialValue: selectedItem.value }),
    );
  }

  const content = (
    <>
      <Text
        variant={isInline ? 'label' : 'body'}
        color={isInline ? 'primary' : 'text'}
        numberOfLines={1}
        style={styles.value}
      >
        {isInline && (
          <Text variant="detail" color="secondary">
            {label}:{' '}
          </Text>
        )}
        {selectedItem.label}
      </Text>
      <Icon name="chevron-down" size={18} color={isInline ? 'primary' : 'text'} />
    </>
  );
  const contentStyle = [styles.content, !isInline && styles.boxedContent];

  const control =
    Platform.OS === 'ios' ? (
      <Touchable label={`${label}: ${selectedItem.label}`} onPress={openWheel} style={contentStyle}>
        {content}
      </Touchable>
    ) : (
      <>
        <View aria-hidden style={contentStyle}>
          {content}
        </View>
        {/* Unmounting closes the native dialog, which would otherwise stay above the lock screen. */}
        {!isCovered && (
          <Picker
            accessibilityLabel={label}
            prompt={label}
            selectedValue={selectedItem.value}
            onValueChange={handleChoice}
            style={styles.transparentPicker}
          >
            {items.map((item) => (
              <Picker.Item key={item.value} {...item} />
            ))}
          </Picker>
        )}
      </>
    );

  if (isInline) return <View style={style}>{control}</View>;
  return (
    <Field label={label} style={style}>
      {control}
    </Field>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
  boxedContent: { flex: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  value: { flexGrow: 1, flexShrink: 1 },
  // Not 0, at which TalkBack skips a view.
  transparentPicker: { ...StyleSheet.absoluteFill, width: '100%', height: '100%', opacity: 0.01 },
});
