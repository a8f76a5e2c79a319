/** One parsed line in the note preview. */
import { memo } from 'react';
import Amount from '@/components/Amount';
import CheckRow from '@/components/CheckRow';
import Pill from '@/components/Pill';
import { useFormatCents } from '@/context/GiftDataContext';
import { getHostName } from '@/domain/links';

const KIND_NOTES = {
  heading: 'Looks like a heading, not a gift',
  total: 'Looks like a total, not a gift',
};

function NoteRow({
  entryKey,
  kind,
  title,
  priceCents,
  suggestedPriceCents,
  link,
  isIncluded,
  onToggle,
  onAcceptPrice,
}) {
  const formatCents = useFormatCents();
  const color = isIncluded ? 'text' : 'secondary';
  const hasSuggestion = suggestedPriceCents !== null && isIncluded;
  const subtitle = KIND_NOTES[kind] ?? (link && `Link to ${getHostName(link)}`);
  return (
    <CheckRow
      label={[title, priceCents !== null && formatCents(priceCents), subtitle]
        .filter(Boolean)
        .join(', ')}
      title={title}
      titleProps={{ color }}
      subtitle={subtitle}
      trailing={!hasSuggestion && kind !== 'heading' && <Amount cents={priceCents} color={color} />}
      accessory={
        hasSuggestion && (
          <Pill
            label={`Use ${formatCents(suggestedPriceCents)} as price`}
            tone="mint"
            onPress={() => onAcceptPrice([entryKey])}
          />
        )
      }
      isChecked={isIncluded}
      onToggle={() => onToggle([entryKey])}
    />
  );
}

export default memo(NoteRow);
