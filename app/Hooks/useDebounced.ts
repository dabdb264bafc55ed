import { useEffect, useState } from 'react';

/** The text once typing has paused, and empty until then. */
export function useDebounced(text: string, ms: number): string {
  const [settled, setSettled] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), ms);
    return () => clearTimeout(timer);
  }, [text, ms]);
  return settled;
}
