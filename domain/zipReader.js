/**
 * Random access to the entries of a zip archive, through its central directory.
 *
 * fflate's streaming Unzip is not used: it finds the end of a streamed entry by scanning for zip
 * signatures, and so truncates any photo whose bytes happen to contain one.
 */
import { Inflate, strFromU8, ZipPassThrough } from 'fflate';
import { MEGABYTE } from '@/constants/limits';
import { UserError } from './errors';

const LOCAL_HEADER = { signature: 0x04034b50, size: 30 };
const CENTRAL_HEADER = { signature: 0x02014b50, size: 46 };
const END_RECORD = { signature: 0x06054b50, size: 22 };
const MAX_COMMENT_SIZE = 0xffff;
const MAX_DIRECTORY_SIZE = 16 * MEGABYTE;
const STORED_METHOD = 0;
// Deflate expands at most about 1000 times, so this bounds the output of one push to 16 MB.
const INFLATE_CHUNK_SIZE = 16 * 1024;

function createDamageError() {
  return new UserError('It is incomplete or damaged. Try downloading or copying it again.');
}

/** Reads exactly `length` bytes. `file` is `{ size, read(offset, length) }`. */
function readBytes(file, offset, length) {
  if (offset + length > file.size) throw createDamageError();
  return file.read(offset, length);
}

function toView(bytes) {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

export function hasZipSignature(file) {
  return file.size >= 4 && toView(file.read(0, 4)).getUint32(0, true) === LOCAL_HEADER.signature;
}

function readCentralDirectory(file) {
  const tailSize = Math.min(file.size, END_RECORD.size + MAX_COMMENT_SIZE);
  const tail = toView(readBytes(file, file.size - tailSize, tailSize));
  for (let offset = tailSize - END_RECORD.size; offset >= 0; offset -= 1) {
    if (tail.getUint32(offset, true) !== END_RECORD.signature) continue;
    const directorySize = tail.getUint32(offset + 12, true);
    if (directorySize > MAX_DIRECTORY_SIZE) break;
    return readBytes(file, tail.getUint32(offset + 16, true), directorySize);
  }
  throw createDamageError();
}

/** Returns a Map from entry name to `{ size, ... }`, where `size` is the unpacked byte count. */
export function listZipEntries(file) {
  const directory = readCentralDirectory(file);
  const view = toView(directory);
  const entries = new Map();
  let offset = 0;
  while (offset < directory.length) {
    const nameOffset = offset + CENTRAL_HEADER.size;
    if (
      nameOffset > directory.length ||
      view.getUint32(offset, true) !== CENTRAL_HEADER.signature
    ) {
      throw createDamageError();
    }
    const nameEnd = nameOffset + view.getUint16(offset + 28, true);
    entries.set(strFromU8(directory.subarray(nameOffset, nameEnd), true), {
      method: view.getUint16(offset + 10, true),
      crc: view.getInt32(offset + 16, true),
      packedSize: view.getUint32(offset + 20, true),
      size: view.getUint32(offset + 24, true),
      headerOffset: view.getUint32(offset + 42, true),
    });
    const extraSize = view.getUint16(offset + 30, true);
    const commentSize = view.getUint16(offset + 32, true);
    offset = nameEnd + extraSize + commentSize;
  }
  return entries;
}

function inflateEntry(packedBytes, size) {
  const bytes = new Uint8Array(size);
  let byteCount = 0;
  const inflater = new Inflate((chunk) => {
    // Throws a RangeError as soon as the entry exceeds its declared size.
    bytes.set(chunk, byteCount);
    byteCount += chunk.length;
  });
  try {
    for (let offset = 0; offset < packedBytes.length; offset += INFLATE_CHUNK_SIZE) {
      const end = offset + INFLATE_CHUNK_SIZE;
      inflater.push(packedBytes.subarray(offset, end), end >= packedBytes.length);
    }
  } catch {
    throw createDamageError();
  }
  return bytes;
}

// fflate exports its CRC-32 only through the zip entry classes.
function calculateCrc(bytes) {
  const entry = new ZipPassThrough('');
  entry.ondata = () => {};
  entry.push(bytes, true);
  return entry.crc | 0;
}

/** Returns the verified content of `entry`. The caller must have checked `entry.size`. */
export function readZipEntry(file, entry) {
  const header = toView(readBytes(file, entry.headerOffset, LOCAL_HEADER.size));
  const isPackedSizePlausible = entry.packedSize <= entry.size + MEGABYTE;
  if (header.getUint32(0, true) !== LOCAL_HEADER.signature || !isPackedSizePlausible) {
    throw createDamageError();
  }
  const headerSize = LOCAL_HEADER.size + header.getUint16(26, true) + header.getUint16(28, true);
  const packedBytes = readBytes(file, entry.headerOffset + headerSize, entry.packedSize);
  const bytes =
    entry.method === STORED_METHOD ? packedBytes : inflateEntry(packedBytes, entry.size);
  if (bytes.length !== entry.size || calculateCrc(bytes) !== entry.crc) throw createDamageError();
  return bytes;
}
