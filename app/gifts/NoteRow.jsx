/** One parsed line in the note preview. */
import { memo } from 'react';
import Amount from '@/components/Amount';
import CheckRow from '@/components/CheckRow';
import IconButton from '@/components/IconButton';
import Pill from '@/components/Pill';
import { useFormatCents } from '@/context/GiftDataContext';
import { getHostName } from '@/domain/links';
import { joinLabel } from '@/domain/format';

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
  isSuggestionAccepted,
  onToggle,
  onToggleSuggestion,
}) {
  const formatCents = useFormatCents();
  const color = isIncluded ? 'text' : 'secondary';
  const hasSuggestion = suggestedPriceCents !== null && isIncluded;
  const subtitle = KIND_NOTES[kind] ?? (link && `Link to ${getHostName(link)}`);

  function renderPriceChoice() {
    const togglePrice = () => onToggleSuggestion([entryKey]);
    if (hasSuggestion)
      return (
        <Pill
          label={`Use ${formatCents(suggestedPriceCents)} as price`}
          tone="mint"
          onPress={togglePrice}
        />
      );
    if (!isSuggestionAccepted) return null;
    return (
      <IconButton
        icon="close-circle"
        label={`Remove the price of ${title}`}
        color="secondary"
        fill={null}
        onPress={togglePrice}
      />
    );
  }

  return (
    <CheckRow
      label={joinLabel(title, priceCents !== null && formatCents(priceCents), subtitle)}
      title={title}
      titleProps={{ color }}
      subtitle={subtitle}
      trailing={!hasSuggestion && kind !== 'heading' && <Amount cents={priceCents} color={color} />}
      accessory={renderPriceChoice()}
      isChecked={isIncluded}
      onToggle={() => onToggle([entryKey])}
    />
  );
}

export default memo(NoteRow);
