import type { Point } from '@Utils/geo';

// Degrees, with optional minutes and seconds, and the hemisphere on either side.
const ANGLE = String.raw`([+-]?\d+(?:\.\d+)?)(?:\s*°(?:\s*(\d+(?:\.\d+)?)\s*'(?:\s*(\d+(?:\.\d+)?)\s*")?)?)?`;
const axis = (hemispheres: string) =>
  String.raw`([${hemispheres}])?\s*${ANGLE}\s*([${hemispheres}])?`;
const PAIR = new RegExp(String.raw`^${axis('NS')}[,;\s]+${axis('EW')}$`, 'i');

const IN_LINK = /^(?:geo:|https?:.*?[@=])([+-]?\d+\.\d+),\s*([+-]?\d+\.\d+)/i;
const DECORATION = /\b(?:lat|latitude|lng|lon|long|longitude)\b[:=]?|[()[\]\u200e\u200f]/gi;
const DECIMAL_COMMA = /(\d),(\d+)/g;

/** Takes away what differs between the apps and sites that coordinates are copied from. */
function tidy(typed: string): string {
  const linked = IN_LINK.exec(typed.trim().replace(/%2C/gi, ','));
  if (linked) return `${linked[1]}, ${linked[2]}`;

  const text = typed
    .replace(DECORATION, '')
    .replace(/[−–]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’]/g, "'")
    .replace(/[″”]|''/g, '"')
    .trim();
  const hasDecimalCommas = !text.includes('.') && text.match(DECIMAL_COMMA)?.length === 2;
  return hasDecimalCommas ? text.replace(DECIMAL_COMMA, '$1.$2') : text;
}

function degreesOf(parts: (string | undefined)[]) {
  const [before = '', degrees = '', minutes = '0', seconds = '0', after = ''] = parts;
  const size = Math.abs(Number(degrees)) + Number(minutes) / 60 + Number(seconds) / 3600;
  return /[-SW]/i.test(before + degrees + after) ? -size : size;
}

/** Undefined for text that is not a pair of coordinates, such as the postcode "114 55". */
export function parseCoordinates(typed: string): Point | 'outOfRange' | undefined {
  const text = tidy(typed);
  // Whole numbers alone are far too coarse for a place, and could be part of an address.
  const parts = /[.°]/.test(text) && PAIR.exec(text);
  if (!parts) return undefined;

  const latitude = degreesOf(parts.slice(1, 6));
  const longitude = degreesOf(parts.slice(6));
  return Math.abs(latitude) > 90 || Math.abs(longitude) > 180
    ? 'outOfRange'
    : { latitude, longitude };
}
