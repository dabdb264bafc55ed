import { GlanceTile } from '@Components/GlanceTile';

import { useBriefing } from './useBriefing';

export function WeatherTile() {
  const { state, briefing } = useBriefing();
  const { temperature, advice, text, icon } = briefing ?? {};
  return (
    <GlanceTile state={state}>
      {() => ({
        value: temperature,
        word: briefing ? (advice?.word ?? text ?? 'Forecast') : 'No data',
        icon,
      })}
    </GlanceTile>
  );
}
