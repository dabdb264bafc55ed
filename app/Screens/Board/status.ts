// What the header and the footer say of the cards together.
import type { SourceStates } from '@Services/Engine/engine';
import type { BoardModule } from '@Types/boardModule';
import { uniqueBy } from '@Utils/lists';
import { joinPresent } from '@Utils/text';

const loadedSources = (modules: BoardModule[], states: SourceStates) =>
  modules
    .flatMap(({ sources }) => sources)
    .flatMap((source) => {
      const state = states[source.name];
      return state && 'payload' in state ? { ...state, remote: source.remote } : [];
    });

/** Reading the device always works, so it counts only when no module needs the network. */
export function lastRefreshedAt(modules: BoardModule[], states: SourceStates) {
  const needsNetwork = modules.some(({ sources }) => sources.some(({ remote }) => remote));
  const times = loadedSources(modules, states)
    .filter(({ remote }) => remote || !needsNetwork)
    .map(({ updatedAt }) => updatedAt);
  return times.length > 0 ? Math.max(...times) : undefined;
}

/** Names the cards whose last load failed, for which the header's time does not hold. */
export function behindText(modules: BoardModule[], states: SourceStates) {
  const isBehind = ({ sources }: BoardModule) =>
    sources.slice(-1).some(({ name }) => {
      const state = states[name];
      return state && 'retry' in state && state.retry;
    });
  const [first, ...others] = modules.filter(isBehind);
  // More names would take a second line, and move every card.
  return first && `${first.title} ${others.length > 0 ? `+${others.length}` : 'is'} behind`;
}

/** What fits one line of the header on a small phone. */
const LINE_LENGTH = 40;

export function statusLine(refreshed: string | undefined, behind: string | undefined) {
  const line = (time: string) => joinPresent(' · ', time, behind);
  if (!refreshed) return line('Not refreshed yet');
  const whole = line(`Last refreshed ${refreshed}`);
  return whole.length <= LINE_LENGTH ? whole : line(`As of ${refreshed}`);
}

export const creditsOf = (modules: BoardModule[], states: SourceStates) =>
  uniqueBy(
    loadedSources(modules, states).flatMap(
      ({ remote, payload }) => remote?.creditOf?.(payload) ?? [],
    ),
    ({ text }) => text,
  );
