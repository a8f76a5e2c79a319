/** Text in one of the typography variants. `color` is a palette key or a color value. */
import { Text as NativeText, StyleSheet } from 'react-native';
import { typography } from '@/constants/tokens';
import { usePalette } from '@/context/PaletteContext';

export default function Text({
  variant = 'body',
  color = 'text',
  isNumeric,
  isCentered,
  style,
  ...props
}) {
  const palette = usePalette();
  return (
    <NativeText
      maxFontSizeMultiplier={typography[variant].maxScale}
      style={[
        variantStyles[variant],
        isNumeric && styles.numeric,
        isCentered && styles.centered,
        { color: palette[color] ?? color },
        style,
      ]}
      {...props}
    />
  );
}

const variantStyles = StyleSheet.create(
  Object.fromEntries(
    Object.entries(typography).map(([name, { fontFamily, fontSize, lineHeight }]) => [
      name,
      { fontFamily, fontSize, lineHeight },
    ]),
  ),
);

const styles = StyleSheet.create({
  numeric: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
