/** Reads and writes the JSON document inside a backup. docs/file-formats.md describes the format. */
import * as v from 'valibot';
import { MAX_AMOUNT_CENTS } from '@/constants/limits';
import { STATUSES } from '@/constants/statuses';
import { CARD_TONES } from '@/constants/tokens';
import { listIds } from './collections';
import { UserError } from './errors';
import * as fields from './fields';
import {
  assertUniqueIds,
  assertVersion,
  createTextSchema,
  idSchema,
  parseJson,
  parseWithSchema,
  timestampSchema,
} from './fileSchema';

const FORMAT = 'garland-backup';
const VERSION = 1;

export const FOREIGN_BACKUP_MESSAGE = "It isn't a Garland backup.";

const integerSchema = v.pipe(v.number(), v.safeInteger());
const centsSchema = v.pipe(integerSchema, v.minValue(0), v.maxValue(MAX_AMOUNT_CENTS));
const toneSchema = v.picklist(CARD_TONES);
const notesSchema = createTextSchema(fields.parseNotes);
// A UUID and the extension, so that the name is never a path.
const photoNameSchema = v.nullable(v.pipe(v.string(), v.regex(/^[0-9a-f-]{36}\.jpg$/)));

function createTableSchema(columns) {
  return v.array(v.object({ id: idSchema, ...columns }));
}

const documentSchema = v.object({
  createdAt: timestampSchema,
  settings: v.object({
    currencySymbol: createTextSchema(fields.parseCurrencySymbol),
    lastStoreId: v.nullable(idSchema),
    seasonYear: integerSchema,
  }),
  groups: createTableSchema({
    name: createTextSchema(fields.parseGroupName),
    sortOrder: integerSchema,
    tone: toneSchema,
    createdAt: timestampSchema,
  }),
  stores: createTableSchema({
    name: createTextSchema(fields.parseStoreName),
    nameKey: v.string(),
    isPreset: v.boolean(),
    hidden: v.boolean(),
    tone: toneSchema,
    useOrder: integerSchema,
  }),
  recipients: createTableSchema({
    name: createTextSchema(fields.parseRecipientName),
    groupId: v.nullable(idSchema),
    budgetCents: v.nullable(centsSchema),
    photoName: photoNameSchema,
    contactRef: v.nullable(v.string()),
    notes: notesSchema,
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  }),
  gifts: createTableSchema({
    recipientId: idSchema,
    seasonYear: integerSchema,
    title: createTextSchema(fields.parseGiftTitle),
    status: v.picklist(STATUSES),
    priceCents: v.nullable(centsSchema),
    storeId: v.nullable(idSchema),
    link: v.nullable(createTextSchema(fields.parseLink)),
    notes: notesSchema,
    photoName: photoNameSchema,
    statusChangedAt: timestampSchema,
    createdAt: timestampSchema,
  }),
  pastBudgets: createTableSchema({
    recipientId: idSchema,
    seasonYear: integerSchema,
    budgetCents: centsSchema,
  }),
});

/** Returns the document for all seasons in `tables`. It holds no lock setting. */
export function serializeBackupDocument({ settings, ...tables }, createdAt) {
  const [{ currencySymbol, lastStoreId, seasonYear }] = settings;
  return JSON.stringify({
    format: FORMAT,
    version: VERSION,
    createdAt,
    settings: { currencySymbol, lastStoreId, seasonYear },
    ...tables,
  });
}

function assertReferences(rows, column, targetRows) {
  const targetIds = new Set(listIds(targetRows));
  if (rows.some((row) => row[column] !== null && !targetIds.has(row[column]))) {
    throw new UserError(`A “${column}” field refers to something that isn't in the backup.`);
  }
}

/**
 * Parses and validates a backup's document.
 * @returns {{ createdAt, settings, groups, stores, recipients, gifts, pastBudgets }}
 * @throws {UserError} If the document is unreadable; the message gives the cause.
 */
export function parseBackupDocument(text) {
  const json = parseJson(text);
  if (json?.format !== FORMAT) throw new UserError(FOREIGN_BACKUP_MESSAGE);
  assertVersion(json.version, VERSION);

  const backup = parseWithSchema(documentSchema, json);
  const { settings, groups, stores, recipients, gifts, pastBudgets } = backup;
  assertUniqueIds({ groups, stores, people: recipients, gifts, budgets: pastBudgets });
  assertReferences(recipients, 'groupId', groups);
  assertReferences([...gifts, ...pastBudgets], 'recipientId', recipients);
  assertReferences(gifts, 'storeId', stores);
  assertReferences([settings], 'lastStoreId', stores);
  if (gifts.some((gift) => gift.seasonYear > settings.seasonYear)) {
    throw new UserError('It has a gift from a season that has not started.');
  }
  return backup;
}
