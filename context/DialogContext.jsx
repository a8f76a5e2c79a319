/**
 * The stack of open dialogs, which app/dialogs draws inside the React tree. Native alerts and
 * modals are not used, because they would appear above the lock screen.
 */
import { createContext, useContext, useState } from 'react';
import { Keyboard } from 'react-native';
import { describeError } from '@/domain/errors';

const DialogActionsContext = createContext(null);
const OpenDialogsContext = createContext([]);

function createDialogActions(setDialogs) {
  let nextId = 0;

  function addDialog(type, props) {
    const id = nextId++;
    Keyboard.dismiss();
    setDialogs((dialogs) => [...dialogs, { id, type, props }]);
    return id;
  }

  function removeDialog(id) {
    setDialogs((dialogs) => dialogs.filter((dialog) => dialog.id !== id));
  }

  /** Resolves to the value that the dialog closes with, which is undefined on cancellation. */
  function openDialog(type, props) {
    return new Promise((resolve) => {
      const id = addDialog(type, {
        ...props,
        onClose(result) {
          removeDialog(id);
          resolve(result);
        },
      });
    });
  }

  const showNotice = (props) =>
    openDialog('confirm', { confirmLabel: 'OK', cancelLabel: null, ...props });

  return {
    /** Takes `{ title, message, confirmLabel, cancelLabel?, isDestructive? }`. True if confirmed. */
    confirm: (props) => openDialog('confirm', props),

    showNotice,
    showError: (title, error) => showNotice({ title, message: describeError(error) }),

    /** Resolves to the result of `onSubmit(text)`. An error that it throws shows at the field. */
    prompt: (props) => openDialog('prompt', props),

    /** Resolves to the `value` of the chosen `{ value, label }` item. */
    pickFromWheel: (props) => openDialog('wheel', props),

    /** Shows the truthy `options`, and resolves to the result of the chosen one's `onSelect`. */
    async showMenu({ title, options }) {
      const option = await openDialog('menu', { title, options: options.filter(Boolean) });
      return option?.onSelect();
    },

    /** Blocks the screen while `task(onProgress)` runs, and returns its result. */
    async runWithProgress(title, task) {
      const id = addDialog('progress', { title, percent: 0 });
      let shownPercent = 0;
      const waitForRender = () => new Promise((resolve) => setTimeout(resolve));

      async function handleProgress(fraction) {
        const percent = Math.floor(fraction * 100);
        if (percent === shownPercent) return;
        shownPercent = percent;
        setDialogs((dialogs) =>
          dialogs.map((dialog) =>
            dialog.id === id ? { ...dialog, props: { title, percent } } : dialog,
          ),
        );
        await waitForRender();
      }

      try {
        await waitForRender();
        return await task(handleProgress);
      } finally {
        removeDialog(id);
      }
    },
  };
}

export function DialogProvider({ children }) {
  const [dialogs, setDialogs] = useState([]);
  const [actions] = useState(() => createDialogActions(setDialogs));
  return (
    <DialogActionsContext value={actions}>
      <OpenDialogsContext value={dialogs}>{children}</OpenDialogsContext>
    </DialogActionsContext>
  );
}

export function useDialogs() {
  return useContext(DialogActionsContext);
}

export function useOpenDialogs() {
  return useContext(OpenDialogsContext);
}
