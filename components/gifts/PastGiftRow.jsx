/** A read-only gift of a past season, which can be copied into the current one. */
import Pill from '@/components/Pill';
import Row from '@/components/Row';
import { STATUS_DETAILS } from '@/constants/statuses';
import { useFormatCents, useGiftData } from '@/context/GiftDataContext';
import { includesTitle } from '@/domain/gifts';
import { joinParts } from '@/domain/format';
import { useGiveAgain } from '@/hooks/useGiveAgain';
import GiftPhoto from './GiftPhoto';

export default function PastGiftRow({ gift }) {
  const { summariesById, storesById } = useGiftData();
  const formatCents = useFormatCents();
  const giveAgain = useGiveAgain();
  const isOnList = includesTitle(summariesById.get(gift.recipientId).gifts, gift.title);
  return (
    <Row
      title={gift.title}
      subtitle={joinParts(
        gift.priceCents !== null && formatCents(gift.priceCents),
        storesById.get(gift.storeId)?.name,
        STATUS_DETAILS[gift.status].label,
      )}
      leading={gift.photoName && <GiftPhoto photoName={gift.photoName} />}
      accessory={
        isOnList ? (
          <Pill label="On the list" icon="checkmark" tone="neutral" />
        ) : (
          <Pill
            label="Give again"
            accessibleLabel={`Give again: ${gift.title}`}
            icon="repeat"
            tone="mint"
            onPress={() => giveAgain(gift)}
          />
        )
      }
    />
  );
}
