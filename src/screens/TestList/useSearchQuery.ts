import {useState} from 'react';

import {useFocusedSelector} from 'store/hooks';

/** Returns the query and its setter. Adding or renaming a test clears the query, which could hide that test. */
export function useSearchQuery(): [string, (query: string) => void] {
  const summaries = useFocusedSelector(state => state.tests.summaries);
  const [search, setSearch] = useState({query: '', summaries});
  const setQuery = (query: string): void => setSearch({query, summaries});

  const hasNewName = Object.values(summaries).some(
    ({id, name}) => search.summaries[id]?.name !== name,
  );
  if (search.query !== '' && hasNewName) {
    setQuery('');
  }
  return [search.query, setQuery];
}
