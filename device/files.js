/** Files that enter the app from the document picker or another app, or leave it in a share. */
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { deleteCachedFile, deleteIfPresent, getCacheFile } from './cache';

const SHARE_DIRECTORY = 'Shares';
const TRANSFER_DIRECTORIES = [SHARE_DIRECTORY, 'DocumentPicker'];
// ImagePicker may hold the result of a camera session that outlived the process.
const IMAGE_DIRECTORIES = ['ImagePicker', 'ImageManipulator', 'Contacts', 'Images'];

function deleteCacheDirectories(directoryNames) {
  for (const name of directoryNames) deleteIfPresent(new Directory(Paths.cache, name));
}

/** iOS copies each file that another app opens with Garland into Documents/Inbox. */
function clearInbox() {
  const inbox = new Directory(Paths.document, 'Inbox');
  if (inbox.exists) inbox.list().forEach(deleteIfPresent);
}

/** Uses a handle, because on iOS `file.write` appends with a call that crashes on a full disk. */
function appendBytes(file, bytes) {
  const handle = file.open(FileMode.Append);
  try {
    handle.writeBytes(bytes);
  } finally {
    handle.close();
  }
}

export const files = {
  /** Returns the URI of a cached copy of the chosen file, or null on cancellation. */
  async pickDocument() {
    // A narrower type would hide list files: neither platform's picker knows their MIME type.
    const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    return result.canceled ? null : result.assets[0].uri;
  },

  /** Returns the size in bytes, or 0 if the provider does not report one. */
  getSize: (uri) => new File(uri).size ?? 0,

  readText: (uri) => new File(uri).text(),

  /** Opens a picked file for random access. */
  openReader(uri) {
    const handle = new File(uri).open(FileMode.ReadOnly);
    return {
      size: handle.size,
      read(offset, length) {
        handle.offset = offset;
        return handle.readBytes(length);
      },
      close: () => handle.close(),
    };
  },

  /** Creates an empty file to share. */
  createShareFile(fileName) {
    const file = getCacheFile(SHARE_DIRECTORY, fileName);
    file.create({ overwrite: true });
    return { uri: file.uri, append: (bytes) => appendBytes(file, bytes) };
  },

  deleteCachedFile,
  clearInbox,

  /** Deletes earlier shares. A share target may read its file after the share sheet has closed. */
  clearTransfers: () => deleteCacheDirectories(TRANSFER_DIRECTORIES),

  /** Deletes every temporary file that can hold user content. */
  clearTemporaryFiles() {
    deleteCacheDirectories([...TRANSFER_DIRECTORIES, ...IMAGE_DIRECTORIES]);
    clearInbox();
  },
};
