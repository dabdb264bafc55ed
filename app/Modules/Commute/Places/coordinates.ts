import type { Point } from '@Utils/geo';

// Degrees, with optional minutes and seconds, and the hemisphere on either side.
const ANGLE = String.raw`([+-]?\d+(?:\.\d+)?)(?:\s*°(?:\s*(\d+(?:\.\d+)?)\s*'(?:\s*(\d+(?:\.\d+)?)\s*")?)?)?`;
const axis = (hemispheres: string) =>
  String.raw`([${hemispheres}])?\s*${ANGLE}\s*([${hemispheres}])?`;
const PAIR = new RegExp(String.raw`^${axis('NS')}[,;\s]+${axis('EW')}$`, 'i');

const LINK = /^(?:geo|https?):/i;
const DEGREES = String.raw`([+-]?\d+\.\d+)`;
/** The ways in which map links name a point: its pin, and failing that the middle of the map. */
const IN_LINK = [
  // Earlier pairs are places that were looked at before.
  `^.*!3d${DEGREES}!4d${DEGREES}`,
  `[?&]mlat=${DEGREES}&mlon=${DEGREES}`,
  `(?:[?&](?:q|query|coordinate|destination|daddr)=|/(?:place|search)/)${DEGREES},[\\s+]*${DEGREES}`,
  `(?:^geo:|[@=])${DEGREES},[\\s+]*${DEGREES}`,
  `#map=[\\d.]+/${DEGREES}/${DEGREES}`,
].map((pattern) => new RegExp(pattern, 'i'));
const ESCAPED = /%(?:2C|21|20)/gi;

const DECORATION = /\b(?:lat|latitude|lng|lon|long|longitude)\b[:=]?|[()[\]\u200e\u200f]/gi;
const DECIMAL_COMMA = /(\d),(\d+)/g;

function pairInLink(link: string) {
  const plain = link.replace(ESCAPED, decodeURIComponent);
  const found = IN_LINK.map((pattern) => pattern.exec(plain)).find((match) => match);
  return found ? `${found[1]}, ${found[2]}` : undefined;
}

/** Takes away what differs between the apps and sites that coordinates are copied from. */
function tidy(typed: string): string {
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
export function parseCoordinates(typed: string): Point | 'outOfRange' | 'bareLink' | undefined {
  const text = LINK.test(typed.trim()) ? pairInLink(typed.trim()) : tidy(typed);
  if (text === undefined) return 'bareLink';
  // Whole numbers alone are far too coarse for a place, and could be part of an address.
  const parts = /[.°]/.test(text) && PAIR.exec(text);
  if (!parts) return undefined;

  const latitude = degreesOf(parts.slice(1, 6));
  const longitude = degreesOf(parts.slice(6));
  return Math.abs(latitude) > 90 || Math.abs(longitude) > 180
    ? 'outOfRange'
    : { latitude, longitude };
}
