import { StyleSheet, View } from 'react-native';

import { PillButton } from '@Components/Buttons';
import { CardFrame } from '@Components/CardFrame';
import { Icon } from '@Components/Icon';
import { Label } from '@Components/Label';
import { Prompt } from '@Components/Prompt';
import { Row } from '@Components/Row';
import { Tag } from '@Components/Tag';
import { Touchable } from '@Components/Touchable';
import { SECOND } from '@Constants/durations';
import { useNow } from '@Hooks/useNow';
import { goTo } from '@Services/navigator';
import { usePreference } from '@Services/Saved/preferences';
import { timeText } from '@Utils/time';

import { congestionOf, delayText, etaMinutes, isOutdated, TRAFFIC_LIFETIME } from './rules';
import { swapDirection, type Trip, useCommute } from './useCommute';

const CONGESTION_TONES = { Clear: 'up', Moderate: 'warning', Heavy: 'down' } as const;

const placesPrompt = (message: string, action: string) => (
  <Prompt message={message}>
    <PillButton title={action} onPress={() => goTo('Places')} />
  </Prompt>
);

export function CommuteCard() {
  const { state, heading } = useCommute();
  return (
    <CardFrame
      state={state}
      height={66}
      setup={placesPrompt('Set home and destination', 'Set places')}
      accessory={
        state.status !== 'needsSetup' && (
          <Touchable
            aria-label={`${heading}, swap direction`}
            onPress={swapDirection}
            style={styles.swap}
          >
            <Label variant="caption" tone="muted">
              {heading}
            </Label>
            <Icon name="swap-horizontal" size={16} tone="muted" />
          </Touchable>
        )
      }
    >
      {(trip, { updatedAt }) =>
        trip ? (
          <Drive trip={trip} loadedAt={updatedAt} />
        ) : (
          placesPrompt('No route found', 'Check places')
        )
      }
    </CardFrame>
  );
}

function Drive({ trip, loadedAt }: { trip: Trip; loadedAt: number }) {
  const now = useNow(loadedAt + TRAFFIC_LIFETIME);
  const outdated = isOutdated(trip.liveTraffic, loadedAt, now);
  const minutes = etaMinutes(trip.durationSec);
  const arrival = timeText(now + minutes * 60 * SECOND, usePreference('clock'));
  return (
    <>
      <Row wrap spread accessible>
        <Label variant="hero" tone={outdated ? 'muted' : 'text'}>
          {minutes}
          <Label variant="strong"> min</Label>
        </Label>
        {!outdated && (
          <View style={styles.traffic}>
            <Traffic trip={trip} />
            <Label variant="note" tone="muted">
              Arrive {arrival}
            </Label>
          </View>
        )}
      </Row>
    </>
  );
}

function Traffic({ trip: { durationSec, usualSec, liveTraffic } }: { trip: Trip }) {
  if (usualSec === null) {
    return (
      <Label variant="note">
        {liveTraffic === false ? 'No live traffic' : 'Learning your usual time'}
      </Label>
    );
  }
  const congestion = congestionOf(durationSec, usualSec);
  return (
    <Row wrap gap={6}>
      <Tag text={congestion} tone={CONGESTION_TONES[congestion]} />
      <Label variant="strong">{delayText(durationSec, usualSec)}</Label>
    </Row>
  );
}

const styles = StyleSheet.create({
  swap: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  traffic: { alignItems: 'flex-end', gap: 3, maxWidth: '100%' },
});
