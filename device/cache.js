/** Temporary files in the cache directory. */
import { Directory, File, Paths } from 'expo-file-system';

/** Returns a File named `fileName` in a cache subdirectory, which is created if needed. */
export function getCacheFile(directoryName, fileName) {
  const directory = new Directory(Paths.cache, directoryName);
  directory.create({ idempotent: true, intermediates: true });
  return new File(directory, fileName);
}

/** Deletes a File or Directory. The library throws for a missing one. */
export function deleteIfPresent(entry) {
  if (entry.exists) entry.delete();
}

/** Deletes the file at `uri` only if it is in this app's cache directory. */
export function deleteCachedFile(uri) {
  if (uri.startsWith(Paths.cache.uri)) deleteIfPresent(new File(uri));
}
