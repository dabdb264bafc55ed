import { createContext, use } from 'react';

import type { BoardModule } from '@Types/boardModule';
import type { NamedAction } from '@Utils/actions';

/** What the Board gives to a module's card. */
export interface ModuleSlot {
  module: BoardModule;
  /** The card's outer width, in whole points. */
  width: number;
  /** Whether the card has its open size. */
  open: boolean;
  toggle: () => void;
  openMenu: () => void;
  /** Holding the heading lifts the card where it can be dragged, and otherwise opens the menu. */
  onHold: () => void;
  /** What the menu offers, for a screen reader. */
  actions: NamedAction[];
}

export const ModuleSlotContext = createContext<ModuleSlot | undefined>(undefined);

export function useModuleSlot(): ModuleSlot {
  const slot = use(ModuleSlotContext);
  if (!slot) throw new Error('Cards belong on the Board.');
  return slot;
}

/** What the Board gives to a module's tile. */
export interface TileSlot {
  module: BoardModule;
  /** Tiles in two rows are lower, with the icon beside the figure. */
  low: boolean;
  showCard: () => void;
}

export const TileSlotContext = createContext<TileSlot | undefined>(undefined);
