import { useEffect, useState } from 'react';

/** The current time, which renders again at the start of each second. */
export function useCurrentSecond(): Date {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const timer = setTimeout(() => setNow(new Date()), 1000 - (Date.now() % 1000));
    return () => clearTimeout(timer);
  }, [now]);

  return now;
}
