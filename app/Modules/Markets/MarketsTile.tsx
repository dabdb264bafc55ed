import { GlanceTile } from '@Components/GlanceTile';

import { useQuoteText } from './useQuoteText';
import { type WatchedAsset, watchlist } from './watchlist';
import { dayName, shortNameOf } from './wording';

export function MarketsTile() {
  const [first] = watchlist.use();
  return first ? <AssetTile asset={first} /> : <GlanceTile state={{ status: 'needsSetup' }} />;
}

/** The first asset's move, and its day or its time unless it is live. */
function AssetTile({ asset }: { asset: WatchedAsset }) {
  const { state, moment, text } = useQuoteText(asset);
  const name = shortNameOf(asset);
  return (
    <GlanceTile state={state}>
      {() => {
        if (!text) return { word: name };
        const brief = text.change?.brief;
        const isLate = text.delayed === 'warning';
        const when = text.pastDay ? dayName(text.pastDay, moment.now, 'EEE') : isLate && text.time;
        return {
          value: brief?.text ?? text.price,
          tone: brief?.tone,
          // A tile has room for some eleven letters, and the day must not be the part that is cut.
          word: when ? `${name.split(' ')[0]?.slice(0, 7)} ${when}` : name,
          ...(isLate && { tag: 'Delayed', wordTone: 'warning' }),
        };
      }}
    </GlanceTile>
  );
}
