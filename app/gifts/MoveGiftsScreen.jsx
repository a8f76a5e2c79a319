/** Moves the gifts in `giftIds` to the person who is tapped. */
import Header from '@/components/layout/Header';
import Screen from '@/components/layout/Screen';
import Avatar from '@/components/people/Avatar';
import Row from '@/components/Row';
import { useGiftData } from '@/context/GiftDataContext';
import { moveGifts } from '@/database/gifts';
import { describeGifts } from '@/domain/gifts';
import { formatCount } from '@/domain/format';
import { getRecipientTone } from '@/domain/tones';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useWrite } from '@/hooks/useWrite';
import RecipientChooser from './RecipientChooser';

export default function MoveGiftsScreen({ navigation, route }) {
  const { giftIds } = route.params;
  const data = useGiftData();
  const write = useWrite();
  const runExclusively = useExclusiveAction();
  const movedIds = new Set(giftIds);
  const gifts = data.gifts.filter(({ id }) => movedIds.has(id));

  async function moveTo(recipient) {
    const undoMessage = `${describeGifts(gifts)} moved to ${recipient.name}`;
    const { isSaved } = await write(
      moveGifts,
      { giftIds, recipientId: recipient.id },
      { undoMessage },
    );
    if (isSaved) navigation.goBack();
  }

  return (
    <Screen header={<Header title={`Move ${describeGifts(gifts)} to…`} />}>
      <RecipientChooser
        recipients={data.recipients.filter(({ id }) =>
          gifts.some((gift) => gift.recipientId !== id),
        )}
        renderRecipient={({ recipient, gifts: ownGifts }) => (
          <Row
            label={`Move to ${recipient.name}`}
            title={recipient.name}
            subtitle={formatCount(ownGifts.length, 'gift')}
            leading={
              <Avatar
                recipient={recipient}
                tone={getRecipientTone(recipient, data.groupsById)}
                size={40}
              />
            }
            onPress={() => runExclusively(() => moveTo(recipient))}
          />
        )}
      />
    </Screen>
  );
}
