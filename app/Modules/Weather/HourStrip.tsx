import type { WeatherSnapshot } from '@morning-board/contract';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Label } from '@Components/Label';
import { CARD_PADDING } from '@Constants/metrics';
import { preferences } from '@Services/Saved/preferences';
import { timeText } from '@Utils/time';

import { temperatureText } from './rules';

export function HourStrip({ hours }: { hours: WeatherSnapshot['hourly'] }) {
  const { tempUnit, clock } = preferences.use();
  return (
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
        <Label variant="note" tone="muted">
          No hourly forecast for now
        </Label>
      )}
      {hours.map(({ time, temp, precipChancePct, utcOffsetMin }) => (
        <View key={time} accessible testID="weather-hour" style={styles.hour}>
          <Label variant="caption" tone="muted">
            {timeText(time, clock, utcOffsetMin)}
          </Label>
          <Label variant="strong">{temperatureText(temp, tempUnit)}</Label>
          <Label variant="caption" tone="weather">
            {typeof precipChancePct === 'number' ? `${Math.round(precipChancePct)}%` : '–'}
          </Label>
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { marginTop: 12, marginBottom: 6, marginHorizontal: -CARD_PADDING },
  hours: { gap: 18, paddingHorizontal: CARD_PADDING },
  hour: { alignItems: 'center', gap: 2 },
});
