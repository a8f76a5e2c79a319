import { createTestDevice, createTestServices, readFixture } from '@/dev/testing/services';
import { calculateTotals } from '@/domain/budget';
import { summarizePastSeason } from '@/domain/seasons';
import { applyMigrations, MIGRATIONS } from './migrations';
import { openRepository } from './repository';

describe('a version-1 database', () => {
  async function openFixture() {
    const { device } = await createTestDevice({ databaseBytes: readFixture('database-v1.sqlite') });
    return (await openRepository(device)).getSnapshot();
  }

  test('opens with the totals of its current season', async () => {
    expect(calculateTotals((await openFixture()).summaries)).toMatchObject({
      budgetCents: 60000,
      spentCents: 36748,
      plannedCents: 14147,
      remainingCents: 11905,
    });
  });

  test('opens with the totals of its past season', async () => {
    expect(calculateTotals(summarizePastSeason(await openFixture(), 2025))).toMatchObject({
      budgetCents: 22000,
      spentCents: 14200,
    });
  });
});

test('a failing migration rolls back together with its version', async () => {
  const { device } = await createTestServices();
  const connection = await device.openDatabase();
  const failingMigration = 'CREATE TABLE added (id TEXT); DROP TABLE absent';
  await expect(applyMigrations(connection, [...MIGRATIONS, failingMigration])).rejects.toThrow(
    'no such table',
  );
  expect(await connection.selectAll('PRAGMA user_version')).toEqual([
    { user_version: MIGRATIONS.length },
  ]);
  expect(await connection.selectAll("SELECT name FROM sqlite_schema WHERE name = 'added'")).toEqual(
    [],
  );
});

test('a newer database is refused and left untouched', async () => {
  const { device, state } = await createTestServices({ people: [{ name: 'Ana' }] });
  await (await device.openDatabase()).execute(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
  const bytesBefore = state.sqlite.exportBytes();
  await expect(openRepository(device)).rejects.toThrow('newer version of Garland');
  expect(Buffer.compare(state.sqlite.exportBytes(), bytesBefore)).toBe(0);
});
