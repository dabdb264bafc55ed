import type { Ref } from 'react';
import { ScrollView } from 'react-native';

import { Label } from '@Components/Label';
import { PlacesEditor, type PlacesEditorHandle } from '@Modules/Commute/Places/PlacesEditor';

import type { Step } from '../steps';
import { styles } from '../styles';
import { StepPicture } from './StepPicture';

interface StepPageProps {
  step: Step;
  current: boolean;
  placesEditor: Ref<PlacesEditorHandle>;
}

export function StepPage({ step, current, placesEditor }: StepPageProps) {
  const hasForm = step.id === 'places';
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      tabIndex={current ? 0 : -1}
      contentContainerStyle={[styles.page, !hasForm && styles.pageWithPicture]}
    >
      {!hasForm && <StepPicture icon={step.icon} accent={step.accent} />}
      <Label variant="title" role="heading" style={styles.text}>
        {step.title}
      </Label>
      <Label tone="muted" style={[styles.text, styles.reason]}>
        {step.reason}
      </Label>
      {hasForm && current && <PlacesEditor ref={placesEditor} />}
    </ScrollView>
  );
}
