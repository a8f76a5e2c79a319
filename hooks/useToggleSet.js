import { useCallback, useState } from 'react';
import { toggleValues } from '@/domain/collections';

/** Returns a Set, and the function that adds a list of values, or removes them if all are in it. */
export function useToggleSet(getInitialValues = () => []) {
  const [set, setSet] = useState(() => new Set(getInitialValues()));
  const toggleSet = useCallback((values) => setSet((current) => toggleValues(current, values)), []);
  return [set, toggleSet];
}
