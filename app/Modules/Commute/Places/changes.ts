import type { PlaceSuggestion } from '@morning-board/contract';

import { notify } from '@Services/notices';
import {
  getPlace,
  MIN_METRES_APART,
  type Place,
  type PlaceKind,
  removePlace,
  savePlace,
} from '@Services/Saved/places';
import { metresBetween } from '@Utils/geo';

import { commuteSamples } from '../samples';

const FIRST_LABELS = { home: 'Home', destination: 'Work' };

const TOO_CLOSE = `Places are too close. Keep them at least ${MIN_METRES_APART} m apart.`;

/** Forgets the drives of a route that has changed. Returns the way back to the place and to them. */
function leave(place: Place, routeChanged: boolean) {
  const learned = commuteSamples.get();
  if (routeChanged) commuteSamples.set([]);
  return () => {
    if (savePlace(place) === 'tooClose') notify(TOO_CLOSE);
    else if (routeChanged) commuteSamples.set(learned);
  };
}

/** Returns the reason when the place is refused. */
export function setPlace(kind: PlaceKind, spot: PlaceSuggestion): string | undefined {
  const before = getPlace(kind);
  const label = before?.label ?? FIRST_LABELS[kind];
  if (savePlace({ ...spot, kind, label }) === 'tooClose') return TOO_CLOSE;

  // Spots too close to be two places are one place, with the same drive.
  const undo = before && leave(before, metresBetween(before, spot) >= MIN_METRES_APART);
  notify(`${label} saved`, undo);
  return undefined;
}

export function removePlaceWithUndo(place: Place) {
  removePlace(place.kind);
  notify(`Removed ${place.label}`, leave(place, true));
}
