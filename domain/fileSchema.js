/** Validation that list files and backups share. */
import * as v from 'valibot';
import { listIds } from './collections';
import { UserError } from './errors';

const RECORD_NOUNS = { groups: 'Group', recipients: 'Person', gifts: 'Gift', stores: 'Store' };

export const idSchema = v.pipe(v.string(), v.nonEmpty(), v.maxLength(100));

/** An ISO 8601 date, converted to UTC with milliseconds so that timestamps compare as text. */
export const timestampSchema = v.pipe(
  v.string(),
  v.maxLength(40),
  v.regex(/^\d{4}-\d\d-\d\d/),
  v.check((text) => !Number.isNaN(Date.parse(text))),
  v.transform((text) => new Date(text).toISOString()),
);

/** Adapts a parser of fields.js to a schema. */
export function createTextSchema(parseField) {
  return v.pipe(
    v.string(),
    v.rawTransform(({ dataset, addIssue, NEVER }) => {
      try {
        return parseField(dataset.value);
      } catch (error) {
        if (!(error instanceof UserError)) throw error;
        addIssue({ message: error.message });
        return NEVER;
      }
    }),
  );
}

/** Parses JSON that may start with a byte-order mark. */
export function parseJson(text) {
  try {
    return JSON.parse(text.trim());
  } catch {
    throw new UserError("It isn't valid JSON. It may be incomplete, or another kind of file.");
  }
}

/** Throws unless `version` is `supportedVersion`. */
export function assertVersion(version, supportedVersion) {
  if (version === supportedVersion) return;
  throw new UserError(
    Number.isInteger(version) && version > supportedVersion
      ? `It was made by a newer version of Garland (format ${version}). Update the app to open it.`
      : 'Its format version is missing or unknown.',
  );
}

/** Returns `input` as parsed by `schema`, or throws a UserError that names the first invalid field. */
export function parseWithSchema(schema, input) {
  const result = v.safeParse(schema, input, { abortEarly: true });
  if (result.success) return result.output;
  const path = result.issues[0].path.map((item) => item.key);
  const [collection, index, field] = path;
  if (RECORD_NOUNS[collection] && field) {
    throw new UserError(
      `${RECORD_NOUNS[collection]} ${index + 1} has an invalid “${field}” field.`,
    );
  }
  throw new UserError(`Its “${path.join('.')}” field is missing or invalid.`);
}

/** Throws if two records in one of the `collections` have the same id. */
export function assertUniqueIds(collections) {
  for (const [name, records] of Object.entries(collections)) {
    if (new Set(listIds(records)).size < records.length) {
      throw new UserError(`Two of its ${name} have the same id.`);
    }
  }
}
