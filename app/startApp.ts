import { getArrangement, shownModules } from '@Modules/arrangement';
import { provideChunks } from '@Routes/chunks';
import { inDemo } from '@Services/Backend/demo';
import { trackPresence } from '@Services/Device/presence';
import { startEngine } from '@Services/Engine/engine';
import { queryClient } from '@Services/Engine/queryClient';
import { clearNotice } from '@Services/notices';
import { preferences } from '@Services/Saved/preferences';
import { closeSheet } from '@Services/sheets';
import { followOtherTabs } from '@Services/Storage/otherTabs';
import { onStoreChange, rereadStore } from '@Services/Storage/store';

const isOnboarded = () => preferences.get().onboardingDone;

const activeSources = () =>
  isOnboarded() ? shownModules(getArrangement()).flatMap(({ sources }) => sources) : [];

/** An open sheet, an Undo or a search result could bring back what is gone. */
function forgetWhatIsShown() {
  closeSheet();
  clearNotice();
  queryClient.removeQueries({ queryKey: ['lookUp'] });
}

/** The board goes when the demo comes or goes, and when Delete data, in any tab, ends it. */
function forgetWithTheBoard() {
  const board = () => isOnboarded() && (inDemo() ? 'demo' : 'live');
  let was = board();
  return onStoreChange(() => {
    if (was && was !== board()) forgetWhatIsShown();
    was = board();
  });
}

/** Starts all that runs outside React. Returns a function that stops it and forgets its state. */
export function startApp() {
  provideChunks();
  const stops = [
    followOtherTabs(),
    trackPresence(),
    startEngine(activeSources),
    forgetWithTheBoard(),
  ];
  return () => {
    stops.forEach((stop) => stop());
    forgetWhatIsShown();
    rereadStore();
  };
}
