import { useDialogs } from '@/context/DialogContext';
import { useExclusiveAction } from './useExclusiveAction';

/** Returns `runTask(errorTitle, task)`, which runs one task at a time and shows its failure. */
export function useTask() {
  const { showError } = useDialogs();
  const runExclusively = useExclusiveAction();

  return (errorTitle, task) =>
    runExclusively(async () => {
      try {
        await task();
      } catch (error) {
        showError(errorTitle, error);
      }
    });
}
