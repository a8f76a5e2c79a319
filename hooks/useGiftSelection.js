import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useGiftData, useRepository } from '@/context/GiftDataContext';
import { listIds, toggleValues } from '@/domain/collections';
import { useBackHandler } from './useBackHandler';

const NO_IDS = new Set();

/** The state of select mode. It ends on Back, and when any gift changes, as after "Move to…". */
export function useGiftSelection() {
  const repository = useRepository();
  const { gifts: giftRows } = useGiftData().tables;
  const [selection, setSelection] = useState(null);
  const isActive = selection?.giftRows === giftRows;

  /** Selects `gifts`, or deselects them if all are selected. It starts select mode if needed. */
  const toggleGifts = useCallback(
    (gifts) => {
      const currentRows = repository.getSnapshot().tables.gifts;
      setSelection((previous) => {
        const previousIds = previous?.giftRows === currentRows ? previous.ids : NO_IDS;
        return { giftRows: currentRows, ids: toggleValues(previousIds, listIds(gifts)) };
      });
    },
    [repository],
  );
  const endSelection = () => setSelection(null);

  const isFocused = useIsFocused();
  useBackHandler(endSelection, isActive && isFocused);

  return {
    isActive,
    selectedIds: isActive ? selection.ids : NO_IDS,
    toggleGifts,
    startSelection: () => toggleGifts([]),
    endSelection,
  };
}
