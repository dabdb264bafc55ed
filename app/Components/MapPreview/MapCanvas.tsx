import { Camera, Map as MapView } from '@maplibre/maplibre-react-native';
import { useAssets } from 'expo-asset';

import worldTiles from '@Assets/Map/world.pmtiles';
import { useTheme } from '@Hooks/useTheme';
import type { Point } from '@Utils/geo';

import { mapStyle } from './mapStyle';

export function MapCanvas({ latitude, longitude, zoom }: Point & { zoom: number }) {
  const { colors } = useTheme();
  // MapLibre cannot read ranges from inside an Android package, so the tiles go to a file first.
  const [assets] = useAssets(worldTiles);
  const tilesUri = assets?.[0]?.localUri;

  return (
    tilesUri && (
      <MapView
        mapStyle={mapStyle(tilesUri, colors)}
        // Unlike the default surface, a texture is clipped by the parent's rounded corners.
        androidView="texture"
        attribution={false}
        logo={false}
        compass={false}
      >
        <Camera center={[longitude, latitude]} zoom={zoom} duration={0} />
      </MapView>
    )
  );
}
