/** device/files.js, on temporary files in memory. */
import { strFromU8, strToU8 } from 'fflate';

function concatenate(chunks) {
  if (chunks.length === 1) return chunks[0];
  const bytes = new Uint8Array(chunks.reduce((total, chunk) => total + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

export function createTemporaryFiles() {
  const chunksByUri = new Map();
  const toBytes = (content) => (typeof content === 'string' ? strToU8(content) : content);
  return {
    listUris: () => [...chunksByUri.keys()],
    write(uri, content) {
      chunksByUri.set(uri, [toBytes(content)]);
      return uri;
    },
    append: (uri, content) => chunksByUri.get(uri).push(toBytes(content)),
    read(uri) {
      if (!chunksByUri.has(uri)) throw new Error(`no file at ${uri}`);
      return concatenate(chunksByUri.get(uri));
    },
    deleteByPrefix(prefix) {
      for (const uri of chunksByUri.keys()) if (uri.startsWith(prefix)) chunksByUri.delete(uri);
    },
  };
}

/** `chooseDocument` resolves to the content of the file that the user picks, or null. */
export function createFilesStandIn(temporaryFiles, chooseDocument) {
  let pickCount = 0;
  return {
    async pickDocument() {
      const content = await chooseDocument();
      pickCount += 1;
      return content === null
        ? null
        : temporaryFiles.write(`cache:picked/${pickCount}.bin`, content);
    },
    getSize: (uri) => temporaryFiles.read(uri).length,
    readText: async (uri) => strFromU8(temporaryFiles.read(uri)),
    openReader(uri) {
      const bytes = temporaryFiles.read(uri);
      return {
        size: bytes.length,
        read: (offset, length) => bytes.slice(offset, offset + length),
        close() {},
      };
    },
    createShareFile(fileName) {
      const uri = temporaryFiles.write(`cache:shares/${fileName}`, '');
      return { uri, append: (content) => temporaryFiles.append(uri, content) };
    },
    deleteCachedFile: (uri) => uri.startsWith('cache:') && temporaryFiles.deleteByPrefix(uri),
    clearInbox: () => temporaryFiles.deleteByPrefix('inbox:'),
    clearTransfers: () => temporaryFiles.deleteByPrefix('cache:'),
    clearTemporaryFiles: () => temporaryFiles.deleteByPrefix(''),
  };
}
