import DateTimePicker from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { useState } from 'react';
import { Platform } from 'react-native';

import { PillButton } from '@Components/Buttons';
import { ListRow, RowText } from '@Components/ListRow';
import { Page } from '@Components/Page';
import { Panel } from '@Components/Panel';
import { Prompt } from '@Components/Prompt';
import { Row } from '@Components/Row';
import { ScrollBody } from '@Components/Screen';
import { Toggle } from '@Components/Toggle';
import { useTheme } from '@Hooks/useTheme';
import { openSystemSettings } from '@Services/Device/permissions';
import { pushService, setReminderTime, switchReminder } from '@Services/Push/reminder';
import { preferences } from '@Services/Saved/preferences';
import { timeOfDayText } from '@Utils/time';

const isAndroid = Platform.OS === 'android';

export const ReminderScreen = () => (
  <Page title="Reminder">
    <ScrollBody>
      {pushService ? (
        <ReminderForm />
      ) : (
        <Panel>
          <Prompt
            message="Reminders need the phone app"
            detail="A browser cannot wake up to remind you."
          />
        </Panel>
      )}
    </ScrollBody>
  </Page>
);

function ReminderForm() {
  const { reminderOn, reminderTime, clock } = preferences.use();
  const { scheme } = useTheme();
  const [refused, setRefused] = useState(false);
  const [picking, setPicking] = useState(false);

  return (
    <>
      <Panel>
        <Row>
          <RowText
            title="Morning reminder"
            detail={
              isAndroid
                ? 'Android may deliver it late to save battery.'
                : 'Every day, at your local time.'
            }
          />
          <Toggle
            label="Morning reminder"
            on={reminderOn}
            onChange={async (on) => setRefused(!(await switchReminder(on)))}
          />
        </Row>
        {refused && (
          <Prompt message="Notifications are off for Morning Board">
            <PillButton title="Open system settings" onPress={openSystemSettings} />
          </Prompt>
        )}
      </Panel>
      <ListRow
        title="Time"
        icon="alarm-outline"
        value={timeOfDayText(reminderTime, clock)}
        aria-expanded={picking}
        endIcon={picking ? 'chevron-up' : 'chevron-down'}
        onPress={() => setPicking(!picking)}
      />
      {picking && (
        <DateTimePicker
          testID="reminder-picker"
          mode="time"
          display={isAndroid ? 'default' : 'spinner'}
          themeVariant={scheme}
          is24Hour={clock === 'h24'}
          locale={clock === 'h24' ? 'en-GB' : 'en-US'}
          // A day on which no zone changes its clocks, so that every time exists.
          value={new Date(`2026-06-15T${reminderTime}`)}
          onValueChange={(_event, time) => {
            if (isAndroid) setPicking(false);
            void setReminderTime(format(time, 'HH:mm'));
          }}
          onDismiss={() => setPicking(false)}
        />
      )}
    </>
  );
}
