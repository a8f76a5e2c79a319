import { useMemo, useState } from 'react';
import { useGiftData, useMoneyFormat } from '@/context/GiftDataContext';
import { createGifts } from '@/database/gifts';
import { describeGifts } from '@/domain/gifts';
import { parseNoteEntries, toPreviewGift } from '@/domain/note';
import { getDefaultStoreId } from '@/domain/stores';

import { useExclusiveAction } from './useExclusiveAction';
import { useLeaveGuard } from './useLeaveGuard';
import { useToggleSet } from './useToggleSet';
import { useWrite } from './useWrite';

/** The state of Add from note. A choice made in the preview stays with its line's text. */
export function useNoteForm(recipientId) {
  const moneyFormat = useMoneyFormat();
  const defaultStoreId = getDefaultStoreId(useGiftData());
  const write = useWrite();
  const runExclusively = useExclusiveAction();
  const [text, setText] = useState('');
  const [chosenStoreId, chooseStore] = useState();
  const [toggledKeys, toggleRows] = useToggleSet();
  const [acceptedKeys, toggleSuggestions] = useToggleSet();
  const leaveScreen = useLeaveGuard(text.trim() !== '');
  const isStoreChosen = chosenStoreId !== undefined;
  const storeId = isStoreChosen ? chosenStoreId : defaultStoreId;

  const { entries, overflowLines } = useMemo(
    () => parseNoteEntries(text, moneyFormat),
    [text, moneyFormat],
  );
  const rows = entries.map((entry) => {
    const isToggled = toggledKeys.has(entry.key);
    const isSuggestionAccepted = acceptedKeys.has(entry.key);
    const gift = toPreviewGift(entry, { isToggled, isSuggestionAccepted });
    return { key: entry.key, kind: entry.kind, isSuggestionAccepted, ...gift };
  });
  const includedRows = rows.filter((row) => row.isIncluded);

  async function addGifts() {
    const gifts = includedRows.map(({ title, priceCents, link }) => ({
      recipientId,
      title,
      priceCents,
      link,
      storeId,
    }));
    const undoMessage = `${describeGifts(gifts)} added`;
    const { isSaved } = await write(createGifts, { gifts, isStoreChosen }, { undoMessage });
    if (!isSaved) return;
    if (overflowLines.length === 0) {
      leaveScreen();
      return;
    }
    setText(overflowLines.join('\n'));
    toggleRows([...toggledKeys]);
    toggleSuggestions([...acceptedKeys]);
  }

  return {
    text,
    setText,
    storeId,
    chooseStore,
    rows,
    toggleRows,
    toggleSuggestions,
    includedCount: includedRows.length,
    overflowLineCount: overflowLines.length,
    submit: () => runExclusively(addGifts),
  };
}
