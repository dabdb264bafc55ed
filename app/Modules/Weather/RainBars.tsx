import { chanceInHour, type ForecastHour, POSSIBLE_PCT } from '@morning-board/contract';
import { StyleSheet, View } from 'react-native';

import { Label } from '@Components/Label';
import { Patch } from '@Components/leaves';
import { Row } from '@Components/Row';
import { useTheme } from '@Hooks/useTheme';
import { usePreference } from '@Services/Saved/preferences';

import { hourText } from './wording';

const [MIN_HEIGHT, MAX_HEIGHT] = [2, 24];
const MIN_BARS = 6;
const FAINT = 0.35;

/** Each hour's chance of precipitation. The advice and the open card say the same in words. */
export function RainBars({ hours, narrow }: { hours: ForecastHour[]; narrow: boolean }) {
  const bar = { flex: 1, borderRadius: 2, backgroundColor: useTheme().colors.weather };
  const clock = usePreference('clock');
  if (hours.length < MIN_BARS) return null;
  const ticks = hours.filter(
    (_, at) =>
      at === 0 || at === hours.length - 1 || (!narrow && at === Math.floor(hours.length / 2)),
  );

  return (
    <View aria-hidden testID="rain-bars" style={[styles.chart, narrow && styles.narrow]}>
      <Row gap={2} style={styles.bars}>
        {hours.map((hour) => {
          const chance = chanceInHour(hour) ?? 0;
          const height = MIN_HEIGHT + ((MAX_HEIGHT - MIN_HEIGHT) * chance) / 100;
          const opacity = chance < POSSIBLE_PCT ? FAINT : 1;
          return <Patch key={hour.time} {...bar} height={height} opacity={opacity} />;
        })}
      </Row>
      <Row gap={0} spread>
        {ticks.map((hour) => (
          <Label
            key={hour.time}
            variant="fine"
            tone="muted"
            allowFontScaling={false}
            style={styles.tick}
          >
            {hourText(hour, clock).replace(/:00| /, '')}
          </Label>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { width: 94, gap: 2 },
  narrow: { width: 70 },
  bars: { height: MAX_HEIGHT, alignItems: 'flex-end' },
  tick: { fontSize: 10, lineHeight: 12 },
});
