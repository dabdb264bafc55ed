import type { NewsSource } from '@morning-board/contract';

import type { NewsPreference } from '../preference';

const inCategories = (catalogue: NewsSource[], categories: string[]) =>
  catalogue.filter(({ category }) => categories.includes(category));

export const chosenSources = (catalogue: NewsSource[], { categories, sourceIds }: NewsPreference) =>
  inCategories(catalogue, categories).filter(
    ({ id }) => sourceIds.length === 0 || sourceIds.includes(id),
  );

/** Undefined when nothing would be left. A category goes with its last source. */
function preferenceFor(catalogue: NewsSource[], sources: NewsSource[]): NewsPreference | undefined {
  if (sources.length === 0) return undefined;
  const categories = [...new Set(sources.map(({ category }) => category))];
  const whole = sources.length === inCategories(catalogue, categories).length;
  return { categories, sourceIds: whole ? [] : sources.map(({ id }) => id) };
}

/** Switches a group of sources off if any of it is on, and otherwise on. */
export function toggleSources(
  catalogue: NewsSource[],
  preference: NewsPreference,
  group: NewsSource[],
) {
  const chosen = chosenSources(catalogue, preference);
  const others = chosen.filter((source) => !group.includes(source));
  return preferenceFor(catalogue, others.length < chosen.length ? others : [...chosen, ...group]);
}
