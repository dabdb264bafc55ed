import { useEffect } from 'react';

import { deferred } from '@Components/deferred';
import { useAfterFirstPaint } from '@Hooks/useAfterFirstPaint';
import { useChunk } from '@Hooks/useChunk';
import { useHealth } from '@Hooks/useHealth';
import { checkForUpgrade } from '@Services/Device/upgrade';
import { keepReminderScheduled } from '@Services/Push/reminder';

const SheetHost = deferred('SheetHost', () => null);
const NoticeHost = deferred('NoticeHost', () => null);

export const Overlays = () => (
  <>
    <SheetHost />
    <NoticeHost />
    {useAfterFirstPaint() && <WorkAfterFirstPaint />}
  </>
);

function WorkAfterFirstPaint() {
  useChunk('parts');
  // Its reply tells a demo from a live backend, even when every card is fresh.
  useHealth();
  useEffect(keepReminderScheduled, []);
  useEffect(() => void checkForUpgrade(), []);
  return null;
}
