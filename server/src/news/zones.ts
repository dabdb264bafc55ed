import { MINUTE, offsetMinutes, zoneNamed } from '../util/time';

/** Hours east of UTC. Where a name is shared, RFC 822's meaning wins, then the larger audience. */
// prettier-ignore
const ABBREVIATIONS = new Map(Object.entries({
  Z: 0, UT: 0, UTC: 0, GMT: 0, WET: 0, WEST: 1, BST: 1, CET: 1, CEST: 2, CEDT: 2, MET: 1, MEST: 2,
  MEZ: 1, MESZ: 2, SEČ: 1, SELČ: 2, EET: 2, EEST: 3, OEZ: 2, OESZ: 3, MSK: 3, МСК: 3, MSD: 4,
  TRT: 3, FET: 3, CVT: -1, AZOT: -1, AZOST: 0, WAT: 1, CAT: 2, SAST: 2, EAT: 3, MUT: 4, SCT: 4,
  RET: 4, IDT: 3, IRST: 3.5, IRDT: 4.5, GST: 4, AZT: 4, GET: 4, SAMT: 4, AFT: 4.5, PKT: 5, UZT: 5,
  TJT: 5, TMT: 5, MVT: 5, YEKT: 5, IST: 5.5, SLST: 5.5, NPT: 5.75, BDT: 6, BTT: 6, KGT: 6, OMST: 6,
  MMT: 6.5, ICT: 7, WIB: 7, KRAT: 7, NOVT: 7, WITA: 8, SGT: 8, HKT: 8, PHT: 8, PHST: 8, MYT: 8,
  BNT: 8, ULAT: 8, IRKT: 8, AWST: 8, WIT: 9, JST: 9, KST: 9, TLT: 9, YAKT: 9, ACST: 9.5, ACDT: 10.5,
  AEST: 10, AEDT: 11, CHST: 10, PGT: 10, VLAT: 10, SBT: 11, NCT: 11, VUT: 11, FJT: 12, NZST: 12,
  NZDT: 13, TOT: 13, NDT: -2.5, NST: -3.5, BRST: -2, BRT: -3, ART: -3, UYT: -3, PYST: -3, CLST: -3,
  SRT: -3, GFT: -3, CLT: -4, BOT: -4, VET: -4, GYT: -4, COT: -5, PET: -5, ECT: -5, ADT: -3, AST: -4,
  EDT: -4, EST: -5, CDT: -5, CST: -6, MDT: -6, MST: -7, PDT: -7, PST: -8, HAE: -4, HNE: -5,
  AKDT: -8, AKST: -9, HDT: -9, HST: -10, HAST: -10, TAHT: -10,
}));

/** Names that leave it to the date whether it is summer. */
// prettier-ignore
const REGIONS = new Map(Object.entries({
  ET: 'America/New_York', CT: 'America/Chicago', MT: 'America/Denver', PT: 'America/Los_Angeles',
  AT: 'America/Halifax', AKT: 'America/Anchorage', HT: 'Pacific/Honolulu', UK: 'Europe/London',
  AET: 'Australia/Sydney', NZT: 'Pacific/Auckland',
}));

/** Minutes east of UTC, given what the zone's clocks show. */
type Offset = (wallTime: number) => number;

function inRegion(timeZone: string): Offset {
  const zone = zoneNamed(timeZone, NaN);
  return (wallTime) => zone(wallTime - (zone(wallTime) || 0) * MINUTE);
}

/** "Eastern Daylight Time", "Eastern Time" and their like, as this runtime knows them. */
function listLongNames() {
  const names = new Map<string, Offset>([['COORDINATED UNIVERSAL TIME', () => 0]]);
  const year = new Date().getUTCFullYear();
  for (const timeZone of Intl.supportedValuesOf('timeZone')) {
    const format = new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'long' });
    const seasons = [Date.UTC(year, 0), Date.UTC(year, 6)].map((time) => {
      const name = format.formatToParts(time).at(-1)?.value.toUpperCase() ?? '';
      names.set(name, () => zoneNamed(timeZone)(time));
      return name;
    });
    const generic = seasons.find((name) => name.includes(' STANDARD'))?.replace(' STANDARD', '');
    const changesClocks = seasons[0] !== seasons[1];
    if (generic && (changesClocks || !names.has(generic))) {
      names.set(generic, (wallTime) => inRegion(timeZone)(wallTime));
    }
  }
  return names;
}

let longNames: Map<string, Offset> | undefined;

function named(name: string, wallTime: number) {
  const hours = ABBREVIATIONS.get(name.replaceAll('.', ''));
  if (hours !== undefined) return hours * 60;
  if (name.endsWith(' TIME')) return (longNames ??= listLongNames()).get(name)?.(wallTime);
  const region = name.includes('/') ? name : REGIONS.get(name);
  return region ? inRegion(region)(wallTime) : undefined;
}

/** Minutes east of UTC for what follows a clock time. A number outranks a name beside it. */
export function offsetOfZone(written: string, wallTime: number) {
  const text = written.toUpperCase().replace(/[−–]/, '-');
  // A plus sign is often lost to URL decoding, and seconds are sometimes added.
  const [, sign = '+', digits] =
    /(?:^|[ (]|GMT|UTC?)(?<!ETC\/GMT)(?:([+-]) ?|(?=\d{4}$))(\d\d?:\d\d|\d{1,4})(?::00)?(?![\d:])/.exec(
      text,
    ) ?? [];
  const [name = '', aside = ''] = text.split(/[()[\]]/).map((part) => part.trim());
  const offset = digits
    ? offsetMinutes(sign + digits)
    : name || aside
      ? (named(name, wallTime) ?? named(aside, wallTime))
      : 0;
  return offset !== undefined && Math.abs(offset) <= 14 * 60 ? offset : undefined;
}
