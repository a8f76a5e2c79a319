import { useFormatCents, useServices } from '@/context/GiftDataContext';
import { renderPrintHtml } from '@/domain/printHtml';
import { useTask } from './useTask';

/** Returns `print(buildDocument, options)`, for a builder of domain/printDocuments.js. */
export function usePrint() {
  const { repository, device } = useServices();
  const formatCents = useFormatCents();
  const runTask = useTask();

  return (buildDocument, options) =>
    runTask("The list wasn't printed", () => {
      const now = device.clock.now();
      const page = buildDocument(repository.getSnapshot(), { ...options, formatCents, now });
      return device.printing.printHtml(renderPrintHtml(page));
    });
}
