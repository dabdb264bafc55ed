import { Page } from '@Components/Page';
import { ScrollBody } from '@Components/Screen';

import { PlacesEditor } from './PlacesEditor';

export const PlacesScreen = () => (
  <Page title="Places">
    <ScrollBody>
      <PlacesEditor />
    </ScrollBody>
  </Page>
);
