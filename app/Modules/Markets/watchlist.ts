import { type Asset, assetSchema, MAX_WATCHED_ASSETS } from '@morning-board/contract';
import * as z from 'zod/mini';

import { storedValue } from '@Services/Storage/storedValue';
import { byPosition, uniqueBy, withPositions } from '@Utils/lists';
import { lenientList, storedPosition } from '@Utils/schemas';

const storedAssetSchema = z.extend(assetSchema, { position: storedPosition });

export type WatchedAsset = Asset & { position: number };

const tidy = (assets: Asset[]): WatchedAsset[] =>
  withPositions(uniqueBy(assets, ({ symbol }) => symbol).slice(0, MAX_WATCHED_ASSETS));

export const watchlist = storedValue({
  key: 'assets',
  version: 2,
  format1Key: 'assets',
  schema: lenientList(storedAssetSchema, (assets) => tidy(assets.sort(byPosition))),
  initial: [],
});

export const setWatchlist = (assets: Asset[]) => watchlist.set(tidy(assets));

export function watchAsset(asset: Asset, position = MAX_WATCHED_ASSETS): 'added' | 'full' {
  const others: Asset[] = watchlist.get().filter(({ symbol }) => symbol !== asset.symbol);
  if (others.length >= MAX_WATCHED_ASSETS) return 'full';
  setWatchlist([...others.slice(0, position), asset, ...others.slice(position)]);
  return 'added';
}

export const unwatchAsset = (asset: Asset) =>
  setWatchlist(watchlist.get().filter(({ symbol }) => symbol !== asset.symbol));
