/** The uiState table: JSON values by key. It is outside the change log and backups. */

export async function selectUiState(connection) {
  const rows = await connection.selectAll('SELECT key, json FROM uiState');
  return Object.fromEntries(rows.map(({ key, json }) => [key, JSON.parse(json)]));
}

export async function upsertUiState(connection, key, value) {
  await connection.run(
    'INSERT INTO uiState VALUES (?, ?) ON CONFLICT (key) DO UPDATE SET json = excluded.json',
    [key, JSON.stringify(value)],
  );
}
