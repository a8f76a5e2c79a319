/** Adds a recipient, or edits the one in `recipientId`. */
import { useRef } from 'react';
import ActionList from '@/components/ActionList';
import Button from '@/components/Button';
import FormScreen from '@/components/forms/FormScreen';
import NameAndPhotoFields from '@/components/forms/NameAndPhotoFields';
import TextField from '@/components/forms/TextField';
import { useGiftData } from '@/context/GiftDataContext';
import { useShowSnackbar } from '@/context/SnackbarContext';
import { useRecipientDeletion } from '@/hooks/useRecipientDeletion';
import { useRecipientForm } from '@/hooks/useRecipientForm';
import GroupAndBudgetFields from './GroupAndBudgetFields';

export default function RecipientEditScreen({ navigation, route }) {
  const { recipientId, groupId } = route.params;
  const recipient = useGiftData().recipientsById.get(recipientId);
  const form = useRecipientForm({ recipient, groupId });
  const deleteRecipient = useRecipientDeletion();
  const showSnackbar = useShowSnackbar();
  const nameInputRef = useRef(null);
  const isNew = !recipientId;

  function handleSaved(newIds) {
    if (isNew) form.leaveScreen(() => navigation.replace('Recipient', { recipientId: newIds[0] }));
    else form.leaveScreen();
  }

  function startNextRecipient(newIds, { name }) {
    form.reset({ ...form.values, name: '', notes: '', photoName: null });
    nameInputRef.current.focus();
    showSnackbar({ message: `${name} added` });
  }

  async function handleDelete() {
    if (await deleteRecipient(recipient)) form.leaveScreen(navigation.popToTop);
  }

  return (
    <FormScreen title={isNew ? 'New person' : 'Edit person'} form={form} onSaved={handleSaved}>
      <NameAndPhotoFields
        form={form}
        ref={nameInputRef}
        name="name"
        label="Name"
        autoFocus={isNew}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <GroupAndBudgetFields
        groupId={form.values.groupId}
        onChangeGroup={(id) => form.setValue('groupId', id)}
        budgetProps={{ label: 'Budget', ...form.bindField('budget') }}
      />
      <TextField
        label="Notes"
        placeholder="Sizes, likes, what they already have"
        multiline
        {...form.bindField('notes')}
      />
      {isNew ? (
        <Button
          label="Save and add another"
          variant="secondary"
          onPress={() => form.submit(startNextRecipient)}
        />
      ) : (
        <ActionList
          items={[
            {
              label: 'Delete person',
              icon: 'trash-outline',
              isDestructive: true,
              onPress: handleDelete,
            },
          ]}
        />
      )}
    </FormScreen>
  );
}
