import { GlanceTile } from '@Components/GlanceTile';

import { delayText, etaMinutes } from './rules';
import { useCommute } from './useCommute';

export function CommuteTile() {
  const { state, heading } = useCommute();
  return (
    <GlanceTile state={state}>
      {(trip) =>
        trip
          ? {
              value: `${etaMinutes(trip.durationSec)} min`,
              word: trip.usualSec === null ? heading : delayText(trip.durationSec, trip.usualSec),
            }
          : { word: 'No route' }
      }
    </GlanceTile>
  );
}
