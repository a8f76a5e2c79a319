import { useDevice } from '@/context/DeviceContext';
import { useGiftData } from '@/context/GiftDataContext';
import { createGifts, updateGift } from '@/database/gifts';
import { parseGiftTitle, parseLink, parseNotes } from '@/domain/fields';
import { describeGifts } from '@/domain/gifts';
import { getDefaultStoreId } from '@/domain/stores';
import { useAmountField } from './useAmountField';
import { useForm } from './useForm';
import { useWrite } from './useWrite';

/** The form that edits `gift`, or without one adds a gift for `recipientId`. */
export function useGiftForm({ gift, recipientId }) {
  const { haptics } = useDevice();
  const data = useGiftData();
  const write = useWrite();
  const amountField = useAmountField();

  async function save({ price, isStoreChosen, ...otherFields }) {
    const fields = { ...otherFields, priceCents: price };
    if (!gift) return write(createGifts, { gifts: [{ ...fields, recipientId }], isStoreChosen });
    const isStatusChanged = fields.status !== gift.status;
    const isUndoable = isStatusChanged || fields.storeId !== gift.storeId;
    const undoMessage = isUndoable ? `${describeGifts([fields])} updated` : undefined;
    const outcome = await write(
      updateGift,
      { giftId: gift.id, fields, isStoreChosen },
      { undoMessage },
    );
    if (outcome.isSaved && isStatusChanged) haptics.signalSuccess();
    return outcome;
  }

  return useForm({
    initialValues: {
      title: gift?.title ?? '',
      status: gift?.status ?? 'todo',
      price: amountField.formatText(gift?.priceCents),
      storeId: gift ? gift.storeId : getDefaultStoreId(data),
      isStoreChosen: false,
      link: gift?.link ?? '',
      notes: gift?.notes ?? '',
      photoName: gift?.photoName ?? null,
    },
    parsers: {
      title: parseGiftTitle,
      price: amountField.parseText,
      link: parseLink,
      notes: parseNotes,
    },
    save,
  });
}
