import { createContext, use } from 'react';

import type { BoardModule } from '@Types/boardModule';

/** What the Board gives to a module's card and tile. */
export interface ModuleSlot {
  module: BoardModule;
  /** A tile scrolls to its card; a card's heading opens its menu. */
  activate: () => void;
}

export const ModuleSlotContext = createContext<ModuleSlot | undefined>(undefined);

export function useModuleSlot(): ModuleSlot {
  const slot = use(ModuleSlotContext);
  if (!slot) throw new Error('Cards and tiles belong on the Board.');
  return slot;
}
