import { StyleSheet, View } from 'react-native';

import { Label } from '@Components/Label';
import { Row } from '@Components/Row';
import { useTheme } from '@Hooks/useTheme';
import { useWindow } from '@Hooks/useWindow';
import { usePreference } from '@Services/Saved/preferences';
import type { DeviceEvent } from '@Types/calendar';
import { joinPresent } from '@Utils/text';

import { beganEarlier, isFinished } from './rules';
import { endText, startText, titleOf } from './wording';

export const ROW_HEIGHT = 23;
const TIME_WIDTHS = { h24: 42, h12: 54 };
const UNTIL_WIDTH = 26;

interface EventRowProps {
  event: DeviceEvent;
  now: number;
  /** An open card adds when the event ends. */
  open: boolean;
  /** Some row of the list starts with "Until". */
  wideTimes: boolean;
}

export function EventRow({ event, now, open, wideTimes }: EventRowProps) {
  const clock = usePreference('clock');
  const { colors } = useTheme();
  const { fontScale } = useWindow();
  const timeWidth = (TIME_WIDTHS[clock] + (wideTimes ? UNTIL_WIDTH : 0)) * fontScale;
  const time = startText(event, now, clock);
  const end = open && !event.allDay && !beganEarlier(event, now) && endText(event, clock);
  const finished = isFinished(event, now);
  const backgroundColor = event.calendarColor ?? colors.calendar;
  return (
    <Row
      accessible
      role="group"
      aria-label={joinPresent(', ', time, titleOf(event), end, finished && 'finished')}
      testID="calendar-event"
      style={styles.row}
    >
      <Label variant="fine" tone="muted" style={{ minWidth: timeWidth }}>
        {time}
      </Label>
      <View style={[styles.colour, { backgroundColor }, finished && styles.faded]} />
      <Row wrap spread style={styles.words}>
        <Label
          variant="line"
          tone={finished ? 'muted' : 'text'}
          numberOfLines={open || fontScale > 1 ? undefined : 1}
          style={styles.title}
        >
          {titleOf(event)}
        </Label>
        {end && (
          <Label variant="fine" tone="muted">
            {end}
          </Label>
        )}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: ROW_HEIGHT, paddingVertical: 2 },
  colour: { width: 4, height: 15, borderRadius: 2 },
  faded: { opacity: 0.35 },
  words: { flex: 1 },
  title: { flexShrink: 1 },
});
