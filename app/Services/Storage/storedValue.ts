import { inDemo } from '@Services/Backend/demo';

import { type Declaration, type Location, type StoredValue, valueAt } from './store';

const DEMO_PREFIX = 'demo/';

interface BoardDeclaration<Value> extends Declaration<Value> {
  /** Its key in format 1, which had no namespaces: one for both boards, or one for each. */
  format1Key?: string | { live?: string; demo?: string };
}

/** The one place where the demo's data is kept apart from the user's own. */
function locate<Value>({ key, format1Key }: BoardDeclaration<Value>): Location {
  const demo = inDemo();
  const shared = typeof format1Key === 'string';
  const formerKey = shared ? format1Key : format1Key?.[demo ? 'demo' : 'live'];
  const ownKey = demo ? DEMO_PREFIX + key : key;
  if (!formerKey || formerKey === ownKey) return { key: ownKey };
  return { key: ownKey, former: { key: formerKey, shared } };
}

/** Declares a value of the board. The demo has a copy of its own. */
export const storedValue = <Value>(declaration: BoardDeclaration<Value>): StoredValue<Value> =>
  valueAt(() => locate(declaration), declaration);
