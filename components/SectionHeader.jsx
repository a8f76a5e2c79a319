/** The heading of a list section, with an optional `leading` icon, `caption` and `action`. */
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '@/constants/tokens';
import Text from './Text';

function SectionHeader({ title, leading, caption, action }) {
  return (
    <View style={styles.header}>
      {leading}
      <View style={styles.text}>
        <Text role="heading" variant="section" style={styles.title}>
          {title}
        </Text>
        {Boolean(caption) && (
          <Text variant="caption" color="secondary" isNumeric>
            {caption}
          </Text>
        )}
      </View>
      {action}
    </View>
  );
}

export default memo(SectionHeader);

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    marginTop: spacing.xs,
    paddingLeft: spacing.xs,
  },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingRight: spacing.xs,
    paddingVertical: spacing.xs,
  },
  title: { flexShrink: 1 },
});
