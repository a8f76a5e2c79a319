import { useRepository } from '@/context/GiftDataContext';
import { copyGift } from '@/database/gifts';
import { describeGifts } from '@/domain/gifts';
import { useExclusiveAction } from './useExclusiveAction';
import { useWrite } from './useWrite';

/** Returns the function that copies a past gift to the same recipient's current list. */
export function useGiveAgain() {
  const repository = useRepository();
  const write = useWrite();
  const runExclusively = useExclusiveAction();

  return (gift) => {
    const undoMessage = `${describeGifts([gift])} added for ${repository.getSnapshot().settings.seasonYear}`;
    const input = { gift, recipientIds: [gift.recipientId] };
    return runExclusively(() => write(copyGift, input, { undoMessage }));
  };
}
