/** A gift with its status. The row opens the gift, and the status opens the status sheet. */
import { memo } from 'react';
import Pill from '@/components/Pill';
import Row from '@/components/Row';
import { STATUS_DETAILS } from '@/constants/statuses';
import { useFormatCents } from '@/context/GiftDataContext';
import { joinLabel, joinParts } from '@/domain/format';
import GiftPhoto from './GiftPhoto';

function GiftRow({ gift, detail, actions, onSelect }) {
  const formatCents = useFormatCents();
  const status = STATUS_DETAILS[gift.status];
  const subtitle = joinParts(gift.priceCents !== null && formatCents(gift.priceCents), detail);
  return (
    <Row
      label={joinLabel(gift.title, subtitle)}
      title={gift.title}
      subtitle={subtitle}
      leading={gift.photoName && <GiftPhoto photoName={gift.photoName} />}
      onPress={() => actions.openGift(gift)}
      onLongPress={onSelect && (() => onSelect([gift]))}
      accessory={
        <Pill
          {...status}
          accessibleLabel={`Status of ${gift.title}: ${status.label}`}
          onPress={() => actions.chooseStatus([gift])}
        />
      }
    />
  );
}

export default memo(GiftRow);
