/** An empty, error or loading state: a picture, what happened, and what to do next as `children`. */
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/tokens';
import { usePalette } from '@/context/PaletteContext';
import Badge from './Badge';
import Text from './Text';

export default function StateMessage({
  icon,
  tone = 'mint',
  illustration,
  isLoading,
  title,
  message,
  children,
}) {
  const palette = usePalette();
  return (
    <View style={styles.state}>
      {isLoading && <ActivityIndicator aria-label="Loading" size="large" color={palette.primary} />}
      {icon && <Badge icon={icon} tone={tone} size={88} />}
      {illustration}
      <View style={styles.text}>
        <Text role="heading" variant={illustration ? 'headline' : 'figure'} isCentered>
          {title}
        </Text>
        {message && (
          <Text color="secondary" isCentered>
            {message}
          </Text>
        )}
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  text: { alignSelf: 'stretch', gap: spacing.sm },
  actions: { alignSelf: 'stretch', gap: spacing.sm },
});
