import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { STATUS_DETAILS, STATUSES } from '@/constants/statuses';
import { useDialogs } from '@/context/DialogContext';
import { useServices } from '@/context/GiftDataContext';
import { deleteGifts, setGiftStatus, setGiftStore } from '@/database/gifts';
import { listIds } from '@/domain/collections';
import { describeGifts } from '@/domain/gifts';
import { getStoreName, listStoreChoices, NO_STORE_LABEL } from '@/domain/stores';
import { getMonogram } from '@/domain/text';
import { useStorePrompts } from './useStorePrompts';
import { useWrite } from './useWrite';

/** Returns the actions on one gift or a list of gifts. Those that write resolve to true if saved. */
export function useGiftActions() {
  const navigation = useNavigation();
  const { repository, device } = useServices();
  const { showMenu } = useDialogs();
  const { promptNewStore } = useStorePrompts();
  const write = useWrite();

  return useMemo(() => {
    async function writeGifts(operation, gifts, input, outcome) {
      const undoMessage = `${describeGifts(gifts)} ${outcome}`;
      const giftIds = listIds(gifts);
      return (await write(operation, { giftIds, ...input }, { undoMessage })).isSaved;
    }

    async function setStatus(gifts, status) {
      const changedGifts = gifts.filter((gift) => gift.status !== status);
      if (changedGifts.length === 0) return true;
      const outcome = `marked ${STATUS_DETAILS[status].label.toLowerCase()}`;
      const isSaved = await writeGifts(setGiftStatus, changedGifts, { status }, outcome);
      if (isSaved) device.haptics.signalSuccess();
      return isSaved;
    }

    function setStore(gifts, storeId) {
      const storeName = getStoreName(storeId, repository.getSnapshot().storesById);
      return writeGifts(setGiftStore, gifts, { storeId }, `set to ${storeName}`);
    }

    async function setNewStore(gifts) {
      const storeId = await promptNewStore();
      return storeId ? setStore(gifts, storeId) : false;
    }

    return {
      openGift: (gift) => navigation.navigate('GiftEdit', { giftId: gift.id }),
      togglePurchased: (gift) => setStatus([gift], gift.status === 'todo' ? 'purchased' : 'todo'),
      removeGifts: (gifts) => writeGifts(deleteGifts, gifts, {}, 'deleted'),
      chooseRecipient: (gifts) => navigation.navigate('MoveGifts', { giftIds: listIds(gifts) }),

      chooseStatus: (gifts) =>
        showMenu({
          title: `Set status for ${describeGifts(gifts)}`,
          options: STATUSES.map((status) => ({
            ...STATUS_DETAILS[status],
            onSelect: () => setStatus(gifts, status),
          })),
        }),

      chooseStore: (gifts) =>
        showMenu({
          title: `Set store for ${describeGifts(gifts)}`,
          options: [
            { label: NO_STORE_LABEL, icon: 'help', onSelect: () => setStore(gifts, null) },
            { label: 'New store…', icon: 'add', onSelect: () => setNewStore(gifts) },
            ...listStoreChoices(repository.getSnapshot().stores).map((store) => ({
              label: store.name,
              monogram: getMonogram(store.name),
              tone: store.tone,
              onSelect: () => setStore(gifts, store.id),
            })),
          ],
        }),
    };
  }, [navigation, repository, device, showMenu, promptNewStore, write]);
}
