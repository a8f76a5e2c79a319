/** Write operations on the single row of the settings table. */
import { updateRows } from './tables';

export const SETTINGS_ID = 'settings';

export async function updateSettings(transaction, fields) {
  await updateRows(transaction, 'settings', [SETTINGS_ID], fields);
}
