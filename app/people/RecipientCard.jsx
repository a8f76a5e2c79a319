/** The summary at the top of a recipient's list. Without a budget it shows only what is spent. */
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import Card from '@/components/Card';
import Figures from '@/components/Figures';
import Avatar from '@/components/people/Avatar';
import BudgetBar from '@/components/people/BudgetBar';
import Text from '@/components/Text';
import Touchable from '@/components/Touchable';
import { spacing } from '@/constants/tokens';
import { useFormatCents, useGiftData } from '@/context/GiftDataContext';
import { joinParts } from '@/domain/format';
import { getSummaryTone } from '@/domain/tones';

const LONG_NAME_LENGTH = 24;

export default function RecipientCard({ summary }) {
  const navigation = useNavigation();
  const { groupsById } = useGiftData();
  const formatCents = useFormatCents();
  const { recipient, budgetCents, spentCents, plannedCents, remainingCents, isOverBudget } =
    summary;
  const { name, notes, photoName } = recipient;
  const hasBudget = budgetCents !== null;
  const tone = getSummaryTone(summary, groupsById);
  const avatar = <Avatar recipient={recipient} tone={tone} size={68} />;
  const budgetFigures = [
    { label: 'Planned', cents: plannedCents },
    { label: 'Remaining', cents: remainingCents, color: isOverBudget ? 'danger' : 'primary' },
  ];

  return (
    <Card tone={tone}>
      <View style={styles.identity}>
        {photoName ? (
          <Touchable label="View photo" onPress={() => navigation.navigate('Photo', { photoName })}>
            {avatar}
          </Touchable>
        ) : (
          avatar
        )}
        <View style={styles.text}>
          <Text role="heading" variant={name.length > LONG_NAME_LENGTH ? 'section' : 'headline'}>
            {name}
          </Text>
          <Text variant="detail" color="secondary">
            {joinParts(
              groupsById.get(recipient.groupId)?.name,
              hasBudget ? `Budget ${formatCents(budgetCents)}` : 'No budget',
            )}
          </Text>
        </View>
      </View>
      <Figures
        figures={[{ label: 'Spent', cents: spentCents }, ...(hasBudget ? budgetFigures : [])]}
      />
      {hasBudget && <BudgetBar figures={summary} isAnimated />}
      {isOverBudget && (
        <Text variant="captionStrong" color="danger">
          {formatCents(-remainingCents)} over budget
        </Text>
      )}
      {notes !== '' && (
        <Text variant="caption" color="secondary" numberOfLines={6}>
          {notes}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  text: { flex: 1 },
});
