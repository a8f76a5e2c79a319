import { useDeferredValue, useMemo, useState } from 'react';
import { useGiftData, useMoneyFormat } from '@/context/GiftDataContext';
import { createGifts } from '@/database/gifts';
import { describeGifts } from '@/domain/gifts';
import { parseNoteEntries, toPreviewGift } from '@/domain/note';
import { getDefaultStoreId } from '@/domain/stores';
import { useToggleSet } from './useToggleSet';
import { useExclusiveAction } from './useExclusiveAction';
import { useLeaveGuard } from './useLeaveGuard';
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

  const previewText = useDeferredValue(text);
  const preview = useMemo(
    () => parseNoteEntries(previewText, moneyFormat),
    [previewText, moneyFormat],
  );

  function buildRows(entries) {
    return entries.map((entry) => ({
      key: entry.key,
      kind: entry.kind,
      isSuggestionAccepted: acceptedKeys.has(entry.key),
      ...toPreviewGift(entry, {
        isToggled: toggledKeys.has(entry.key),
        isSuggestionAccepted: acceptedKeys.has(entry.key),
      }),
    }));
  }

  async function addGifts() {
    // The preview may be one keystroke behind the text.
    const { entries, overflowLines } = parseNoteEntries(text, moneyFormat);
    const gifts = buildRows(entries)
      .filter((row) => row.isIncluded)
      .map(({ title, priceCents, link }) => ({ recipientId, title, priceCents, link, storeId }));
    if (gifts.length === 0) return;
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

  const rows = buildRows(preview.entries);
  return {
    text,
    setText,
    storeId,
    chooseStore,
    rows,
    toggleRows,
    toggleSuggestions,
    includedCount: rows.filter((row) => row.isIncluded).length,
    overflowLineCount: preview.overflowLines.length,
    submit: () => runExclusively(addGifts),
  };
}
