import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { LinkButton, PillButton } from '@Components/Buttons';
import { PageDots } from '@Components/PageDots';
import { Pager } from '@Components/Pager';
import { Screen, useScrollPadding } from '@Components/Screen';
import { GUTTER } from '@Constants/metrics';
import { useColumnWidth } from '@Hooks/useColumnWidth';
import { DemoBanner } from '@Modules/DemoBanner';
import { changePreferences } from '@Services/Saved/preferences';

import { StepPage } from './StepPage';
import { type Step, STEPS } from './steps';

const idOf = ({ id }: Step) => id;
const TITLES = STEPS.map(({ title }) => title);

export function OnboardingScreen() {
  const [index, setIndex] = useState(0);
  const [height, setHeight] = useState(400);
  const progress = useSharedValue(0);
  const step = STEPS[index];

  function advance() {
    if (index < STEPS.length - 1) setIndex(index + 1);
    else changePreferences({ onboardingDone: true });
  }

  // Whatever the answer, the step is over: the module's card offers the remedy later.
  const accept = () => Promise.resolve(step?.permission?.ask()).then(advance, advance);

  return (
    <Screen>
      <View style={styles.top}>
        <DemoBanner />
        <LinkButton testID="onboarding-skip" title="Skip" onPress={advance} style={styles.skip} />
      </View>
      <View
        style={styles.pages}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height || height)}
      >
        <Pager
          pages={STEPS}
          keyOf={idOf}
          renderPage={(page) => <StepPage step={page} current={page === step} />}
          index={index}
          onIndexChange={setIndex}
          progress={progress}
          width={useColumnWidth() + 2 * GUTTER}
          height={height}
        />
      </View>
      <View style={useScrollPadding()}>
        <PageDots
          name="onboarding"
          labels={TITLES}
          index={index}
          progress={progress}
          onSelect={setIndex}
        />
        <PillButton title={step?.action ?? ''} onPress={accept} style={styles.action} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { paddingHorizontal: GUTTER, paddingTop: GUTTER },
  skip: { alignSelf: 'flex-end', paddingHorizontal: GUTTER },
  pages: { flex: 1, overflow: 'hidden' },
  action: { minHeight: 52, marginHorizontal: GUTTER },
});
