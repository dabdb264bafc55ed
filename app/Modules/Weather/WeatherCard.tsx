import { PillButton } from '@Components/Buttons';
import { CardFrame } from '@Components/CardFrame';
import { CardPrompt } from '@Components/CardPrompt';
import { Label } from '@Components/Label';
import { Row } from '@Components/Row';
import { locationPermission } from '@Services/Device/location';
import { obtain } from '@Services/Device/permissions';
import { rereadDevice, settled } from '@Services/Engine/engine';
import { goTo } from '@Services/navigator';
import { notify } from '@Services/notices';
import { payloadOf } from '@Utils/payloads';
import { stylesOnDemand } from '@Utils/styles';
import { joinPresent } from '@Utils/text';

import { Forecast } from './Forecast';
import { locationSource, savedLocation } from './location';
import { type Briefing, useBriefing } from './useBriefing';
import { usePlaceName } from './usePlaceName';

const HEIGHT = 62;

async function locateDevice() {
  if (!(await obtain(locationPermission))) return;
  await rereadDevice();
  await settled(locationSource);
  if (!savedLocation.get()?.payload) {
    notify('Could not find your location. Check that location is on, or set Home.');
  }
}

const sentenceOf = ({ temperature, text, high, low, feels, advice }: Briefing, place?: string) =>
  joinPresent(
    ', ',
    joinPresent(' in ', temperature, place),
    text,
    feels && `feels like ${feels}`,
    high && `high ${high}`,
    low && `low ${low}`,
    joinPresent(' ', advice?.line, advice?.when),
    advice?.tags[0] && `watch for: ${advice.tags.join(', ')}`,
  );

export function WeatherCard() {
  const { state, briefing } = useBriefing();
  const weather = payloadOf(state);
  const place = usePlaceName(weather ?? undefined);
  const absence = weather
    ? 'The saved forecast has run out'
    : 'Weather not available for this area';
  return (
    <CardFrame
      state={state}
      height={HEIGHT}
      icon={briefing?.icon}
      note={place}
      spoken={() => (briefing ? sentenceOf(briefing, place) : absence)}
      setup={
        <>
          <Label variant="line" style={styles.ask}>
            Allow location or set Home to see the weather
          </Label>
          <Row wrap style={styles.buttons}>
            <PillButton title="Use my location" onPress={locateDevice} />
            <PillButton title="Set Home" kind="quiet" onPress={() => goTo('Places')} />
          </Row>
        </>
      }
    >
      {(_, { cause }) =>
        briefing ? (
          <Forecast briefing={briefing} />
        ) : (
          <CardPrompt message={absence} detail={cause} />
        )
      }
    </CardFrame>
  );
}

const styles = stylesOnDemand({ ask: { marginTop: -4 }, buttons: { marginTop: 4, rowGap: 8 } });
