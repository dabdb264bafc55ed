import { MINUTE, toIso } from './time';

let isMuted = false;

/** For `--check`, whose own lines say the same. */
export function muteWarnings() {
  isMuted = true;
}

/** Callers pass fixed words and catalogue ids, never anything from a request or a provider. */
export function warn(line: string) {
  if (!isMuted) console.error(`${toIso(Date.now())} ${line}`);
}

const warnedAt = new Map<string, number>();

/** For what any request can run into: the same line at most once a minute. */
export function warnSeldom(line: string) {
  if (performance.now() - (warnedAt.get(line) ?? -Infinity) < MINUTE) return;
  warnedAt.set(line, performance.now());
  warn(line);
}

/** Leaves the message out, because it can quote a request or an address with a key in it. */
export function warnOfBug(where: string, error: unknown) {
  const { name, stack = '', message } = error instanceof Error ? error : new Error();
  const frames = stack.replace(message, '').match(/^ {4}at .*/gm) ?? [];
  warn([`${where}: unexpected ${name}`, ...frames].join('\n'));
}
