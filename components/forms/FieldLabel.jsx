/** The label above a field or a group of rows. */
import { StyleSheet } from 'react-native';
import Text from '@/components/Text';
import { spacing } from '@/constants/tokens';

export default function FieldLabel(props) {
  return <Text variant="captionStrong" color="secondary" style={styles.label} {...props} />;
}

const styles = StyleSheet.create({
  label: { marginBottom: 6, paddingHorizontal: spacing.xs },
});
