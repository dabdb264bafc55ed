import { View } from 'react-native';

import { LinkButton } from '@Components/Buttons';
import { Label } from '@Components/Label';
import { Row } from '@Components/Row';
import { tint } from '@Constants/palette';
import { themedStyles } from '@Hooks/useTheme';
import { usePreference } from '@Services/Saved/preferences';

import { openTripSheet } from './openTripSheet';
import { MODES, type TripPlan } from './plan';
import { etaMinutes } from './rules';
import type { Trip } from './tripSource';
import { scheduleText } from './wording';

const minutesText = (seconds: number | null | undefined) =>
  typeof seconds === 'number' ? `${etaMinutes(seconds)} min` : undefined;

/** What the open card adds. The times are for this hour, so they need a trip that is not outdated. */
export function TripDetails({ trip, plan }: { trip: Trip | null; plan: TripPlan }) {
  const styles = useStyles();
  const clock = usePreference('clock');
  const facts = [
    ['Your usual time', trip?.liveTraffic && (minutesText(trip.usualSec) ?? 'Not yet known')],
    ['Typical at this hour', minutesText(trip?.typicalSec)],
    ['Travelling', MODES[plan.mode].title],
    ['Be there by', scheduleText(plan, clock)],
  ] as const;
  return (
    <View style={styles.details}>
      {facts.map(
        ([name, value]) =>
          !!value && (
            <Row key={name} wrap spread accessible>
              <Label variant="fine" tone="muted">
                {name}
              </Label>
              <Label variant="line">{value}</Label>
            </Row>
          ),
      )}
      <LinkButton title="Change trip" onPress={openTripSheet} style={styles.change} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  details: {
    gap: 5,
    marginTop: 9,
    paddingTop: 9,
    borderTopWidth: 1,
    borderColor: tint(colors.muted),
  },
  change: { alignSelf: 'flex-end', marginTop: -12, marginBottom: -9 },
}));
