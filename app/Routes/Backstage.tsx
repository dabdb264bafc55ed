import { useEffect } from 'react';

import { fetchDeferredParts } from '@Components/deferred';
import { useAfterFirstPaint } from '@Hooks/useAfterFirstPaint';
import { useHealth } from '@Hooks/useHealth';
import { checkForUpgrade } from '@Services/Device/upgrade';
import { tendReminder } from '@Services/Push/reminder';

import { later } from './later';

const SheetHost = later('SheetHost', { Meanwhile: () => null });
const NoticeHost = later('NoticeHost', { Meanwhile: () => null });

/** The overlays and chores that wait until the first screen has been painted. */
export const Backstage = () => useAfterFirstPaint() && <Chores />;

function Chores() {
  // Its reply tells a demo from a live backend, even when every card is fresh.
  useHealth();
  useEffect(tendReminder, []);
  useEffect(() => {
    void fetchDeferredParts();
    checkForUpgrade();
  }, []);
  return (
    <>
      <SheetHost />
      <NoticeHost />
    </>
  );
}
