import { ScrollView, StyleSheet, View } from 'react-native';

import { Icon } from '@Components/Icon';
import { Label } from '@Components/Label';
import { CARD_PADDING } from '@Constants/metrics';
import { preferences } from '@Services/Saved/preferences';

import { type OutlookHour, skyText } from './outlook';
import { hourText, temperatureText } from './wording';

export const HourStrip = ({ hours }: { hours: OutlookHour[] }) => (
  <ScrollView
    horizontal
    role="group"
    tabIndex={0}
    aria-label="Next 12 hours"
    showsHorizontalScrollIndicator={false}
    style={styles.strip}
    contentContainerStyle={styles.hours}
  >
    {hours.length === 0 && (
      <Label variant="fine" tone="muted">
        No hourly forecast for now
      </Label>
    )}
    {hours.map((hour) => (
      <Hour key={hour.time} hour={hour} />
    ))}
  </ScrollView>
);

function Hour({ hour }: { hour: OutlookHour }) {
  const { tempUnit, clock } = preferences.use();
  const { precipChancePct, sky, icon } = hour;
  const time = hourText(hour, clock);
  const temperature = temperatureText(hour.temp, tempUnit);
  const chance = typeof precipChancePct === 'number' && `${Math.round(precipChancePct)}%`;
  return (
    <View
      accessible
      role="group"
      aria-label={[time, skyText(sky), temperature, chance].filter(Boolean).join(', ')}
      testID="weather-hour"
      style={styles.hour}
    >
      <Label variant="fine" tone="muted">
        {time}
      </Label>
      {icon && <Icon name={icon} tone="weather" />}
      <Label variant="answer">{temperature}</Label>
      <Label variant="fine" tone="muted">
        {chance || '–'}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { marginTop: 9, marginBottom: 2, marginHorizontal: -CARD_PADDING },
  hours: { gap: 12, paddingHorizontal: CARD_PADDING },
  hour: { alignItems: 'center', justifyContent: 'space-between', gap: 2, minWidth: 36 },
});
