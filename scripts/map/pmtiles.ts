import { gzipSync } from 'node:zlib';
import { Compression, TileType, zxyToTileId } from 'pmtiles';

export type Tile = { x: number; y: number; data: Uint8Array };

const HEADER_BYTES = 127;
const FIRST_READ_BYTES = 16_384;

const varint = (value: number): number[] =>
  value < 128 ? [value] : [(value & 127) | 128, ...varint(value >>> 7)];

/** Writes tiles of one zoom as a PMTiles version 3 archive. The pmtiles package only reads. */
export function packPmtiles(tiles: Tile[], zoom: number, metadata: object): Buffer {
  const entries = tiles
    .map(({ x, y, data }) => ({ id: zxyToTileId(zoom, x, y), bytes: gzipSync(data, { level: 9 }) }))
    .sort((a, b) => a.id - b.id);

  const columns = [
    entries.map(({ id }, index) => id - (entries[index - 1]?.id ?? 0)),
    entries.map(() => 1), // run lengths
    entries.map(({ bytes }) => bytes.length),
    entries.map((_, index) => (index === 0 ? 1 : 0)), // offset + 1, or 0 for "follows the last"
  ];
  const directory = gzipSync(Uint8Array.from([entries.length, ...columns.flat()].flatMap(varint)));
  if (HEADER_BYTES + directory.length > FIRST_READ_BYTES) {
    throw new Error('Too many tiles for an archive without leaf directories.');
  }

  const leafDirectories = Buffer.alloc(0);
  const sections = [
    directory,
    gzipSync(JSON.stringify(metadata)),
    leafDirectories,
    Buffer.concat(entries.map(({ bytes }) => bytes)),
  ];

  const header = Buffer.alloc(HEADER_BYTES);
  let position = header.writeUInt8(3, header.write('PMTiles'));
  let sectionStart = HEADER_BYTES;
  for (const { length } of sections) {
    position = header.writeBigUInt64LE(BigInt(sectionStart), position);
    position = header.writeBigUInt64LE(BigInt(length), position);
    sectionStart += length;
  }
  // Addressed tiles, entries and distinct contents: the same, since no tile is shared.
  for (let count = 0; count < 3; count++) {
    position = header.writeBigUInt64LE(BigInt(entries.length), position);
  }
  const clustered = 1;
  for (const byte of [clustered, Compression.Gzip, Compression.Gzip, TileType.Mvt, zoom, zoom]) {
    position = header.writeUInt8(byte, position);
  }
  for (const bound of [-180, -85, 180, 85]) {
    position = header.writeInt32LE(bound * 1e7, position);
  }
  header.writeUInt8(zoom, position); // the default view's zoom; its centre stays at 0, 0

  return Buffer.concat([header, ...sections]);
}
