import { MINUTE, offsetMinutes } from '../util/time';

/** Hours east of UTC. Where a name is shared, RFC 822's meaning wins, then the larger audience. */
// prettier-ignore
const ZONES: Record<string, number> = {
  Z: 0, UT: 0, UTC: 0, GMT: 0, WET: 0, WEST: 1, BST: 1, CET: 1, CEST: 2, MEZ: 1, MESZ: 2,
  EET: 2, EEST: 3, MSK: 3, TRT: 3, WAT: 1, CAT: 2, SAST: 2, EAT: 3, IDT: 3, GST: 4, PKT: 5,
  IST: 5.5, NPT: 5.75, ICT: 7, WIB: 7, SGT: 8, HKT: 8, PHT: 8, MYT: 8, AWST: 8, JST: 9, KST: 9,
  ACST: 9.5, ACDT: 10.5, AEST: 10, AEDT: 11, NZST: 12, NZDT: 13, NDT: -2.5, NST: -3.5,
  BRT: -3, ART: -3, ADT: -3, AST: -4, EDT: -4, EST: -5, CDT: -5, CST: -6, MDT: -6, MST: -7,
  PDT: -7, PST: -8, AKDT: -8, AKST: -9, HST: -10,
};

/** How month names start in English, German, Dutch, French, Italian, Spanish and Portuguese. */
const MONTHS = [
  /^(j[aä]n|gen|ene)/,
  /^f[eé][bv]/,
  /^(m[aä]a?r|mrz|mrt)/,
  /^a[pbv]r/,
  /^(ma[yig]|mei)/,
  /^(jun|juin|giu)/,
  /^(jul|juil|lug)/,
  /^(aug|ago|ao[uû])/,
  /^se[pt]/,
  /^o[cktu]t/,
  /^nov/,
  /^d[eéi][cz]/,
];

// All-numeric dates that do not start with the year, such as 01/02/2026, are ambiguous.
const DATE_FORMS = [
  /(?<year>\d{4})[-/.](?<month>\d\d?)[-/.](?<day>\d\d?)/u,
  /(?<!\d)(?<day>\d\d?)(st|nd|rd|th|\.)?[ -](de )?(?<month>\p{L}{3,})[.,]?[ -](de )?(?<year>\d{4}|\d\d)\b/u,
  /(?<month>\p{L}{3,})\.? (?<day>\d\d?)(st|nd|rd|th)?,? (?<year>\d{4})/u,
];
const CLOCK =
  /^(t|,? (at |- )?)(?<hour>\d\d?):(?<minute>\d\d)(:(?<second>\d\d)([.,](?<fraction>\d+))?)? ?((?<half>[ap])\.?m\b\.?)? ?(?<zone>.*)$/;

function zoneOffset(zone: string) {
  const name = zone.replace(/ ?\(.*\)$/, '').toUpperCase();
  if (!name) return 0;
  const hours = ZONES[name];
  return hours === undefined
    ? offsetMinutes(name.replace(/^(GMT|UTC) ?| [A-Z]+$/g, ''))
    : hours * 60;
}

/** Milliseconds from the date's midnight in UTC. */
function readClock(text: string) {
  if (!text) return 0;
  const {
    hour,
    minute,
    second = 0,
    fraction = 0,
    half,
    zone = '',
  } = CLOCK.exec(text)?.groups ?? {};
  const offset = zoneOffset(zone);
  if (!hour || offset === undefined || Number(hour) > 24 || Number(minute) > 59) return undefined;
  const hours = half ? (Number(hour) % 12) + (half === 'p' ? 12 : 0) : Number(hour);
  const minutes = hours * 60 + Number(minute) - offset;
  return minutes * MINUTE + Math.round(Number(`${second}.${fraction}`) * 1000);
}

/**
 * Reads a date as publishers write them. `Date.parse` rejects most zone names, reads a date with
 * no zone in the server's own, and finds dates in text that has none. Here no zone means UTC.
 */
export function readFeedDate(written: string): number | undefined {
  const text = written.trim().slice(0, 100).toLowerCase().replace(/\s+/g, ' ');
  const match = DATE_FORMS.map((form) => form.exec(text)).find(Boolean);
  if (!match) return undefined;

  const { year = '', month = '', day } = match.groups ?? {};
  const monthIndex = Number(month) ? Number(month) - 1 : MONTHS.findIndex((m) => m.test(month));
  const century = year.length > 2 ? 0 : Number(year) < 70 ? 2000 : 1900;
  const midnight = new Date(Date.UTC(century + Number(year), monthIndex, Number(day)));
  const clock = readClock(text.slice(match.index + match[0].length));
  const exists = midnight.getUTCMonth() === monthIndex;
  return exists && clock !== undefined ? midnight.getTime() + clock : undefined;
}
