/** Write operations on recipients. */
import { listIds } from '@/domain/collections';
import { createId, deleteRows, updateRows, upsertRows } from './tables';

/** Creates `recipients`, of which only `name` is required, and returns the new ids. */
export async function createRecipients(transaction, { recipients }) {
  const rows = recipients.map((recipient) => ({
    id: createId(),
    name: recipient.name,
    groupId: recipient.groupId ?? null,
    budgetCents: recipient.budgetCents ?? null,
    photoName: recipient.photoName ?? null,
    contactRef: recipient.contactRef ?? null,
    notes: recipient.notes ?? '',
    createdAt: recipient.createdAt ?? transaction.timestamp,
    updatedAt: recipient.updatedAt ?? transaction.timestamp,
  }));
  await upsertRows(transaction, 'recipients', rows);
  return listIds(rows);
}

export async function updateRecipient(transaction, { recipientId, fields }) {
  const updatedAt = transaction.timestamp;
  await updateRows(transaction, 'recipients', [recipientId], { ...fields, updatedAt });
}

/** Deletes a recipient. The foreign keys delete their gifts and budgets of every season. */
export async function deleteRecipient(transaction, { recipientId }) {
  await deleteRows(transaction, 'recipients', [recipientId]);
}
