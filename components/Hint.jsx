/** A line of secondary text between rows or fields. */
import { StyleSheet } from 'react-native';
import { spacing } from '@/constants/tokens';
import Text from './Text';

export default function Hint(props) {
  return <Text variant="caption" color="secondary" style={styles.hint} {...props} />;
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.xs, paddingBottom: spacing.sm },
});
