import type { PlaceSuggestion } from '@morning-board/contract';
import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { loadChunk } from '@Services/chunks';
import { currentPoint, locationPermission } from '@Services/Device/location';
import { obtain } from '@Services/Device/permissions';
import { getPlace, type Place, type PlaceKind } from '@Services/Saved/places';
import { type Point, pointText } from '@Utils/geo';

import { removePlaceWithUndo, setPlace } from '../changes';

const KINDS = ['home', 'destination'] as const;

const firstMissing = () => KINDS.find((kind) => !getPlace(kind));

async function describe(point: Point): Promise<PlaceSuggestion> {
  // A browser that is offline may not have the towns yet.
  const towns = await loadChunk('towns').catch(() => undefined);
  return { ...point, addressText: towns?.describePoint(point) ?? pointText(point) };
}

/** The place where the device is, or what to tell the user instead. */
async function locate(): Promise<PlaceSuggestion | string> {
  try {
    if (await obtain(locationPermission)) return await describe(await currentPoint('street'));
    return 'Location access is off. Allow it, or search instead.';
  } catch {
    return 'Could not find your location. Try again, or search instead.';
  }
}

export function usePlacesEditor() {
  const [kind, setKind] = useState<PlaceKind>(() => firstMissing() ?? 'home');
  const [text, setText] = useState('');
  const [problem, setProblem] = useState<string>();
  const [locating, setLocating] = useState(false);
  const warned = useRef(false);

  /** The answer that is awaited. Whatever the user does next, leaving too, makes it unwanted. */
  const awaited = useRef<Promise<unknown>>(undefined);
  useEffect(() => () => void (awaited.current = undefined), []);

  function startOver() {
    awaited.current = undefined;
    warned.current = false;
    setLocating(false);
    setProblem(undefined);
  }

  function choose(spot: PlaceSuggestion) {
    startOver();
    const refusal = setPlace(kind, spot);
    if (refusal) return setProblem(refusal);
    Keyboard.dismiss();
    setText('');
    setKind(firstMissing() ?? kind);
  }

  async function chooseWhenKnown(answer: Promise<PlaceSuggestion | string>) {
    awaited.current = answer;
    const spot = await answer;
    if (awaited.current !== answer) return;
    if (typeof spot !== 'string') return choose(spot);
    startOver();
    setProblem(spot);
  }

  function edit(other: PlaceKind) {
    startOver();
    setKind(other);
  }

  return {
    kind,
    text,
    problem,
    locating,
    edit,
    choose,
    choosePoint: (point: Point) => chooseWhenKnown(describe(point)),
    chooseCurrentLocation() {
      startOver();
      setLocating(true);
      void chooseWhenKnown(locate());
    },
    type(typed: string) {
      startOver();
      setText(typed);
    },
    remove(place: Place) {
      removePlaceWithUndo(place);
      edit(place.kind);
    },
    /** False the first time that leaving would drop a place, which it then says. */
    mayLeave() {
      if (warned.current || (!locating && text.trim() === '')) return true;
      warned.current = true;
      const remedy = locating ? 'Wait for your location' : 'Pick a match';
      setProblem(`Your ${kind} is not saved yet. ${remedy}, or press Done again to go without.`);
      return false;
    },
  };
}

export type PlacesEditing = ReturnType<typeof usePlacesEditor>;
