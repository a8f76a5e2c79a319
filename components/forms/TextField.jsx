/** A labeled text input, with optional `prefix` and `suffix` content inside its box. */
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { sizes, spacing, typography } from '@/constants/tokens';
import { usePalette } from '@/context/PaletteContext';
import Field from './Field';

export default function TextField({
  label,
  accessibleLabel = label,
  error,
  prefix,
  suffix,
  style,
  inputStyle,
  ...inputProps
}) {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} error={error} isFocused={isFocused} style={style}>
      {prefix && <View style={styles.prefix}>{prefix}</View>}
      <TextInput
        aria-label={accessibleLabel}
        maxFontSizeMultiplier={typography.body.maxScale}
        placeholderTextColor={palette.secondary}
        cursorColor={palette.primary}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          prefix && styles.inputAfterPrefix,
          inputProps.multiline && styles.multiline,
          { color: palette.text },
          inputStyle,
        ]}
        {...inputProps}
      />
      {suffix}
    </Field>
  );
}

const styles = StyleSheet.create({
  prefix: { paddingLeft: spacing.lg },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button - 4,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  inputAfterPrefix: { paddingLeft: 6, paddingRight: spacing.sm },
  multiline: {
    minHeight: 92,
    maxHeight: 200,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
  },
});
