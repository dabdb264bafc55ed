import { startTransition, useEffect, useState } from 'react';

import { allSettled } from '@Services/Engine/engine';

/** From the first paint. A slow reply is not waited for. */
const REPLIES_FIRST_MS = 500;
/** A browser that paints this soon after opening is done with its other work before replies come. */
const QUICK_PAINT_MS = 250;

/** False until the first frame and the cards' replies are drawn, which other work would delay. */
export function useStartUpOver(): boolean {
  const [over, setOver] = useState(false);
  useEffect(() => {
    const end = () => startTransition(() => setOver(true));
    let timer: ReturnType<typeof setTimeout>;
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(end, performance.now() < QUICK_PAINT_MS ? 0 : REPLIES_FIRST_MS);
      void allSettled().then(() => requestAnimationFrame(() => setTimeout(end)));
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, []);
  return over;
}
