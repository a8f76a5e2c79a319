/** The searchable list of contacts, with one group and one budget for all that are checked. */
import { useDeferredValue, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '@/components/Button';
import SearchField from '@/components/forms/SearchField';
import Header from '@/components/layout/Header';
import List from '@/components/layout/List';
import Screen from '@/components/layout/Screen';
import PersonCheckRow from '@/components/people/PersonCheckRow';
import StateMessage from '@/components/StateMessage';
import { spacing } from '@/constants/tokens';
import { useDialogs } from '@/context/DialogContext';
import { useGiftData, useServices } from '@/context/GiftDataContext';
import { useShowSnackbar } from '@/context/SnackbarContext';
import { parseFields } from '@/domain/fields';
import { createNameChecker } from '@/domain/people';
import { filterByName } from '@/domain/search';
import { formatCount } from '@/domain/format';
import { useAmountField } from '@/hooks/useAmountField';
import { useToggleSet } from '@/hooks/useToggleSet';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useTask } from '@/hooks/useTask';
import { importContacts, toContactRef } from '@/workflows/contactImport';
import GroupAndBudgetFields from './GroupAndBudgetFields';

export default function ContactPicker({ title, contacts, notice }) {
  const services = useServices();
  const { recipients } = useGiftData();
  const { runWithProgress } = useDialogs();
  const showSnackbar = useShowSnackbar();
  const runTask = useTask();
  const amountField = useAmountField();
  const listRef = useRef(null);
  const [query, setQuery] = useState('');
  const [checkedIds, toggleIds] = useToggleSet();
  const [groupId, setGroupId] = useState(null);
  const [budget, setBudget] = useState({ value: '' });

  const leaveScreen = useLeaveGuard(checkedIds.size > 0);

  const deferredQuery = useDeferredValue(query);
  const matches = useMemo(() => filterByName(contacts, deferredQuery), [contacts, deferredQuery]);
  const addedRefs = useMemo(
    () => new Set(recipients.map(({ contactRef }) => contactRef)),
    [recipients],
  );
  const hasName = useMemo(() => createNameChecker(recipients), [recipients]);
  const chosenContacts = contacts.filter(({ id }) => checkedIds.has(id));
  const people = formatCount(chosenContacts.length, 'person');

  async function importChosen() {
    const { fields, errors } = parseFields(budget, { value: amountField.parseText });
    if (errors.value) {
      setBudget({ ...budget, error: errors.value });
      listRef.current.scrollToOffset({ offset: 0 });
      return;
    }
    await runWithProgress(`Adding ${people}`, (onProgress) =>
      importContacts(services, {
        contacts: chosenContacts,
        groupId,
        budgetCents: fields.value,
        onProgress,
      }),
    );
    leaveScreen();
    showSnackbar({ message: `${people} added` });
  }

  function renderContact({ item: contact }) {
    const isAdded = addedRefs.has(toContactRef(contact));
    const nameNote = hasName(contact.name) ? 'This name is already on your list' : null;
    return (
      <PersonCheckRow
        person={contact}
        detail={isAdded ? 'Already added' : nameNote}
        isChecked={isAdded || checkedIds.has(contact.id)}
        disabled={isAdded}
        onToggle={toggleIds}
      />
    );
  }

  const hasContacts = contacts.length > 0;
  return (
    <Screen
      header={<Header title={title} />}
      footer={
        <Button
          label={chosenContacts.length > 0 ? `Import ${people}` : 'Import'}
          disabled={chosenContacts.length === 0}
          onPress={() => runTask('No one was imported', importChosen)}
        />
      }
    >
      {hasContacts && <SearchField label="Search contacts" value={query} onChangeText={setQuery} />}
      <List
        ref={listRef}
        data={matches}
        renderItem={renderContact}
        ListHeaderComponent={
          <View style={styles.options}>
            {notice}
            {hasContacts && (query === '' || budget.error) && (
              <GroupAndBudgetFields
                groupId={groupId}
                onChangeGroup={setGroupId}
                budgetProps={{
                  label: 'Budget for each',
                  ...budget,
                  onChangeText: (value) => setBudget({ value }),
                }}
              />
            )}
          </View>
        }
        ListEmptyComponent={
          hasContacts ? (
            <StateMessage icon="search" title="No matches" message="Try another spelling." />
          ) : (
            <StateMessage
              icon="book-outline"
              title="No contacts to show"
              message="Go back to add people by hand."
            />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
