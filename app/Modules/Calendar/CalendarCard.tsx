import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PillButton } from '@Components/Buttons';
import { CardFrame } from '@Components/CardFrame';
import { Label } from '@Components/Label';
import { Prompt } from '@Components/Prompt';
import { Row } from '@Components/Row';
import { useNow } from '@Hooks/useNow';
import { useTheme } from '@Hooks/useTheme';
import { deviceCalendar } from '@Services/Device/calendar';
import { obtain } from '@Services/Device/permissions';
import { rereadDevice } from '@Services/Engine/engine';
import { usePreference } from '@Services/Saved/preferences';
import type { DeviceEvent } from '@Types/calendar';
import { timeText } from '@Utils/time';

import { isFinished, MAX_EVENT_ROWS, occurrenceKey, titleOf } from './rules';
import { useAgenda } from './useAgenda';

const ROW_HEIGHT = 30;

export function CalendarCard() {
  const now = useNow();
  return (
    <CardFrame state={useAgenda()} height={3 * ROW_HEIGHT} setup={<AccessPrompt />}>
      {(events) => (
        <>
          {events.length === 0 && <Prompt message="Nothing on today" />}
          {events.slice(0, MAX_EVENT_ROWS).map((event) => (
            <EventRow key={occurrenceKey(event)} event={event} finished={isFinished(event, now)} />
          ))}
          {events.length > MAX_EVENT_ROWS && (
            <Label variant="note" tone="muted">
              +{events.length - MAX_EVENT_ROWS} more
            </Label>
          )}
        </>
      )}
    </CardFrame>
  );
}

function AccessPrompt() {
  if (!deviceCalendar) return null;
  const { permission } = deviceCalendar;
  return (
    <Prompt message="Allow calendar access" detail="Your events never leave this phone.">
      <PillButton title="Give access" onPress={() => obtain(permission).then(rereadDevice)} />
    </Prompt>
  );
}

function EventRow({ event, finished }: { event: DeviceEvent; finished: boolean }) {
  const clock = usePreference('clock');
  const { colors } = useTheme();
  const timeWidth = (clock === 'h12' ? 62 : 48) * useWindowDimensions().fontScale;
  const time = event.allDay ? 'All day' : timeText(event.start, clock);
  const backgroundColor = event.calendarColor ?? colors.calendar;
  return (
    <Row
      gap={10}
      accessible
      role="group"
      aria-label={`${time}, ${titleOf(event)}${finished ? ', finished' : ''}`}
      testID="calendar-event"
      style={styles.row}
    >
      <Label variant="note" tone="muted" style={{ minWidth: timeWidth }}>
        {time}
      </Label>
      <View style={[styles.colour, { backgroundColor }, finished && styles.faded]} />
      <Label tone={finished ? 'muted' : 'text'} numberOfLines={2} style={styles.title}>
        {titleOf(event)}
      </Label>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: ROW_HEIGHT, paddingVertical: 2 },
  colour: { width: 4, height: 18, borderRadius: 2 },
  faded: { opacity: 0.35 },
  title: { flex: 1 },
});
