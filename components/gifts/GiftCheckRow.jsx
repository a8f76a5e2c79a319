/** A gift that can be selected. */
import { memo } from 'react';
import Amount from '@/components/Amount';
import CheckRow from '@/components/CheckRow';
import GiftPhoto from './GiftPhoto';

function GiftCheckRow({ gift, detail, isChecked, onSelect }) {
  return (
    <CheckRow
      title={gift.title}
      subtitle={detail}
      leading={gift.photoName && <GiftPhoto photoName={gift.photoName} />}
      trailing={<Amount cents={gift.priceCents} />}
      isChecked={isChecked}
      onToggle={() => onSelect([gift])}
    />
  );
}

export default memo(GiftCheckRow);
