import { GlanceTile } from '@Components/GlanceTile';
import { useMomentText } from '@Hooks/useMomentText';

import { MODES } from './plan';
import { etaMinutes } from './rules';
import { useCommute } from './useCommute';

export function CommuteTile() {
  const { state, plan, heading, claims } = useCommute();
  const momentText = useMomentText();
  const { icon } = MODES[plan.mode];
  return (
    <GlanceTile state={state}>
      {(trip, { updatedAt }) => {
        if (!trip) return { icon, word: 'No route' };
        const minutes = `${etaMinutes(trip.durationSec)} min`;
        if (!claims) return { icon, value: minutes, tone: 'muted', word: momentText(updatedAt) };

        const { traffic, leaveBy } = claims;
        const wordTone = traffic.badge?.text === 'Clear' ? undefined : traffic.badge?.tone;
        if (!leaveBy) return { icon, value: minutes, word: traffic.delay ?? heading, wordTone };
        const { value, word, tone } = leaveBy;
        if (tone !== 'commute') return { icon, value, word, tone };
        return { icon, value, word: (wordTone && traffic.delay) ?? word, wordTone };
      }}
    </GlanceTile>
  );
}
