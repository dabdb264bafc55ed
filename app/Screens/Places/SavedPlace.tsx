import { StyleSheet, View } from 'react-native';

import { IconButton } from '@Components/Buttons';
import { Choices } from '@Components/Choices';
import { deferred } from '@Components/deferred';
import { RowText } from '@Components/ListRow';
import { Panel } from '@Components/Panel';
import { Row } from '@Components/Row';
import { type Place, removePlace, savePlace } from '@Services/Saved/places';

const MapPreview = deferred(async () => (await import('./atlas')).MapPreview, { prefetch: false });

const DESTINATION_LABELS = ['Work', 'School'].map((label) => ({ value: label, title: label }));

export const SavedPlace = ({ place }: { place: Place }) => (
  <Panel>
    <Row style={styles.heading}>
      <RowText title={place.label} detail={place.addressText} />
      <IconButton
        title={`Remove ${place.label}`}
        icon="trash-outline"
        tone="down"
        onPress={() => removePlace(place.kind)}
      />
    </Row>
    <View style={styles.map}>
      <MapPreview latitude={place.latitude} longitude={place.longitude} label={place.label} />
    </View>
    {place.kind === 'destination' && (
      <Choices
        label="Kind of destination"
        options={DESTINATION_LABELS}
        chosen={place.label}
        onChoose={(label) => savePlace({ ...place, label })}
      />
    )}
  </Panel>
);

const styles = StyleSheet.create({
  heading: { marginTop: -8, marginRight: -8 },
  map: { height: 150, borderRadius: 10, overflow: 'hidden' },
});
