import { readFileSync, writeFileSync } from 'node:fs';
import { Resvg } from '@resvg/resvg-js';

const IMAGES = new URL('../app/Assets/Images/', import.meta.url);
const WEB = '../../public/icons';
const INDIGO = '#405DF0';

const mark = readFileSync(new URL('mark.svg', IMAGES), 'utf8');
const whiteMark = mark.replaceAll(/#[0-9A-F]{6}/g, '#FFFFFF');

const tile = (radius: number) =>
  `<rect width="1024" height="1024" rx="${radius}" fill="${INDIGO}"/>`;

const scaled = (drawing: string, factor: number) =>
  `<g transform="translate(512 512) scale(${factor}) translate(-512 -512)">${drawing}</g>`;

const icons = [
  { file: 'icon.png', width: 1024, drawing: tile(0) + mark },
  // Launchers may crop an adaptive icon to a circle of 66 of its 108 units.
  { file: 'adaptive-icon.png', width: 432, drawing: scaled(mark, 0.66) },
  { file: 'monochrome-icon.png', width: 432, drawing: scaled(whiteMark, 0.66) },
  { file: 'notification-icon.png', width: 96, drawing: scaled(whiteMark, 1.4) },
  { file: 'splash.png', width: 512, drawing: tile(230) + mark },
  { file: 'favicon.png', width: 96, drawing: tile(230) + scaled(mark, 1.15) },
  { file: `${WEB}/rounded-192.png`, width: 192, drawing: tile(230) + mark },
  { file: `${WEB}/rounded-512.png`, width: 512, drawing: tile(230) + mark },
  // A mask may crop this one to a circle of 80% of its width.
  { file: `${WEB}/maskable-512.png`, width: 512, drawing: tile(0) + scaled(mark, 0.85) },
  { file: `${WEB}/apple-180.png`, width: 180, drawing: tile(0) + mark },
];

for (const { file, width, drawing } of icons) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024">${drawing}</svg>`;
  const image = new Resvg(svg, { fitTo: { mode: 'width', value: width } }).render();
  writeFileSync(new URL(file, IMAGES), image.asPng());
}
