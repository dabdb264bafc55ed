import { useEffect } from 'react';
import * as z from 'zod/mini';

import { SECOND } from '@Constants/durations';
import { useBoardInFront } from '@Services/Device/presence';
import { notify } from '@Services/notices';
import { storedValue } from '@Services/Storage/storedValue';

/** Time to read the board first. */
const HINT_AFTER = 3 * SECOND;

export const hintGiven = storedValue({
  key: 'arrangingHint',
  version: 1,
  schema: z.boolean(),
  initial: false,
  replaceable: true,
});

export function useArrangingHint(canArrange: boolean) {
  const inFront = useBoardInFront();
  const due = !hintGiven.use() && canArrange && inFront;
  useEffect(() => {
    if (!due) return;
    const timer = setTimeout(() => {
      hintGiven.set(true);
      notify("Hold a card's heading to move or hide it");
    }, HINT_AFTER);
    return () => clearTimeout(timer);
  }, [due]);
}
