import { toIso } from './time';

/** Callers pass fixed words and catalogue ids, never anything from a request or a provider. */
export function warn(line: string) {
  console.error(`${toIso(Date.now())} ${line}`);
}

/** Leaves the message out, because it can quote a request or an address with a key in it. */
export function warnOfBug(where: string, error: unknown) {
  const { name, stack = '', message } = error instanceof Error ? error : new Error();
  const frames = stack.replace(message, '').match(/^ {4}at .*/gm) ?? [];
  warn([`${where}: unexpected ${name}`, ...frames].join('\n'));
}
