import { useEffect, useState } from 'react';

/** True once `key` has stayed the same for `ms`. */
export function useHasRested(key: string, ms: number): boolean {
  const [rested, setRested] = useState(key);
  useEffect(() => {
    const timer = setTimeout(() => setRested(key), ms);
    return () => clearTimeout(timer);
  }, [key, ms]);
  return rested === key;
}
