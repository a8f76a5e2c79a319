import { useCallback } from 'react';
import { useDialogs } from '@/context/DialogContext';
import { useRepository } from '@/context/GiftDataContext';
import { deleteRecipient } from '@/database/recipients';
import { formatCount } from '@/domain/format';
import { useWrite } from './useWrite';

function describeDeletedGifts({ tables, summariesById }, recipientId) {
  const giftCount = tables.gifts.filter((gift) => gift.recipientId === recipientId).length;
  if (giftCount === 0) return "This can't be undone.";
  const pastCount = giftCount - summariesById.get(recipientId).gifts.length;
  const pastNote = pastCount > 0 ? `, including ${pastCount} from past Christmases` : '';
  return `This also deletes their ${formatCount(giftCount, 'gift')}${pastNote}. It can't be undone.`;
}

/** Returns the function that confirms and deletes a recipient. It resolves to true if deleted. */
export function useRecipientDeletion() {
  const repository = useRepository();
  const { confirm } = useDialogs();
  const write = useWrite();

  return useCallback(
    async (recipient) => {
      const isConfirmed = await confirm({
        title: `Delete ${recipient.name}?`,
        message: describeDeletedGifts(repository.getSnapshot(), recipient.id),
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (!isConfirmed) return false;
      return (await write(deleteRecipient, { recipientId: recipient.id })).isSaved;
    },
    [repository, confirm, write],
  );
}
