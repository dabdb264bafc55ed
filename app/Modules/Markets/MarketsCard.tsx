import { useCallback, useState } from 'react';

import { PillButton } from '@Components/Buttons';
import { CardFrame } from '@Components/CardFrame';
import { Prompt } from '@Components/Prompt';
import { goTo } from '@Services/navigator';
import { watchlist } from './watchlist';

import { AssetPager, PAGER_HEIGHT } from './AssetPager';
import { SessionNote } from './SessionNote';
import { watchStarterAssets } from './starterAssets';
import { useQuotes } from './useQuotes';

/** The page follows its asset through a reorder, and falls to a neighbour when it is removed. */
function useCurrentPage(symbols: string[]) {
  const [page, setPage] = useState({ symbol: symbols[0], index: 0 });
  const found = symbols.indexOf(page.symbol ?? '');
  const index = found >= 0 ? found : Math.max(0, Math.min(page.index, symbols.length - 1));
  if (page.index !== index || page.symbol !== symbols[index])
    setPage({ symbol: symbols[index], index });

  const showPage = useCallback(
    (next: number) => setPage({ symbol: watchlist.get()[next]?.symbol, index: next }),
    [],
  );
  return { index, showPage };
}

export function MarketsCard() {
  const { assets, all, stateOf } = useQuotes();
  const { index, showPage } = useCurrentPage(assets.map(({ symbol }) => symbol));
  const current = stateOf(assets[index]?.symbol ?? '');
  const shown = 'payload' in current ? current : undefined;

  return (
    <CardFrame<unknown>
      state={shown ?? all}
      height={PAGER_HEIGHT}
      accessory={
        shown?.payload && <SessionNote quote={shown.payload} stale={shown.status === 'stale'} />
      }
      setup={
        <Prompt message="Watch indices, currencies and commodities">
          <PillButton
            testID="markets-starter"
            title="Add S&P 500, EUR/USD and Gold"
            onPress={watchStarterAssets}
          />
          <PillButton kind="quiet" title="Choose assets" onPress={() => goTo('Assets')} />
        </Prompt>
      }
    >
      {() => <AssetPager assets={assets} index={index} showPage={showPage} />}
    </CardFrame>
  );
}
