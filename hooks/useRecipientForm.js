import { createRecipients, updateRecipient } from '@/database/recipients';
import { parseNotes, parseRecipientName } from '@/domain/fields';
import { useAmountField } from './useAmountField';
import { useForm } from './useForm';
import { useWrite } from './useWrite';

/** The form that edits `recipient`, or without one adds a recipient to `groupId`. */
export function useRecipientForm({ recipient, groupId }) {
  const write = useWrite();
  const amountField = useAmountField();

  function save({ budget, ...otherFields }) {
    const fields = { ...otherFields, budgetCents: budget };
    return recipient
      ? write(updateRecipient, { recipientId: recipient.id, fields })
      : write(createRecipients, { recipients: [fields] });
  }

  return useForm({
    initialValues: {
      name: recipient?.name ?? '',
      groupId: recipient?.groupId ?? groupId ?? null,
      budget: amountField.formatText(recipient?.budgetCents),
      notes: recipient?.notes ?? '',
      photoName: recipient?.photoName ?? null,
    },
    parsers: { name: parseRecipientName, budget: amountField.parseText, notes: parseNotes },
    save,
  });
}
