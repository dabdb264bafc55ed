import type { BoardModule } from '@Types/boardModule';

import { calendar } from './Calendar';
import { commute } from './Commute';
import { markets } from './Markets';
import { news } from './News';
import { weather } from './Weather';

/** Every module, in the order of a fresh install. */
export const MODULES: BoardModule[] = [weather, commute, news, markets, calendar];

export const MODULE_PAGES = MODULES.flatMap(({ settings }) => settings ?? []);
