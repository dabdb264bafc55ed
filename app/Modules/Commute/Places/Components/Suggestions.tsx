import { type PlaceSuggestion, placeSuggestionsSchema } from '@morning-board/contract';

import { CreditLink } from '@Components/CreditLink';
import { Label } from '@Components/Label';
import { ListRow } from '@Components/ListRow';
import { StateView } from '@Components/StateView';
import { useBackendQuery } from '@Hooks/useBackendQuery';
import { useDebounced } from '@Hooks/useDebounced';
import { useHealth } from '@Hooks/useHealth';
import { getFromBackend } from '@Services/Backend/client';

interface SuggestionsProps {
  text: string;
  findsStreets: boolean;
  onChoose: (place: PlaceSuggestion) => void;
}

export function Suggestions({ text, findsStreets, onChoose }: SuggestionsProps) {
  const query = useDebounced(text, 300);
  const credit = useHealth()?.placeCredit;
  // Each query has a key of its own, so a late reply cannot replace a newer one.
  const state = useBackendQuery(
    query ? ['places', query] : null,
    (signal) => getFromBackend('/places', placeSuggestionsSchema, { params: { q: query }, signal }),
    { provider: 'Place search' },
  );
  const noMatch = findsStreets
    ? `No places match “${query}”. Check the spelling.`
    : `No town or postcode matches “${query}”, and this server cannot find streets. Try the town, or use your current location.`;

  return (
    <StateView state={state} height={52}>
      {(suggestions) => (
        <>
          {suggestions.length === 0 && <Label tone="muted">{noMatch}</Label>}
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
