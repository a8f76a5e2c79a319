/** The current snackbar, `{ message, undoToken? }` or null. The focused screen draws it. */
import { createContext, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useRepository } from './GiftDataContext';
import { createObservable, useObservedValue } from './observable';

const VISIBLE_MS = 8000;

const SnackbarContext = createContext(null);

export function SnackbarProvider({ children }) {
  const repository = useRepository();
  const [observable] = useState(() => createObservable(null));
  const snackbar = useObservedValue(observable);

  // A later change expires the undo.
  useEffect(() => repository.subscribe(() => observable.setValue(null)), [repository, observable]);

  useEffect(() => {
    if (!snackbar) return undefined;
    AccessibilityInfo.announceForAccessibility(snackbar.message);
    const timeout = setTimeout(() => observable.setValue(null), VISIBLE_MS);
    return () => {
      clearTimeout(timeout);
      if (snackbar.undoToken) repository.discardUndo(snackbar.undoToken);
    };
  }, [repository, observable, snackbar]);

  return <SnackbarContext value={observable}>{children}</SnackbarContext>;
}

export function useSnackbar() {
  return useObservedValue(useContext(SnackbarContext));
}

export function useShowSnackbar() {
  return useContext(SnackbarContext).setValue;
}
