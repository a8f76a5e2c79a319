import { useMemo } from 'react';
import { useDialogs } from '@/context/DialogContext';
import { useRepository } from '@/context/GiftDataContext';
import { createStore, renameStore, setStoreHidden } from '@/database/stores';
import { UserError } from '@/domain/errors';
import { parseStoreName } from '@/domain/fields';
import { findStoreByName } from '@/domain/stores';

/** Returns the prompts that name a store. `promptNewStore` resolves to its id unless cancelled. */
export function useStorePrompts() {
  const repository = useRepository();
  const { prompt, confirm } = useDialogs();

  return useMemo(() => {
    async function addStore(text) {
      const name = parseStoreName(text);
      const store = findStoreByName(repository.getSnapshot().stores, name);
      if (!store?.hidden) return (await repository.write(createStore, { name })).result;

      const shouldShow = await confirm({
        title: `Show ${store.name} again?`,
        message: "It's one of the built-in stores, and it is hidden now.",
        confirmLabel: 'Show store',
      });
      if (!shouldShow) throw new UserError(`${store.name} is a hidden store. Choose another name.`);
      await repository.write(setStoreHidden, { storeId: store.id, hidden: false });
      return store.id;
    }

    return {
      promptNewStore: () =>
        prompt({
          title: 'New store',
          label: 'Store name',
          submitLabel: 'Add store',
          onSubmit: addStore,
        }),
      promptStoreRename: (store) =>
        prompt({
          title: 'Rename store',
          label: 'Store name',
          initialText: store.name,
          onSubmit: (text) =>
            repository.write(renameStore, { storeId: store.id, name: parseStoreName(text) }),
        }),
    };
  }, [repository, prompt, confirm]);
}
