import { type Asset, MAX_WATCHED_ASSETS } from '@morning-board/contract';

import { notify } from '@Services/notices';

import { unwatchAsset, watchAsset, watchlist } from '../watchlist';

export const detailOf = ({ detail, kind }: Asset) =>
  detail ?? (kind === 'commodity' ? 'Futures' : undefined);

export const findIn = <Item extends Asset>(assets: Item[], { symbol }: Asset) =>
  assets.find((asset) => asset.symbol === symbol);

function add(asset: Asset, position?: number) {
  if (watchAsset(asset, position) === 'full') {
    notify(
      `You can watch up to ${MAX_WATCHED_ASSETS} assets. Remove one to add ${asset.displayName}.`,
    );
  }
}

/** Undo works from the last removal back, so each position is right again when its turn comes. */
export function toggleAsset(asset: Asset, position?: number) {
  const watched = findIn(watchlist.get(), asset);
  if (!watched) return add(asset, position);
  unwatchAsset(watched);
  notify(`Removed ${watched.displayName}`, () => add(watched, watched.position));
}
