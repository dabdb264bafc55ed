import type { Point } from '@Utils/geo';

// Degrees, with optional minutes and seconds, as map apps copy them.
const ANGLE = String.raw`([+-]?\d+(?:\.\d+)?)\s*(?:°\s*(?:(\d+(?:\.\d+)?)\s*['′’]\s*(?:(\d+(?:\.\d+)?)\s*["″”])?)?)?\s*`;
const PAIR = new RegExp(
  String.raw`^(?:geo:)?\(?\s*${ANGLE}([NS])?\s*[,;\s]\s*${ANGLE}([EW])?\s*\)?$`,
  'i',
);
const DECIMAL_COMMAS = /^[+-]?\d+,\d+[,;\s]+[+-]?\d+,\d+$/;

function degreesOf([degrees = '', minutes = '0', seconds = '0', hemisphere = '']: (
  string | undefined
)[]) {
  const size = Math.abs(Number(degrees)) + Number(minutes) / 60 + Number(seconds) / 3600;
  return degrees.startsWith('-') || /[SW]/i.test(hemisphere) ? -size : size;
}

/** Undefined for text that is not a pair of coordinates, such as the postcode "114 55". */
export function parseCoordinates(typed: string): Point | 'outOfRange' | undefined {
  const plain = typed.trim().replaceAll('−', '-');
  const text = DECIMAL_COMMAS.test(plain) ? plain.replace(/(\d),(\d+)/g, '$1.$2') : plain;
  const parts = /[.,°]/.test(text) && PAIR.exec(text);
  if (!parts) return undefined;

  const latitude = degreesOf(parts.slice(1, 5));
  const longitude = degreesOf(parts.slice(5));
  return Math.abs(latitude) > 90 || Math.abs(longitude) > 180
    ? 'outOfRange'
    : { latitude, longitude };
}
