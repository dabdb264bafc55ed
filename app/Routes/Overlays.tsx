import { useEffect } from 'react';

import { deferred } from '@Components/deferred';
import { useChunk } from '@Hooks/useChunk';
import { useHealth } from '@Hooks/useHealth';
import { useStartUpOver } from '@Hooks/useStartUpOver';
import { checkForUpgrade } from '@Services/Device/upgrade';
import { keepReminderScheduled } from '@Services/Push/reminder';

const SheetHost = deferred('SheetHost', () => null);
const NoticeHost = deferred('NoticeHost', () => null);

export function Overlays() {
  useEffect(keepReminderScheduled, []);
  return (
    <>
      <SheetHost />
      <NoticeHost />
      {useStartUpOver() && <WorkAfterStartUp />}
    </>
  );
}

function WorkAfterStartUp() {
  useChunk('parts');
  // Its reply tells a demo from a live backend, even when every card is fresh.
  useHealth();
  useEffect(() => void checkForUpgrade(), []);
  return null;
}
