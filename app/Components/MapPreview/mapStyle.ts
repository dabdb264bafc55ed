import type { StyleSpecification } from '@maplibre/maplibre-react-native';

import type { Theme } from '@Constants/palette';

const from = (layer: 'sea' | 'land' | 'lakes' | 'borders') => ({
  source: 'world',
  'source-layer': layer,
});

/** Has no text layers, because those would need glyph files. MapPreview draws the names. */
export function mapStyle(tilesUri: string, colors: Theme['colors']) {
  const water = { 'fill-color': colors.weather, 'fill-opacity': 0.24, 'fill-antialias': false };
  const shore = { 'line-color': colors.weather, 'line-opacity': 0.4 };

  return {
    version: 8,
    sources: { world: { type: 'vector', url: `pmtiles://${tilesUri}` } },
    layers: [
      { id: 'ground', type: 'background', paint: { 'background-color': colors.card } },
      { id: 'sea', type: 'fill', ...from('sea'), paint: water },
      // The land covers the inner half of this line, and the seams between its own pieces.
      { id: 'coast', type: 'line', ...from('land'), paint: { ...shore, 'line-width': 1.5 } },
      { id: 'land', type: 'fill', ...from('land'), paint: { 'fill-color': colors.card } },
      { id: 'lakes', type: 'fill', ...from('lakes'), paint: water },
      { id: 'shore', type: 'line', ...from('lakes'), paint: { ...shore, 'line-width': 0.75 } },
      {
        id: 'borders',
        type: 'line',
        ...from('borders'),
        paint: { 'line-color': colors.muted, 'line-opacity': 0.6, 'line-dasharray': [4, 2] },
      },
    ],
  } satisfies StyleSpecification;
}
