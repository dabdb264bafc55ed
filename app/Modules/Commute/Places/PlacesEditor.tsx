import type { PlaceSuggestion } from '@morning-board/contract';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { Choices } from '@Components/Choices';
import { notify } from '@Services/notices';
import {
  getPlace,
  MIN_METRES_APART,
  type PlaceKind,
  places,
  savePlace,
} from '@Services/Saved/places';
import { pointText } from '@Utils/geo';

import { commuteSamples } from '../samples';
import { PlaceSearch } from './PlaceSearch';
import { SavedPlace } from './SavedPlace';

const KINDS = [
  { value: 'home', title: 'Home' },
  { value: 'destination', title: 'Destination' },
] as const;

const firstMissing = () => KINDS.find(({ value }) => !getPlace(value))?.value;

export function PlacesEditor() {
  const saved = places.use();
  const [editing, setEditing] = useState<PlaceKind>(() => firstMissing() ?? 'home');

  function choose(suggestion: PlaceSuggestion): string | undefined {
    const label = getPlace(editing)?.label ?? (editing === 'home' ? 'Home' : 'Work');
    const before = getPlace(editing);
    if (savePlace({ ...suggestion, kind: editing, label }) === 'tooClose') {
      return `Places are too close. Keep them at least ${MIN_METRES_APART} m apart.`;
    }
    if (!before || pointText(before) !== pointText(suggestion)) commuteSamples.set([]);
    Keyboard.dismiss();
    notify(`${label} saved`);
    setEditing(firstMissing() ?? editing);
    return undefined;
  }

  return (
    <>
      <Choices label="Place to set" options={KINDS} chosen={editing} onChoose={setEditing} />
      <PlaceSearch label={`Search for your ${editing}`} onChoose={choose} />
      {saved.map((place) => (
        <SavedPlace key={place.kind} place={place} />
      ))}
    </>
  );
}
