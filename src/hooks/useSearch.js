import {useEffect, useMemo} from 'react';

/** Returns `search(records, query)`. It indexes `records` after they render, before the first key. */
export const useSearch = (search, records, query) => {
  useEffect(() => {
    const timer = setTimeout(() => search.getIndex(records));
    return () => clearTimeout(timer);
  }, [search, records]);

  return useMemo(() => search(records, query), [search, records, query]);
};
