import { Banner } from '@Components/Banner';
import { Label } from '@Components/Label';
import { ListRow } from '@Components/ListRow';
import { MAX_QUERY_LENGTH, SearchField } from '@Components/SearchField';
import { useHealth } from '@Hooks/useHealth';
import { pointText } from '@Utils/geo';

import { parseCoordinates } from '../coordinates';
import type { PlacesEditing } from '../hooks/usePlacesEditor';
import { Suggestions } from './Suggestions';

/** A map link names its pin last, after several hundred characters. */
const MAX_LINK_LENGTH = 2000;

const SEARCH_LIMITS = {
  addresses: undefined,
  towns: 'This server finds towns and postcodes only.',
  none: 'This server has no place search.',
};

const UNREADABLE = {
  outOfRange: 'Latitude comes first and runs to 90; longitude runs to 180.',
  bareLink: 'This link holds no coordinates. Open it, and copy the coordinates of its pin.',
};

export function PlaceSearch({ editing }: { editing: PlacesEditing }) {
  const { kind, text, locating } = editing;
  const limit = SEARCH_LIMITS[useHealth()?.placeSearch ?? 'addresses'];
  const pasted = parseCoordinates(text);
  const query = text.trim().slice(0, MAX_QUERY_LENGTH);
  const problem = editing.problem ?? (typeof pasted === 'string' && UNREADABLE[pasted]);

  return (
    <>
      <SearchField
        label={`Search for your ${kind}`}
        text={text}
        onChange={editing.type}
        maxLength={MAX_LINK_LENGTH}
      />
      {problem && <Banner icon="alert-circle" tone="down" text={problem} />}
      {typeof pasted === 'object' && (
        <ListRow
          icon="pin-outline"
          title="Use these coordinates"
          detail={pointText(pasted)}
          onPress={() => editing.choosePoint(pasted)}
        />
      )}
      {!pasted && query.length > 1 && (
        <Suggestions text={query} findsStreets={!limit} onChoose={editing.choose} />
      )}
      <ListRow
        icon="navigate-outline"
        tone="link"
        title={locating ? 'Finding you…' : 'Use current location'}
        disabled={locating}
        onPress={editing.chooseCurrentLocation}
      />
      {limit && (
        <Label variant="note" tone="muted">
          {limit} For an exact spot, use your current location or paste coordinates from a map.
        </Label>
      )}
    </>
  );
}
