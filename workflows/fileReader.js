/** Scoped random access to a picked file. */

/** Returns the result of `task(reader)` and closes the reader afterwards. */
export async function withReader(device, uri, task) {
  const reader = device.files.openReader(uri);
  try {
    return await task(reader);
  } finally {
    reader.close();
  }
}
