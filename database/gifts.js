/** Write operations on gifts. `isStoreChosen` says that the user picked the store explicitly. */
import { listIds } from '@/domain/collections';
import { rememberStore } from './stores';
import { createId, deleteRows, ID_IN_LIST, updateRows, upsertRows } from './tables';

/**
 * Creates `gifts` in the current season and returns the new ids. Only `recipientId` and `title`
 * are required.
 */
export async function createGifts(transaction, { gifts, isStoreChosen = false }) {
  const rows = gifts.map((gift) => ({
    id: createId(),
    recipientId: gift.recipientId,
    seasonYear: transaction.data.settings.seasonYear,
    title: gift.title,
    status: gift.status ?? 'todo',
    priceCents: gift.priceCents ?? null,
    storeId: gift.storeId ?? null,
    link: gift.link ?? null,
    notes: gift.notes ?? '',
    photoName: gift.photoName ?? null,
    statusChangedAt: gift.statusChangedAt ?? transaction.timestamp,
    createdAt: gift.createdAt ?? transaction.timestamp,
  }));
  await upsertRows(transaction, 'gifts', rows);
  if (isStoreChosen) await rememberStore(transaction, rows[0].storeId);
  return listIds(rows);
}

/** Gifts that already have `status` keep their `statusChangedAt`. */
export async function setGiftStatus(transaction, { giftIds, status }) {
  await transaction.run(
    `UPDATE gifts SET status = ?, statusChangedAt = ? WHERE ${ID_IN_LIST} AND status <> ?`,
    [status, transaction.timestamp, JSON.stringify(giftIds), status],
  );
}

export async function updateGift(transaction, { giftId, fields, isStoreChosen = false }) {
  const { status, ...otherFields } = fields;
  await updateRows(transaction, 'gifts', [giftId], otherFields);
  await setGiftStatus(transaction, { giftIds: [giftId], status });
  if (isStoreChosen) await rememberStore(transaction, fields.storeId);
}

export async function setGiftStore(transaction, { giftIds, storeId }) {
  await updateRows(transaction, 'gifts', giftIds, { storeId });
  await rememberStore(transaction, storeId);
}

export async function moveGifts(transaction, { giftIds, recipientId }) {
  await updateRows(transaction, 'gifts', giftIds, { recipientId });
}

/** Creates a to-do copy of `gift`, from any season, for each recipient. Copies share its photo. */
export async function copyGift(transaction, { gift, recipientIds }) {
  const { title, priceCents, storeId, link, notes, photoName } = gift;
  const fields = { title, priceCents, storeId, link, notes, photoName };
  return createGifts(transaction, {
    gifts: recipientIds.map((recipientId) => ({ ...fields, recipientId })),
  });
}

export async function deleteGifts(transaction, { giftIds }) {
  await deleteRows(transaction, 'gifts', giftIds);
}
