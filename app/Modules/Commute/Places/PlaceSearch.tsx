import { type PlaceSuggestion, placeSuggestionsSchema } from '@morning-board/contract';
import { useEffect, useRef, useState } from 'react';

import { Banner } from '@Components/Banner';
import { CreditLink } from '@Components/CreditLink';
import { Label } from '@Components/Label';
import { ListRow } from '@Components/ListRow';
import { SearchField } from '@Components/SearchField';
import { StateView } from '@Components/StateView';
import { useBackendQuery } from '@Hooks/useBackendQuery';
import { useDebounced } from '@Hooks/useDebounced';
import { useHealth } from '@Hooks/useHealth';
import { getFromBackend } from '@Services/Backend/client';
import { loadChunk } from '@Services/chunks';
import { currentPoint, locationPermission } from '@Services/Device/location';
import { obtain } from '@Services/Device/permissions';
import { type Point, pointText } from '@Utils/geo';

import { parseCoordinates } from './coordinates';

const SEARCH_LIMITS = {
  towns: 'This server finds towns and postcodes only.',
  none: 'This server has no place search.',
};

async function describe(point: Point): Promise<PlaceSuggestion> {
  // A browser that is offline may not have the towns yet.
  const towns = await loadChunk('towns').catch(() => undefined);
  return { ...point, addressText: towns?.describePoint(point) ?? pointText(point) };
}

interface PlaceSearchProps {
  label: string;
  /** Returns the reason when the place is refused. */
  onChoose: (place: PlaceSuggestion) => string | undefined;
}

export function PlaceSearch({ label, onChoose }: PlaceSearchProps) {
  const [text, setText] = useState('');
  const [problem, setProblem] = useState<string>();
  const [locating, setLocating] = useState(false);
  const health = useHealth();
  const pasted = parseCoordinates(text);

  // A fix can arrive after the screen has closed, or the data was deleted.
  const open = useRef(false);
  useEffect(() => {
    open.current = true;
    return () => void (open.current = false);
  }, []);

  function choose(place: PlaceSuggestion) {
    if (!open.current) return;
    const refusal = onChoose(place);
    setProblem(refusal);
    if (!refusal) setText('');
  }

  async function chooseCurrentLocation() {
    setLocating(true);
    try {
      if (await obtain(locationPermission)) choose(await describe(await currentPoint('street')));
      else setProblem('Location access is off. Allow it, or search instead.');
    } catch {
      setProblem('Could not find your location. Try again, or search instead.');
    }
    setLocating(false);
  }

  return (
    <>
      <SearchField
        label={label}
        text={text}
        onChange={(typed) => {
          setText(typed);
          setProblem(undefined);
        }}
      />
      {problem && <Banner icon="alert-circle" tone="down" text={problem} />}
      {pasted === 'outOfRange' && (
        <Banner
          icon="alert-circle"
          tone="down"
          text="Latitude comes first and runs to 90; longitude runs to 180."
        />
      )}
      {typeof pasted === 'object' && (
        <ListRow
          icon="pin-outline"
          title="Use these coordinates"
          detail={pointText(pasted)}
          onPress={() => describe(pasted).then(choose)}
        />
      )}
      {!pasted && text.trim().length > 1 && <Suggestions text={text.trim()} onChoose={choose} />}
      <ListRow
        icon="navigate-outline"
        tone="link"
        title={locating ? 'Finding you…' : 'Use current location'}
        disabled={locating}
        onPress={chooseCurrentLocation}
      />
      {health?.placeSearch && health.placeSearch !== 'addresses' && (
        <Label variant="note" tone="muted">
          {SEARCH_LIMITS[health.placeSearch]} For an exact spot, use your current location or paste
          coordinates from a map.
        </Label>
      )}
    </>
  );
}

function Suggestions({
  text,
  onChoose,
}: {
  text: string;
  onChoose: (place: PlaceSuggestion) => void;
}) {
  const query = useDebounced(text, 300);
  const credit = useHealth()?.placeCredit;
  // Each query has a key of its own, so a late reply cannot replace a newer one.
  const state = useBackendQuery(
    query ? ['places', query] : null,
    (signal) => getFromBackend('/places', placeSuggestionsSchema, { params: { q: query }, signal }),
    { provider: 'Place search' },
  );
  return (
    <StateView state={state} height={52}>
      {(suggestions) => (
        <>
          {suggestions.length === 0 && (
            <Label tone="muted">No places match “{query}”. Check the spelling.</Label>
          )}
          {suggestions.map((place, index) => (
            <ListRow
              key={index}
              icon="location-outline"
              title={place.addressText}
              onPress={() => onChoose(place)}
            />
          ))}
          <CreditLink credit={credit} />
        </>
      )}
    </StateView>
  );
}
