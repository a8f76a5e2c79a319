/** A person's photo, or their initials. */
import Badge from '@/components/Badge';
import { getInitials } from '@/domain/text';

export default function Avatar({ recipient, ...badgeProps }) {
  return (
    <Badge
      photoName={recipient.photoName}
      letters={getInitials(recipient.name)}
      isOnCard
      {...badgeProps}
    />
  );
}
