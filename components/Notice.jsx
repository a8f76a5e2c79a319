/** An inline message on a yellow background, with an optional `action` below it. */
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '@/constants/tokens';
import { usePalette } from '@/context/PaletteContext';
import Icon from './Icon';
import Text from './Text';

export default function Notice({ icon = 'information-circle-outline', action, children }) {
  const { fill, text } = usePalette().tones.yellow;
  return (
    <View style={[styles.notice, { backgroundColor: fill }]}>
      <Icon name={icon} size={18} color={text} />
      <View style={styles.content}>
        <Text variant="caption" color={text}>
          {children}
        </Text>
        {action && <View style={styles.action}>{action}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: spacing.sm, padding: spacing.md, borderRadius: radii.row },
  action: { marginLeft: -spacing.xs, marginBottom: -spacing.sm },
  content: { flex: 1, alignItems: 'flex-start' },
});
