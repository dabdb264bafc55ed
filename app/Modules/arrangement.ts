import * as z from 'zod/mini';

import { notify } from '@Services/notices';
import { storedValue } from '@Services/Storage/storedValue';
import type { BoardModule } from '@Types/boardModule';
import { byPosition, moveItem, uniqueBy, withPositions } from '@Utils/lists';
import { lenientList, storedPosition } from '@Utils/schemas';

import { MODULES } from './registry';

export interface ModuleSetting {
  module: BoardModule;
  enabled: boolean;
}

const storedSettingSchema = z.object({
  id: z.string(),
  enabled: z.catch(z.boolean(), true),
  position: storedPosition,
});

/** Drops unknown and repeated modules, and adds missing ones at the end, switched on. */
function repair(stored: z.infer<typeof storedSettingSchema>[]) {
  const known = stored
    .filter(({ id }) => MODULES.some((module) => module.id === id))
    .sort(byPosition);
  const defaults = MODULES.map(({ id }) => ({ id, enabled: true }));
  return withPositions(uniqueBy([...known, ...defaults], ({ id }) => id));
}

const saved = storedValue({
  key: 'modules',
  version: 2,
  format1Key: 'modules',
  schema: lenientList(storedSettingSchema, repair),
  initial: [],
});

const resolve = (stored: ReturnType<typeof repair>): ModuleSetting[] =>
  stored.flatMap(({ id, enabled }) =>
    MODULES.filter((module) => module.id === id).map((module) => ({ module, enabled })),
  );

export const getArrangement = () => resolve(saved.get());
export const useArrangement = () => resolve(saved.use());

export const shownModules = (settings: ModuleSetting[]) =>
  settings.filter(({ enabled }) => enabled).map(({ module }) => module);

export const saveArrangement = (settings: ModuleSetting[]) =>
  saved.set(withPositions(settings.map(({ module, enabled }) => ({ id: module.id, enabled }))));

export const switchModule = (module: BoardModule, enabled: boolean) =>
  saveArrangement(
    getArrangement().map((setting) => (setting.module === module ? { module, enabled } : setting)),
  );

export function hideModule(module: BoardModule) {
  switchModule(module, false);
  notify(`${module.title} is hidden`, () => switchModule(module, true));
}

/** Moves a card among the shown ones. Hidden modules keep their positions. */
export function moveShownModule(from: number, to: number) {
  const settings = getArrangement();
  const shown = moveItem(
    settings.filter(({ enabled }) => enabled),
    from,
    to,
  );
  saveArrangement(settings.flatMap((setting) => (setting.enabled ? shown.splice(0, 1) : setting)));
}

export function resetArrangement() {
  const before = saved.get();
  const isDefault = before.every(({ id, enabled }, place) => enabled && id === MODULES[place]?.id);
  if (isDefault) return notify('Modules are already at the default');
  saved.set(repair([]));
  notify('Modules are back to the default', () => saved.set(before));
}
