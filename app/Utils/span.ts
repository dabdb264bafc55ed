import { MINUTE } from '@Constants/durations';

/** As a clock counts them: from 08:02:30 to 08:27 is 25 minutes. */
export const minutesUntil = (instant: number, now: number) =>
  Math.floor(instant / MINUTE) - Math.floor(now / MINUTE);

/** "25 min", "2 h" or "1 h 28 min". */
export function spanText(minutes: number) {
  const [hours, rest] = [Math.floor(minutes / 60), minutes % 60];
  if (hours === 0) return `${rest} min`;
  return rest === 0 ? `${hours} h` : `${hours} h ${rest} min`;
}
