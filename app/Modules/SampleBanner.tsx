import { Banner } from '@Components/Banner';
import { LinkButton } from '@Components/Buttons';
import { useDataSource } from '@Services/Backend/dataSource';
import { changePreferences } from '@Services/Saved/preferences';
import { savedValue } from '@Services/Storage/savedValue';

import { MODULES } from './registry';

const filled = savedValue('sampleFilled', (stored) => stored === true);

function fillSampleBoard() {
  MODULES.forEach(({ fillSample }) => fillSample?.());
  filled.set(true);
  changePreferences({ onboardingDone: true });
}

/** Shows for as long as the backend is the demo. */
export function SampleBanner() {
  const done = filled.use();
  if (useDataSource() !== 'sample') return null;
  return (
    <Banner testID="sample-banner" icon="flask" tone="link" text="Sample data">
      {!done && <LinkButton title="Fill in a sample board" onPress={fillSampleBoard} />}
    </Banner>
  );
}
