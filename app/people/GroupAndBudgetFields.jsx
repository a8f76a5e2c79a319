/** The group picker and the optional budget, side by side. */
import { StyleSheet } from 'react-native';
import AmountField from '@/components/forms/AmountField';
import FieldRow from '@/components/forms/FieldRow';
import GroupPicker from '@/components/forms/GroupPicker';
import { scaleWithText } from '@/components/textScale';

export default function GroupAndBudgetFields({ groupId, onChangeGroup, budgetProps }) {
  return (
    <FieldRow>
      <GroupPicker value={groupId} onChange={onChangeGroup} style={styles.field} />
      <AmountField placeholder="Optional" style={styles.field} {...budgetProps} />
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexBasis: scaleWithText(136) },
});
