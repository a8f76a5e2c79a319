/**
 * A list row: `leading`, a title and subtitle, and `trailing` content, all in one touch target when
 * there is an `onPress`. `accessory` is a separate control at the end. Trailing content and the
 * accessory move below the text when it would otherwise have too little room.
 */
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '@/constants/tokens';
import { usePalette } from '@/context/PaletteContext';
import Icon from './Icon';
import Text from './Text';
import { scaleWithText } from './textScale';
import Touchable from './Touchable';

const MIN_TEXT_WIDTH = scaleWithText(104);
const MIN_MAIN_WIDTH = MIN_TEXT_WIDTH + 2 * spacing.lg;

export default function Row({
  title,
  subtitle,
  titleProps,
  leading,
  leadingWidth = leading ? sizes.touchTarget : 0,
  trailing,
  accessory,
  hasChevron,
  tone = 'neutral',
  ...touchableProps
}) {
  const { fill } = usePalette().tones[tone];
  const Main = touchableProps.onPress ? Touchable : View;
  const text = (
    <View style={styles.text}>
      <Text variant="bodyStrong" numberOfLines={3} {...titleProps}>
        {title}
      </Text>
      {Boolean(subtitle) && (
        <Text variant="caption" color="secondary" numberOfLines={2}>
          {subtitle}
        </Text>
      )}
    </View>
  );
  return (
    <View style={[styles.row, { backgroundColor: fill }]}>
      <Main style={[styles.main, { flexBasis: MIN_MAIN_WIDTH + leadingWidth }]} {...touchableProps}>
        {leading}
        {trailing ? (
          <View style={styles.content}>
            {text}
            {trailing}
          </View>
        ) : (
          text
        )}
        {hasChevron && <Icon name="chevron-forward" size={18} color="secondary" />}
      </Main>
      {accessory && <View style={styles.accessory}>{accessory}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.row,
  },
  main: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 1,
    flexShrink: 1,
    gap: spacing.md,
    minHeight: sizes.row,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.md,
  },

  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_TEXT_WIDTH },
  accessory: { maxWidth: '100%', marginLeft: 'auto', paddingRight: spacing.md },
});
