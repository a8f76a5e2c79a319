/** The current snackbar, `{ message, undoToken? }`. The focused screen draws it. */
import { createContext, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useRepository } from './GiftDataContext';

const VISIBLE_MS = 8000;

const SnackbarContext = createContext(null);
const SetSnackbarContext = createContext(null);

export function SnackbarProvider({ children }) {
  const repository = useRepository();
  const [snackbar, setSnackbar] = useState(null);

  // A later change expires the undo.
  useEffect(() => repository.subscribe(() => setSnackbar(null)), [repository]);

  useEffect(() => {
    if (!snackbar) return undefined;
    AccessibilityInfo.announceForAccessibility(snackbar.message);
    const timeout = setTimeout(() => setSnackbar(null), VISIBLE_MS);
    return () => {
      clearTimeout(timeout);
      if (snackbar.undoToken) repository.discardUndo(snackbar.undoToken);
    };
  }, [repository, snackbar]);

  return (
    <SetSnackbarContext value={setSnackbar}>
      <SnackbarContext value={snackbar}>{children}</SnackbarContext>
    </SetSnackbarContext>
  );
}

export function useSnackbar() {
  return useContext(SnackbarContext);
}

export function useShowSnackbar() {
  return useContext(SetSnackbarContext);
}
