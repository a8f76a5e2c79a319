/** Fields or buttons side by side. Give each child a `flexBasis`, and they stack when it runs out. */
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/tokens';

export default function FieldRow({ children }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: spacing.md },
});
