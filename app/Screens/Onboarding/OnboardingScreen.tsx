import { useState } from 'react';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { LinkButton, PillButton } from '@Components/Buttons';
import { PageDots } from '@Components/PageDots';
import { Pager } from '@Components/Pager';
import { Screen, useScrollPadding } from '@Components/Screen';
import { GUTTER } from '@Constants/metrics';
import { useColumnWidth } from '@Hooks/useColumnWidth';
import { DemoBanner } from '@Modules/DemoBanner';

import { StepPage } from './Components/StepPage';
import { useSteps } from './hooks/useSteps';
import { type Step, STEPS } from './steps';
import { styles } from './styles';

const idOf = ({ id }: Step) => id;
const TITLES = STEPS.map(({ title }) => title);

export function OnboardingScreen() {
  const { index, setIndex, step, placesEditor, skip, accept } = useSteps();
  const [height, setHeight] = useState(400);
  const progress = useSharedValue(0);

  const footer = (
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
  );

  return (
    <Screen footer={footer}>
      <View style={styles.top}>
        <DemoBanner />
        <LinkButton testID="onboarding-skip" title="Skip" onPress={skip} style={styles.skip} />
      </View>
      <View
        style={styles.pages}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height || height)}
      >
        <Pager
          pages={STEPS}
          keyOf={idOf}
          renderPage={(page) => (
            <StepPage step={page} current={page === step} placesEditor={placesEditor} />
          )}
          index={index}
          onIndexChange={setIndex}
          progress={progress}
          width={useColumnWidth() + 2 * GUTTER}
          height={height}
        />
      </View>
    </Screen>
  );
}
