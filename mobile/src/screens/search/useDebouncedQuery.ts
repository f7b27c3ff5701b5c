import debounce from 'lodash/debounce';
import { useEffect, useMemo, useState } from 'react';

const DEBOUNCE_MS = 250;

/** Returns the empty string until `query` has first been unchanged for the debounce interval. */
export function useDebouncedQuery(query: string): string {
  const [debouncedQuery, setDebouncedQuery] = useState('');
  const scheduleUpdate = useMemo(() => debounce(setDebouncedQuery, DEBOUNCE_MS), []);

  useEffect(() => {
    scheduleUpdate(query);
    return () => scheduleUpdate.cancel();
  }, [query, scheduleUpdate]);

  return debouncedQuery;
}
