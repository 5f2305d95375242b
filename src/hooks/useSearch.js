import {useEffect, useMemo} from 'react';

/** Returns `search(records, query)`. It indexes `records` in short steps, ahead of the first key. */
export const useSearch = (search, records, query) => {
  useEffect(() => {
    const timer = setInterval(() => {
      if (!search.extendIndex(records)) {
        clearInterval(timer);
      }
    }, 0);
    return () => clearInterval(timer);
  }, [search, records]);

  return useMemo(() => search(records, query), [search, records, query]);
};
