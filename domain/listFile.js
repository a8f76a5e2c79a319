/** Reads and writes .giftlist files. docs/file-formats.md describes the format. */
import * as v from 'valibot';
import { LIST_FILE_LIMITS, MAX_AMOUNT_CENTS, MEGABYTE } from '@/constants/limits';
import { STATUSES } from '@/constants/statuses';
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

const FORMAT = 'giftlist';
const VERSION = 1;

export const JPEG_DATA_URI_PREFIX = 'data:image/jpeg;base64,';
export const BACKUP_AS_LIST_MESSAGE =
  'It looks like a backup, not a list. To use it, choose “Restore a backup” in Settings.';

/** A list that is over one of LIST_FILE_LIMITS. */
export class ListTooLargeError extends UserError {}

// The tolerance admits binary rounding noise, such as 0.1 + 0.2, and no third decimal.
const amountSchema = v.nullish(
  v.pipe(
    v.number(),
    v.check((amount) => Math.abs(amount * 100 - Math.round(amount * 100)) < 1e-4),
    v.minValue(0),
    v.transform((amount) => Math.abs(Math.round(amount * 100))),
    v.maxValue(MAX_AMOUNT_CENTS),
  ),
  null,
);
const photoSchema = v.fallback(v.pipe(v.string(), v.startsWith(JPEG_DATA_URI_PREFIX)), null);
const referenceSchema = v.nullish(v.string(), null);
const optionalTimestampSchema = v.nullish(timestampSchema, null);
const notesSchema = v.nullish(createTextSchema(fields.parseNotes), '');

const groupSchema = v.object({
  id: idSchema,
  name: createTextSchema(fields.parseGroupName),
  sortOrder: v.nullish(v.pipe(v.number(), v.safeInteger()), 0),
  createdAt: optionalTimestampSchema,
});

const recipientSchema = v.object({
  id: idSchema,
  name: createTextSchema(fields.parseRecipientName),
  groupId: referenceSchema,
  budget: amountSchema,
  photoUri: photoSchema,
  notes: notesSchema,
  createdAt: optionalTimestampSchema,
  updatedAt: optionalTimestampSchema,
});

const giftSchema = v.object({
  id: idSchema,
  recipientId: idSchema,
  title: createTextSchema(fields.parseGiftTitle),
  status: v.picklist(STATUSES),
  price: amountSchema,
  storeId: referenceSchema,
  link: v.nullish(createTextSchema(fields.parseLink), null),
  notes: notesSchema,
  photoUri: photoSchema,
  statusChangedAt: optionalTimestampSchema,
  createdAt: optionalTimestampSchema,
});

const storeSchema = v.object({ id: idSchema, name: createTextSchema(fields.parseStoreName) });

const fileSchema = v.object({
  currencySymbol: v.nullish(createTextSchema(fields.parseCurrencySymbol), null),
  groups: v.nullish(v.array(groupSchema), []),
  recipients: v.array(recipientSchema),
  gifts: v.array(giftSchema),
  stores: v.nullish(v.array(storeSchema), []),
});

/** Throws if `byteCount` is over the size limit of a list file. */
export function assertListFileSize(byteCount) {
  if (byteCount > LIST_FILE_LIMITS.bytes) {
    const limit = LIST_FILE_LIMITS.bytes / MEGABYTE;
    throw new ListTooLargeError(`It is larger than ${limit} MB, the limit for a list file.`);
  }
}

function assertTextSize(text) {
  assertListFileSize(text.length);
  // A UTF-16 code unit takes at most three UTF-8 bytes, so shorter text needs no encoding.
  if (text.length * 3 > LIST_FILE_LIMITS.bytes) {
    assertListFileSize(new TextEncoder().encode(text).length);
  }
}

function assertRecordCounts({ groups, recipients, gifts, stores }) {
  const limits = [
    [recipients, LIST_FILE_LIMITS.recipients, 'people'],
    [gifts, LIST_FILE_LIMITS.gifts, 'gifts'],
    [groups, LIST_FILE_LIMITS.recipients, 'groups'],
    [stores, LIST_FILE_LIMITS.gifts, 'stores'],
  ];
  for (const [records, limit, noun] of limits) {
    if (Array.isArray(records) && records.length > limit) {
      const limitText = limit.toLocaleString('en-US');
      throw new UserError(`It has more than ${limitText} ${noun}, the limit for a list file.`);
    }
  }
}

/**
 * Parses and validates the text of a list file.
 * @returns {{ groups, recipients, gifts, stores, currencySymbol }} Amounts are `budgetCents` and
 *   `priceCents`. An absent value is null, and so is a reference to an unknown group or store.
 * @throws {UserError} If the file is unreadable; the message gives the cause.
 */
export function parseListFile(text) {
  if (text.startsWith('PK\x03\x04')) throw new UserError(BACKUP_AS_LIST_MESSAGE);
  assertTextSize(text);
  const json = parseJson(text);
  if (json?.format !== FORMAT) throw new UserError('It is in another format, not a gift list.');
  assertVersion(json.version, VERSION);
  assertRecordCounts(json);

  const { currencySymbol, groups, recipients, gifts, stores } = parseWithSchema(fileSchema, json);
  assertUniqueIds({ groups, people: recipients, gifts, stores });
  const recipientIds = new Set(listIds(recipients));
  const orphan = gifts.find((gift) => !recipientIds.has(gift.recipientId));
  if (orphan)
    throw new UserError(`The gift “${orphan.title}” is for a person who isn't in the file.`);

  const groupIds = new Set(listIds(groups));
  const storeIds = new Set(listIds(stores));
  return {
    currencySymbol,
    groups,
    stores,
    recipients: recipients.map(({ budget, groupId, ...recipient }) => ({
      ...recipient,
      budgetCents: budget,
      groupId: groupIds.has(groupId) ? groupId : null,
    })),
    gifts: gifts.map(({ price, storeId, ...gift }) => ({
      ...gift,
      priceCents: price,
      storeId: storeIds.has(storeId) ? storeId : null,
    })),
  };
}

function toDecimal(cents) {
  return cents === null ? null : cents / 100;
}

/**
 * Returns the text of the list file for `list`. Every field is named here, so that a new column
 * cannot leak into a share.
 * @param {Map<string, string>} photoUris JPEG data URIs by photo name.
 * @throws {UserError} If `parseListFile` would refuse the file for its size.
 */
export function serializeListFile(list, photoUris) {
  assertRecordCounts(list);
  const text = JSON.stringify({
    format: FORMAT,
    version: VERSION,
    currencySymbol: list.currencySymbol ?? undefined,
    groups: list.groups.map(({ id, name, sortOrder, createdAt }) => ({
      id,
      name,
      sortOrder,
      createdAt,
    })),
    recipients: list.recipients.map((recipient) => ({
      id: recipient.id,
      name: recipient.name,
      groupId: recipient.groupId,
      budget: toDecimal(recipient.budgetCents),
      photoUri: photoUris.get(recipient.photoName) ?? null,
      contactRef: null,
      notes: recipient.notes,
      createdAt: recipient.createdAt,
      updatedAt: recipient.updatedAt,
    })),
    gifts: list.gifts.map((gift) => ({
      id: gift.id,
      recipientId: gift.recipientId,
      title: gift.title,
      status: gift.status,
      price: toDecimal(gift.priceCents),
      storeId: gift.storeId,
      link: gift.link,
      notes: gift.notes,
      photoUri: photoUris.get(gift.photoName) ?? null,
      statusChangedAt: gift.statusChangedAt,
      createdAt: gift.createdAt,
    })),
    stores: list.stores.map(({ id, name }) => ({ id, name })),
  });
  assertTextSize(text);
  return text;
}
