import { PillButton } from '@Components/Buttons';
import { CardFrame } from '@Components/CardFrame';
import { CardPrompt } from '@Components/CardPrompt';
import { Icon } from '@Components/Icon';
import { Label } from '@Components/Label';
import { Touchable } from '@Components/Touchable';
import { useModuleSlot } from '@Contexts/moduleSlot';
import { goTo } from '@Services/navigator';
import { payloadOf } from '@Utils/payloads';
import { stylesOnDemand } from '@Utils/styles';
import { joinPresent } from '@Utils/text';

import { openTripSheet } from './openTripSheet';
import { MODES } from './plan';
import { etaMinutes } from './rules';
import { TripDetails } from './TripDetails';
import { swapDirection, type Trip } from './tripSource';
import { SUMMARY_HEIGHT, TripSummary } from './TripSummary';
import { type Claims, useCommute } from './useCommute';

const NO_ROUTE = 'No route found';

const openPlaces = () => goTo('Places');

function sentenceOf(trip: Trip | null, heading: string, claims: Claims | undefined) {
  if (!trip) return NO_ROUTE;
  const minutes = `${etaMinutes(trip.durationSec)} min ${heading}`;
  if (!claims) return `${minutes} when last checked`;
  const { traffic, arrive, leaveBy } = claims;
  const leave = leaveBy && `${leaveBy.title} ${leaveBy.detail.replace(' ·', ',')}`;
  return joinPresent(
    ', ',
    minutes,
    traffic.badge?.text,
    traffic.figure,
    traffic.note,
    arrive,
    leave,
  );
}

export function CommuteCard() {
  const { state, plan, heading, claims } = useCommute();
  const { open } = useModuleSlot();
  return (
    <CardFrame
      // The heading has no room for Retry beside the swap. The engine tries again by itself.
      state={claims && state.status === 'stale' ? { ...state, retry: undefined } : state}
      height={SUMMARY_HEIGHT}
      icon={MODES[plan.mode].icon}
      showsAge={!!payloadOf(state) && !claims}
      spoken={(trip) => sentenceOf(trip, heading, claims)}
      setup={
        <CardPrompt message="Set home and destination">
          <PillButton title="Set places" onPress={openPlaces} />
        </CardPrompt>
      }
      accessory={
        state.status !== 'needsSetup' && (
          <Touchable
            aria-label={`${heading}, swap direction`}
            onPress={swapDirection}
            style={styles.swap}
          >
            <Label variant="fine" tone="muted">
              {heading}
            </Label>
            <Icon name="swap-horizontal" size={15} tone="muted" />
          </Touchable>
        )
      }
    >
      {(trip, loaded) => (
        <>
          {trip ? (
            <TripSummary
              trip={trip}
              loaded={loaded}
              claims={claims}
              offers={!plan.offerClosed && !plan.arriveBy}
            />
          ) : (
            <CardPrompt message={NO_ROUTE}>
              {plan.mode === 'drive' ? (
                <PillButton title="Check places" onPress={openPlaces} />
              ) : (
                <PillButton title="Change trip" onPress={openTripSheet} />
              )}
            </CardPrompt>
          )}
          {open && <TripDetails trip={claims ? trip : null} plan={plan} />}
        </>
      )}
    </CardFrame>
  );
}

const styles = stylesOnDemand({
  swap: { flexDirection: 'row', alignItems: 'center', gap: 4, paddingLeft: 6 },
});
