import { Platform } from 'react-native';

import { PillButton } from '@Components/Buttons';
import { RowText } from '@Components/ListRow';
import { Panel } from '@Components/Panel';
import { Prompt } from '@Components/Prompt';
import { Row } from '@Components/Row';
import { TimePicker } from '@Components/TimePicker';
import { Toggle } from '@Components/Toggle';
import { openSystemSettings } from '@Services/Device/permissions';
import { reminderBlocked, setReminderTime, switchReminder } from '@Services/Push/reminder';
import { preferences } from '@Services/Saved/preferences';

const DELIVERY =
  Platform.OS === 'android'
    ? 'Android may deliver it late to save battery.'
    : 'Every day, at your local time.';

export function ReminderForm() {
  const { reminderOn, reminderTime } = preferences.use();
  return (
    <>
      <Panel>
        <Row>
          <RowText title="Morning reminder" detail={DELIVERY} />
          <Toggle label="Morning reminder" on={reminderOn} onChange={switchReminder} />
        </Row>
        {reminderBlocked.use() && (
          <Prompt message="Notifications are off for Morning Board">
            <PillButton title="Open system settings" onPress={openSystemSettings} />
          </Prompt>
        )}
      </Panel>
      <TimePicker
        testID="reminder-picker"
        label="Time"
        value={reminderTime}
        onChange={setReminderTime}
      />
    </>
  );
}
