/** A gift's photo at the start of a row. */
import Badge from '@/components/Badge';

export default function GiftPhoto({ photoName }) {
  return <Badge photoName={photoName} icon="image-outline" size={40} isSquare isOnCard />;
}
