import { GlanceTile } from '@Components/GlanceTile';

import { describeChange, priceText } from './figures';
import { useQuotes } from './useQuotes';

export function MarketsTile() {
  const { assets, stateOf } = useQuotes();
  const [first] = assets;
  if (!first) return <GlanceTile state={{ status: 'needsSetup' }} />;
  return (
    <GlanceTile state={stateOf(first.symbol)}>
      {(quote) => {
        if (!quote) return { word: first.displayName };
        const brief = describeChange(quote, first.kind)?.brief;
        return {
          value: brief?.text ?? priceText(quote.price, first.kind),
          tone: brief?.tone,
          word: first.displayName,
        };
      }}
    </GlanceTile>
  );
}
