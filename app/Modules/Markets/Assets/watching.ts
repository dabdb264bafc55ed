import { type Asset, MAX_WATCHED_ASSETS } from '@morning-board/contract';

import { notify } from '@Services/notices';
import { unwatchAsset, watchAsset, type WatchedAsset, watchlist } from '../watchlist';

export const detailOf = ({ detail, kind }: Asset) =>
  detail ?? (kind === 'commodity' ? 'Futures' : undefined);

function add(asset: Asset, position?: number) {
  if (watchAsset(asset, position) === 'full') {
    notify(
      `You can watch up to ${MAX_WATCHED_ASSETS} assets. Remove one to add ${asset.displayName}.`,
    );
  }
}

export function removeWithUndo(asset: WatchedAsset) {
  unwatchAsset(asset);
  notify(`Removed ${asset.displayName}`, () => add(asset, asset.position));
}

export function toggleAsset(asset: Asset) {
  const watched = watchlist.get().find(({ symbol }) => symbol === asset.symbol);
  if (watched) removeWithUndo(watched);
  else add(asset);
}
