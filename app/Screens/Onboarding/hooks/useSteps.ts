import { useRef, useState } from 'react';

import type { PlacesEditorHandle } from '@Modules/Commute/Places/PlacesEditor';
import { changePreferences } from '@Services/Saved/preferences';

import { STEPS } from '../steps';

export function useSteps() {
  const [index, setIndex] = useState(0);
  const placesEditor = useRef<PlacesEditorHandle>(null);
  const step = STEPS[index];

  function skip() {
    // A prompt can be answered after the user has gone further.
    if (index < STEPS.length - 1) setIndex((shown) => Math.max(shown, index + 1));
    else changePreferences({ onboardingDone: true });
  }

  function accept() {
    if (placesEditor.current?.mayLeave() === false) return;
    // Whatever the answer, the step is over: the module's card offers the remedy later.
    void Promise.resolve(step?.permission?.ask()).then(skip, skip);
  }

  return { index, setIndex, step, placesEditor, skip, accept };
}
