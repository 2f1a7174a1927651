import {useEffect, useState} from 'react';

/** Turns true for good once the time has passed. While it is null, no clock runs. */
export function useHasElapsed(milliseconds: number | null): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    if (milliseconds !== null) {
      const timer = setTimeout(() => setHasElapsed(true), milliseconds);
      return () => clearTimeout(timer);
    }
  }, [milliseconds]);
  return hasElapsed;
}
