import { useSafeAreaInsets } from 'react-native-safe-area-context';
import * as z from 'zod/mini';

import { useWindow } from '@Hooks/useWindow';
import { useFromStore } from '@Services/Storage/store';
import { storedValue } from '@Services/Storage/storedValue';
import type { BoardModule } from '@Types/boardModule';

import { columnsAt, flowInto, openWithin } from '../columns';

/** The header, a banner and the credits. */
const ROOM_AROUND_CARDS = 110;
const SLIM_HEIGHT = 40;

const openCards = storedValue({
  key: 'openCards',
  version: 1,
  schema: z.record(z.string(), z.boolean()),
  initial: {},
});

export const setCardOpen = ({ id }: BoardModule, open: boolean) =>
  openCards.set({ ...openCards.get(), [id]: open });

export interface PlacedCard {
  module: BoardModule;
  open: boolean;
  unavailable: string | undefined;
}

export function useBoardLayout(modules: BoardModule[]) {
  const { width, height, fontScale } = useWindow();
  const { top, bottom } = useSafeAreaInsets();
  const choices = openCards.use();
  const describe = (module: BoardModule) => {
    const unavailable = module.unavailable?.();
    const heightWhen = (open: boolean) =>
      (unavailable ? SLIM_HEIGHT : module.height(open)) * fontScale;
    return { unavailable, closedHeight: heightWhen(false), openHeight: heightWhen(true) };
  };
  // Modules work these out from their own stored values.
  useFromStore(() => JSON.stringify(modules.map(describe)));

  const { count, ...widths } = columnsAt(width);
  const room = count > 1 ? height - top - bottom - ROOM_AROUND_CARDS : -Infinity;
  const cards = modules.map((module) => ({
    module,
    chosen: choices[module.id],
    ...describe(module),
  }));
  const columns = flowInto(count, cards).map((column): PlacedCard[] => {
    const open = openWithin(room, column);
    return column.map((card, index) => ({ ...card, open: open[index] === true }));
  });
  return { columns, ...widths };
}
