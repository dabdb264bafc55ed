import { type Ref, useImperativeHandle } from 'react';

import { Choices } from '@Components/Choices';
import { places } from '@Services/Saved/places';

import { PlaceSearch } from './Components/PlaceSearch';
import { SavedPlace } from './Components/SavedPlace';
import { type PlacesEditing, usePlacesEditor } from './hooks/usePlacesEditor';

const KINDS = [
  { value: 'home', title: 'Home' },
  { value: 'destination', title: 'Destination' },
] as const;

export type PlacesEditorHandle = Pick<PlacesEditing, 'mayLeave'>;

export function PlacesEditor({ ref }: { ref?: Ref<PlacesEditorHandle> }) {
  const editing = usePlacesEditor();
  useImperativeHandle(ref, () => editing);
  return (
    <>
      <Choices label="Place to set" options={KINDS} chosen={editing.kind} onChoose={editing.edit} />
      <PlaceSearch editing={editing} />
      {places.use().map((place) => (
        <SavedPlace key={place.kind} place={place} onRemove={editing.remove} />
      ))}
    </>
  );
}
