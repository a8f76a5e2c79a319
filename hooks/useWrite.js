import { useCallback } from 'react';
import { useDialogs } from '@/context/DialogContext';
import { useRepository } from '@/context/GiftDataContext';
import { useShowSnackbar } from '@/context/SnackbarContext';

/**
 * Returns `write(operation, input, { undoMessage })`, which resolves to `{ isSaved, result }` and
 * shows a failure to the user. With `undoMessage`, a snackbar offers to undo the write.
 */
export function useWrite() {
  const repository = useRepository();
  const { showError } = useDialogs();
  const showSnackbar = useShowSnackbar();

  return useCallback(
    async (operation, input, { undoMessage } = {}) => {
      try {
        const isUndoable = Boolean(undoMessage);
        const { result, undoToken } = await repository.write(operation, input, { isUndoable });
        if (undoToken) showSnackbar({ message: undoMessage, undoToken });
        return { isSaved: true, result };
      } catch (error) {
        showError("That wasn't saved", error);
        return { isSaved: false };
      }
    },
    [repository, showError, showSnackbar],
  );
}
