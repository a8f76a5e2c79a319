/** Finds people and gifts of the current season. */
import { useDeferredValue, useState } from 'react';
import SearchField from '@/components/forms/SearchField';
import Header from '@/components/layout/Header';
import Screen from '@/components/layout/Screen';
import SearchResults from './SearchResults';

export default function SearchScreen() {
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  return (
    <Screen header={<Header title="Search" />}>
      <SearchField
        label="People, gifts, stores or notes"
        value={query}
        onChangeText={setQuery}
        autoFocus
      />
      <SearchResults query={deferredQuery.trim()} />
    </Screen>
  );
}
