/** Write operations that span all tables: first launch, import, restore and reset. */
import { PRESET_STORE_NAMES } from '@/constants/presetStores';
import { sortBy } from '@/domain/collections';
import { getChristmasYear } from '@/domain/countdown';
import { createGifts } from './gifts';
import { createGroups } from './groups';
import { createRecipients } from './recipients';
import { SETTINGS_ID, updateSettings } from './settings';
import { buildStoreRows, findOrCreateStores } from './stores';
import { selectRows, TABLE_NAMES, upsertRows } from './tables';

const LIST_TABLE_NAMES = TABLE_NAMES.filter((tableName) => tableName !== 'settings');

async function insertPresetStores(connection) {
  const rows = buildStoreRows(PRESET_STORE_NAMES, { isPreset: true, existingStores: [] });
  await upsertRows(connection, 'stores', rows);
}

function buildInitialSettings({ now, currencySymbol }) {
  return { currencySymbol, seasonYear: getChristmasYear(now), lastBackupAt: null };
}

async function deleteListRows(transaction) {
  const statements = LIST_TABLE_NAMES.toReversed().map((tableName) => `DELETE FROM ${tableName}`);
  await transaction.execute(statements.join('; '));
}

/** Inserts the settings and the preset stores, unless the database has settings. */
export async function seedEmptyDatabase(connection, defaults) {
  if ((await selectRows(connection, 'settings')).length > 0) return;
  await insertPresetStores(connection);
  await upsertRows(connection, 'settings', [
    {
      id: SETTINGS_ID,
      lockEnabled: false,
      biometricEnabled: false,
      ...buildInitialSettings(defaults),
    },
  ]);
}

/** Returns the rows to those of a first launch. The lock settings are unchanged. */
export async function resetDataset(transaction, { currencySymbol }) {
  await deleteListRows(transaction);
  await insertPresetStores(transaction);
  const now = new Date(transaction.timestamp);
  await updateSettings(transaction, buildInitialSettings({ now, currencySymbol }));
}

/** Replaces all rows with those of a parsed backup document. The lock settings are unchanged. */
export async function replaceDataset(transaction, backup) {
  await deleteListRows(transaction);
  for (const tableName of LIST_TABLE_NAMES) {
    await upsertRows(transaction, tableName, backup[tableName]);
  }
  await updateSettings(transaction, { ...backup.settings, lastBackupAt: backup.createdAt });
}

function mapToNewIds(records, newIds) {
  return new Map(records.map((record, index) => [record.id, newIds[index]]));
}

/** Adds the records of a parsed list file under new ids. Stores are matched by name. */
export async function insertList(transaction, list) {
  const groups = sortBy(list.groups, (group) => group.sortOrder);
  const groupIds = mapToNewIds(groups, await createGroups(transaction, { groups }));

  const names = list.stores.map((store) => store.name);
  const storeIds = mapToNewIds(list.stores, await findOrCreateStores(transaction, { names }));

  const recipients = list.recipients.map((recipient) => ({
    ...recipient,
    groupId: groupIds.get(recipient.groupId),
  }));
  const recipientIds = mapToNewIds(recipients, await createRecipients(transaction, { recipients }));

  const gifts = list.gifts.map((gift) => ({
    ...gift,
    recipientId: recipientIds.get(gift.recipientId),
    storeId: storeIds.get(gift.storeId),
  }));
  await createGifts(transaction, { gifts });
}
