import { writeFileSync } from 'node:fs';
import { packPmtiles } from './map/pmtiles';
import { cutTiles, LAYERS, TILE_ZOOM } from './map/tiles';
import { packTowns } from './map/towns';

const OUTPUT = new URL('../app/Assets/Map/', import.meta.url);

const archive = packPmtiles(cutTiles(), TILE_ZOOM, {
  attribution: 'Natural Earth',
  vector_layers: LAYERS.map((id) => ({ id, fields: {} })),
});

writeFileSync(new URL('world.pmtiles', OUTPUT), archive);
writeFileSync(new URL('towns.json', OUTPUT), `${JSON.stringify(packTowns(), null, 2)}\n`);
