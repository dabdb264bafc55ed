import { Page } from '@Components/Page';
import { Panel } from '@Components/Panel';
import { Prompt } from '@Components/Prompt';
import { ScrollBody } from '@Components/Screen';
import { pushService } from '@Services/Push/reminder';

import { ReminderForm } from './Components/ReminderForm';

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
