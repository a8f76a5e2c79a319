/** A store on the Stores tab. `store` is null for the gifts without one. */
import { memo } from 'react';
import Amount from '@/components/Amount';
import Badge from '@/components/Badge';
import Row from '@/components/Row';
import { useFormatCents } from '@/context/GiftDataContext';
import { NO_STORE_TITLE } from '@/domain/shoppingList';
import { joinLabel } from '@/domain/format';
import { getMonogram } from '@/domain/text';

function StoreRow({ store, counts, toBuyCents, onOpen }) {
  const formatCents = useFormatCents();
  const title = store?.name ?? NO_STORE_TITLE;
  const hasAmount = toBuyCents !== null;
  return (
    <Row
      label={joinLabel(title, counts, hasAmount && formatCents(toBuyCents))}
      title={title}
      subtitle={counts}
      tone={store?.tone}
      leading={
        <Badge
          icon={store ? undefined : 'help'}
          letters={getMonogram(title)}
          tone={store?.tone}
          isSquare
          isOnCard
        />
      }
      trailing={hasAmount && <Amount cents={toBuyCents} />}
      hasChevron
      onPress={() => onOpen(store?.id ?? null)}
    />
  );
}

export default memo(StoreRow);
