import { MINUTE } from '../util/time';
import { offsetOfZone } from './zones';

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
/** As Unix and Java print a date: "Mon Jul 6 08:00:00 CEST 2026". */
const YEAR_LAST = /(\p{L}{3} \d\d?) (\d\d?:\d\d.*) (\d{4})$/u;
const CLOCK =
  /^(t|,? (at |- )?)(?<hour>\d\d?):(?<minute>\d\d)(:(?<second>\d\d)([.,](?<fraction>\d+))?)? ?((?<half>[ap])\.?m\b\.?)? ?(?<zone>.*)$/;

/** The instant that `text` names on the day that starts at `midnight` in UTC. */
function readClock(text: string, midnight: number) {
  if (!text) return midnight;
  const {
    hour,
    minute,
    second = 0,
    fraction = 0,
    half,
    zone = '',
  } = CLOCK.exec(text)?.groups ?? {};
  if (!hour || Number(hour) > 24 || Number(minute) > 59) return undefined;
  const hours = half ? (Number(hour) % 12) + (half === 'p' ? 12 : 0) : Number(hour);
  const minutes = hours * 60 + Number(minute);
  const wallTime = midnight + minutes * MINUTE + Math.round(Number(`${second}.${fraction}`) * 1000);
  const offset = offsetOfZone(zone, wallTime);
  return offset === undefined ? undefined : wallTime - offset * MINUTE;
}

/**
 * Reads a date as publishers write them. `Date.parse` rejects most zone names, reads a date with
 * no zone in the server's own, and finds dates in text that has none. Here no zone means UTC.
 */
export function readFeedDate(written: string): number | undefined {
  const line = written.trim().slice(0, 100).toLowerCase().replace(/\s+/g, ' ');
  const text = line.replace(YEAR_LAST, '$1 $3 $2');
  const match = DATE_FORMS.map((form) => form.exec(text)).find(Boolean);
  if (!match) return undefined;

  const { year = '', month = '', day } = match.groups ?? {};
  const monthIndex = Number(month) ? Number(month) - 1 : MONTHS.findIndex((m) => m.test(month));
  const century = year.length > 2 ? 0 : Number(year) < 70 ? 2000 : 1900;
  const midnight = new Date(Date.UTC(century + Number(year), monthIndex, Number(day)));
  if (midnight.getUTCMonth() !== monthIndex) return undefined;
  return readClock(text.slice(match.index + match[0].length), midnight.getTime());
}
