import { useCallback, useState } from 'react';
import { toggleValues } from '@/domain/collections';

/** Returns the checked ids of a list, and `toggleIds(ids)`, which checks or unchecks them together. */
export function useCheckedIds(getInitialIds = () => []) {
  const [checkedIds, setCheckedIds] = useState(() => new Set(getInitialIds()));
  const toggleIds = useCallback(
    (ids) => setCheckedIds((current) => toggleValues(current, ids)),
    [],
  );
  return [checkedIds, toggleIds];
}
