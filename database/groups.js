/** Write operations on groups. */
import { listIds } from '@/domain/collections';
import { rankTones } from '@/domain/tones';
import { createId, deleteRows, updateRows, upsertRows } from './tables';

/** Appends a group for each `{ name, createdAt? }` and returns the new ids. */
export async function createGroups(transaction, { groups }) {
  const existingGroups = transaction.data.groups;
  const firstSortOrder = (existingGroups.at(-1)?.sortOrder ?? -1) + 1;
  const tones = rankTones(existingGroups);
  const rows = groups.map(({ name, createdAt }, index) => ({
    id: createId(),
    name,
    sortOrder: firstSortOrder + index,
    tone: tones[index % tones.length],
    createdAt: createdAt ?? transaction.timestamp,
  }));
  await upsertRows(transaction, 'groups', rows);
  return listIds(rows);
}

export async function renameGroup(transaction, { groupId, name }) {
  await updateRows(transaction, 'groups', [groupId], { name });
}

/** Swaps a group with its neighbor. `offset` is -1 for up and 1 for down. */
export async function moveGroup(transaction, { groupId, offset }) {
  const { groups } = transaction.data;
  const index = groups.findIndex((group) => group.id === groupId);
  const neighbor = groups[index + offset];
  if (!neighbor) return;
  await upsertRows(transaction, 'groups', [
    { ...groups[index], sortOrder: neighbor.sortOrder },
    { ...neighbor, sortOrder: groups[index].sortOrder },
  ]);
}

/** Deletes a group. The foreign key leaves its members without a group. */
export async function deleteGroup(transaction, { groupId }) {
  await deleteRows(transaction, 'groups', [groupId]);
}
