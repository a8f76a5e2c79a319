import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useDialogs } from '@/context/DialogContext';

/**
 * Asks before the screen is left with unsaved changes. Returns `leaveScreen(navigate?)`, which leaves
 * without asking, by default to the previous screen.
 */
export function useLeaveGuard(hasUnsavedChanges) {
  const navigation = useNavigation();
  const { confirm } = useDialogs();
  const isLeavingRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const shouldLeave =
      isLeavingRef.current ||
      (await confirm({
        title: 'Discard changes?',
        message: "What you entered here hasn't been saved.",
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (shouldLeave) navigation.dispatch(data.action);
  });

  return function leaveScreen(navigate = navigation.goBack) {
    isLeavingRef.current = true;
    navigate();
  };
}
