/** Sequential processing with progress. */

/**
 * Awaits `processItem` for one item at a time, so that memory holds one photo at most.
 * @param {(fraction: number) => void | Promise<void>} [onProgress] Awaited after each item, which
 *   lets the caller yield to rendering.
 */
export async function processInSequence(items, processItem, onProgress) {
  for (const [index, item] of items.entries()) {
    await processItem(item);
    await onProgress?.((index + 1) / items.length);
  }
}
