import { PillButton } from '@Components/Buttons';
import { CardFrame } from '@Components/CardFrame';
import { CardPrompt } from '@Components/CardPrompt';
import { Label } from '@Components/Label';
import { Touchable } from '@Components/Touchable';
import { useModuleSlot } from '@Contexts/moduleSlot';
import { useNow } from '@Hooks/useNow';
import { deviceCalendar } from '@Services/Device/calendar';
import { obtain } from '@Services/Device/permissions';
import { rereadDevice } from '@Services/Engine/engine';
import { usePreference } from '@Services/Saved/preferences';
import type { DeviceEvent } from '@Types/calendar';
import { payloadOf } from '@Utils/payloads';
import { stylesOnDemand } from '@Utils/styles';

import { EventRow, ROW_HEIGHT } from './EventRow';
import { beganEarlier, closedRows, occurrenceKey } from './rules';
import { useAgenda } from './useAgenda';
import { agendaSentence, countdownText, NO_EVENTS } from './wording';

export function CalendarCard() {
  const state = useAgenda();
  const now = useNow();
  const clock = usePreference('clock');
  return (
    <CardFrame
      state={state}
      height={3 * ROW_HEIGHT}
      note={countdownText(payloadOf(state) ?? [], now)}
      spoken={(events) => agendaSentence(events, now, clock)}
      setup={
        <CardPrompt message="Allow calendar access" detail="Your events never leave this phone.">
          <PillButton
            title="Give access"
            onPress={() => deviceCalendar && obtain(deviceCalendar.permission).then(rereadDevice)}
          />
        </CardPrompt>
      }
    >
      {(events) =>
        events.length > 0 ? (
          <Agenda events={events} now={now} />
        ) : (
          <CardPrompt message={NO_EVENTS} />
        )
      }
    </CardFrame>
  );
}

function Agenda({ events, now }: { events: DeviceEvent[]; now: number }) {
  const { open, toggle } = useModuleSlot();
  const rows = open ? events : closedRows(events, now);
  const wideTimes = rows.some((event) => beganEarlier(event, now));
  return (
    <>
      {rows.map((event) => (
        <EventRow key={occurrenceKey(event)} {...{ event, now, open, wideTimes }} />
      ))}
      {rows.length < events.length && (
        <Touchable aria-expanded={false} onPress={toggle} style={styles.more}>
          <Label
            variant="cardTitle"
            tone="calendar"
          >{`+${events.length - rows.length} more`}</Label>
        </Touchable>
      )}
    </>
  );
}

const styles = stylesOnDemand({
  // The target reaches over the last row and into the card's padding.
  more: { justifyContent: 'center', marginTop: -11, marginBottom: -9 },
});
