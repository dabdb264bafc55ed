export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const toIso = (time: number) => new Date(time).toISOString();

/** Minutes east of UTC at an instant. */
export type Zone = (time: number) => number;

const offsetFormats = new Map<string, Intl.DateTimeFormat>();

/** A zone too new for this runtime's database keeps the offset that its provider sent. */
export function zoneNamed(timeZone: string, fallbackOffsetMin = 0): Zone {
  try {
    const format =
      offsetFormats.get(timeZone) ??
      new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' });
    offsetFormats.set(timeZone, format);
    return (time) => offsetMinutes(format.format(time).split('GMT')[1] ?? '') ?? 0;
  } catch {
    return () => fallbackOffsetMin;
  }
}

/** Reads "+05:30", "-0800" or "+1". */
export function offsetMinutes(offset: string) {
  const [, sign, hours, minutes = 0] = /^([+-])(\d\d?):?(\d\d)?$/.exec(offset) ?? [];
  return sign ? (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes)) : undefined;
}

/** The calendar day of an instant in a zone, counted from 1 January 1970. */
export const dayIn = (zone: Zone, time: number) => Math.floor((time + zone(time) * MINUTE) / DAY);

export const isWeekday = (day: number) => new Date(day * DAY).getUTCDay() % 6 !== 0;
