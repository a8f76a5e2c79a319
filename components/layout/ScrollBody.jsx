/** The scrolling body of a form or another screen with a short, fixed set of parts. */
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '@/constants/tokens';

export default function ScrollBody({ contentContainerStyle, ...props }) {
  return (
    <ScrollView
      // On iOS this scrolls the focused field into view. Android does so by itself.
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xxl,
  },
});
