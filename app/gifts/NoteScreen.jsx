/** Add from note: a text field with a live preview of the gifts that it holds. */
import { StyleSheet, View } from 'react-native';
import Button from '@/components/Button';
import StorePicker from '@/components/forms/StorePicker';
import TextField from '@/components/forms/TextField';
import Hint from '@/components/Hint';
import Header from '@/components/layout/Header';
import List from '@/components/layout/List';
import Screen from '@/components/layout/Screen';
import Notice from '@/components/Notice';
import Text from '@/components/Text';
import { MAX_GIFTS_PER_NOTE } from '@/constants/limits';
import { spacing } from '@/constants/tokens';
import { useGiftData } from '@/context/GiftDataContext';
import { formatCount } from '@/domain/format';
import { useNoteForm } from '@/hooks/useNoteForm';
import NoteRow from './NoteRow';

export default function NoteScreen({ route }) {
  const { recipientId } = route.params;
  const recipient = useGiftData().recipientsById.get(recipientId);
  const form = useNoteForm(recipientId);
  const { rows, includedCount, overflowLineCount } = form;

  const listHeader = (
    <View style={styles.listHeader}>
      <TextField
        label={`Gifts for ${recipient.name}, one per line. Type, paste or dictate.`}
        accessibleLabel="Note"
        placeholder={'Scarf $25\nBook\nMug 12.50'}
        value={form.text}
        onChangeText={form.setText}
        multiline
        autoFocus
        inputStyle={styles.input}
      />
      {overflowLineCount > 0 && (
        <Notice>
          A note adds up to {MAX_GIFTS_PER_NOTE} gifts. {formatCount(overflowLineCount, 'line')}{' '}
          will stay here for you to add next.
        </Notice>
      )}
      <View style={styles.previewHeader}>
        <Text role="heading" variant="section">
          Preview
        </Text>
        <StorePicker
          isInline
          value={form.storeId}
          onChange={form.chooseStore}
          style={styles.store}
        />
      </View>
    </View>
  );

  return (
    <Screen
      header={<Header title="Add from note" />}
      footer={
        <Button
          label={includedCount > 0 ? `Add ${formatCount(includedCount, 'gift')}` : 'Add'}
          disabled={includedCount === 0}
          onPress={form.submit}
        />
      }
    >
      <List
        data={rows}
        // By position, so that typing updates a row and does not replace it.
        keyExtractor={(row, index) => String(index)}
        renderItem={({ item: { key, ...row } }) => (
          <NoteRow
            {...row}
            entryKey={key}
            onToggle={form.toggleRows}
            onToggleSuggestion={form.toggleSuggestions}
          />
        )}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={
          <Hint>Each line becomes a gift. A price at the end fills in by itself.</Hint>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: spacing.sm, paddingTop: spacing.xs },
  input: { minHeight: 140 },
  previewHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  store: { flexShrink: 1 },
});
