/** A person who can be checked. `onToggle` receives a list with their id. */
import { memo } from 'react';
import CheckRow from '@/components/CheckRow';

function PersonCheckRow({ person, detail, isFlagged, isChecked, disabled, onToggle }) {
  return (
    <CheckRow
      title={person.name}
      subtitle={detail}
      tone={isFlagged ? 'yellow' : 'neutral'}
      isChecked={isChecked}
      disabled={disabled}
      onToggle={() => onToggle([person.id])}
    />
  );
}

export default memo(PersonCheckRow);
