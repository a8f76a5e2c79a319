/** A price or total at the end of a row. Null `cents` reads "No price". */
import { useFormatCents } from '@/context/GiftDataContext';
import Text from './Text';

export default function Amount({ cents, color }) {
  const formatCents = useFormatCents();
  if (cents === null) {
    return (
      <Text variant="caption" color="secondary">
        No price
      </Text>
    );
  }
  return (
    <Text variant="bodyStrong" color={color} isNumeric>
      {formatCents(cents)}
    </Text>
  );
}
