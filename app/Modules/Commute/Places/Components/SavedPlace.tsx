import { View } from 'react-native';

import { IconButton } from '@Components/Buttons';
import { Choices } from '@Components/Choices';
import { RowText } from '@Components/ListRow';
import { Row } from '@Components/Row';
import { CARD_PADDING, RADIUS } from '@Constants/metrics';
import { useChunk } from '@Hooks/useChunk';
import { themedStyles } from '@Hooks/useTheme';
import { type Place, savePlace } from '@Services/Saved/places';

const DESTINATION_LABELS = ['Work', 'School'].map((label) => ({ value: label, title: label }));

interface SavedPlaceProps {
  place: Place;
  onRemove: (place: Place) => void;
}

export function SavedPlace({ place, onRemove }: SavedPlaceProps) {
  const styles = useStyles();
  const MapPreview = useChunk('towns').code?.MapPreview;
  return (
    <>
      <View style={styles.frame}>
        <Row style={styles.heading}>
          <RowText title={place.label} detail={place.addressText} />
          <IconButton
            title={`Remove ${place.label}`}
            icon="trash-outline"
            tone="down"
            onPress={() => onRemove(place)}
          />
        </Row>
        <View style={styles.map}>
          {MapPreview && (
            <MapPreview latitude={place.latitude} longitude={place.longitude} label={place.label} />
          )}
        </View>
      </View>
      {place.kind === 'destination' && (
        <Choices
          label="Kind of destination"
          options={DESTINATION_LABELS}
          chosen={place.label}
          onChoose={(label) => savePlace({ ...place, label })}
        />
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    marginTop: 4,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.line,
    overflow: 'hidden',
  },
  heading: { paddingLeft: CARD_PADDING, paddingRight: 4, paddingVertical: 2 },
  map: { height: 160, backgroundColor: colors.card },
}));
