import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { MINUTE_MS } from '../domain/time';

/** The current time, updated each minute and when the app enters the foreground. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const updateNow = (): void => setNow(Date.now());
    const intervalId = setInterval(updateNow, MINUTE_MS);
    const unsubscribe = focusManager.subscribe(updateNow);
    return () => {
      clearInterval(intervalId);
      unsubscribe();
    };
  }, []);

  return now;
}
