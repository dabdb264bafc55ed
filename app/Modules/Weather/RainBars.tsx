import { chanceInHour, type ForecastHour, POSSIBLE_PCT } from '@morning-board/contract';
import { View } from 'react-native';

import { Label } from '@Components/Label';
import { Row } from '@Components/Row';
import { themedStyles } from '@Hooks/useTheme';
import { usePreference } from '@Services/Saved/preferences';

import { hourText } from './wording';

const [MIN_HEIGHT, MAX_HEIGHT] = [2, 24];
const MIN_BARS = 6;

/** Each hour's chance of precipitation. The advice and the open card say the same in words. */
export function RainBars({ hours, narrow }: { hours: ForecastHour[]; narrow: boolean }) {
  const styles = useStyles();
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
          const faint = chance < POSSIBLE_PCT && styles.faint;
          return <View key={hour.time} style={[styles.bar, faint, { height }]} />;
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

const useStyles = themedStyles((colors) => ({
  chart: { width: 94, gap: 2 },
  narrow: { width: 70 },
  bars: { height: MAX_HEIGHT, alignItems: 'flex-end' },
  bar: { flex: 1, borderRadius: 2, backgroundColor: colors.weather },
  faint: { opacity: 0.35 },
  tick: { fontSize: 10, lineHeight: 12 },
}));
