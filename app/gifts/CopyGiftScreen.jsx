/** Copies a gift to the checked people. Those who already have it can be skipped. */
import Button from '@/components/Button';
import Header from '@/components/layout/Header';
import Screen from '@/components/layout/Screen';
import PersonCheckRow from '@/components/people/PersonCheckRow';
import SelectAllButton from '@/components/SelectAllButton';
import { useDialogs } from '@/context/DialogContext';
import { useGiftData } from '@/context/GiftDataContext';
import { copyGift } from '@/database/gifts';
import { listIds } from '@/domain/collections';
import { describeGifts, includesTitle } from '@/domain/gifts';
import { formatCount } from '@/domain/format';
import { useToggleSet } from '@/hooks/useToggleSet';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useWrite } from '@/hooks/useWrite';
import RecipientChooser from './RecipientChooser';

export default function CopyGiftScreen({ navigation, route }) {
  const { gifts, recipients, summariesById } = useGiftData();
  const { showMenu } = useDialogs();
  const write = useWrite();
  const runExclusively = useExclusiveAction();
  const [checkedIds, toggleIds] = useToggleSet();
  const gift = gifts.find(({ id }) => id === route.params.giftId);
  const hasGift = (recipientId) => includesTitle(summariesById.get(recipientId).gifts, gift.title);

  async function copyTo(recipientIds) {
    const undoMessage = `${describeGifts([gift])} copied to ${formatCount(recipientIds.length, 'person')}`;
    const { isSaved } = await write(copyGift, { gift, recipientIds }, { undoMessage });
    if (isSaved) navigation.goBack();
  }

  function copyToChecked() {
    const recipientIds = [...checkedIds];
    const duplicateCount = recipientIds.filter(hasGift).length;
    if (duplicateCount === 0) return copyTo(recipientIds);
    return showMenu({
      title: `${formatCount(duplicateCount, 'person')} already ${duplicateCount === 1 ? 'has' : 'have'} this gift`,
      options: [
        {
          label: 'Skip them',
          icon: 'play-skip-forward-outline',
          tone: 'mint',
          onSelect: () => copyTo(recipientIds.filter((id) => !hasGift(id))),
        },
        { label: 'Copy anyway', icon: 'copy-outline', onSelect: () => copyTo(recipientIds) },
      ],
    });
  }

  return (
    <Screen
      header={<Header title={`Copy ${describeGifts([gift])} to…`} />}
      footer={
        <Button
          label={checkedIds.size > 0 ? `Copy to ${formatCount(checkedIds.size, 'person')}` : 'Copy'}
          disabled={checkedIds.size === 0}
          onPress={() => runExclusively(copyToChecked)}
        />
      }
    >
      <RecipientChooser
        recipients={recipients.filter(({ id }) => id !== gift.recipientId)}
        renderRecipient={({ recipient, gifts: ownGifts }) => (
          <PersonCheckRow
            person={recipient}
            detail={
              hasGift(recipient.id) ? 'Already has this gift' : formatCount(ownGifts.length, 'gift')
            }
            isFlagged={hasGift(recipient.id)}
            isChecked={checkedIds.has(recipient.id)}
            onToggle={toggleIds}
          />
        )}
        renderSectionAction={(title, members) => (
          <SelectAllButton
            ids={listIds(members)}
            checkedIds={checkedIds}
            sectionTitle={title}
            onPress={() => toggleIds(listIds(members))}
          />
        )}
      />
    </Screen>
  );
}
