/** Checks all of `ids`, or clears them once they are all in `checkedIds`. */
import TextButton from './TextButton';

export default function SelectAllButton({ ids, checkedIds, sectionTitle, onPress }) {
  if (ids.length === 0) return null;
  const label = ids.every((id) => checkedIds.has(id)) ? 'Clear' : 'Select all';
  return (
    <TextButton label={label} accessibleLabel={`${label}: ${sectionTitle}`} onPress={onPress} />
  );
}
