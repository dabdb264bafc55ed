import { type Asset, assetsSchema } from '@morning-board/contract';
import { Fragment, memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { CheckRow } from '@Components/ListRow';
import { Panel } from '@Components/Panel';
import { Prompt } from '@Components/Prompt';
import { SectionTitle } from '@Components/SectionTitle';
import { StateView } from '@Components/StateView';
import { useBackendQuery } from '@Hooks/useBackendQuery';
import { getFromBackend } from '@Services/Backend/client';
import { watchlist } from '../watchlist';

import { detailOf, toggleAsset } from './watching';

const GROUP_TITLES = {
  index: 'Indices',
  fx: 'Currency pairs',
  commodity: 'Commodities',
  share: 'Shares',
  etf: 'ETFs',
  fund: 'Funds',
  crypto: 'Crypto',
};

export const Catalogue = memo(function Catalogue({ query }: { query: string }) {
  const state = useBackendQuery(['assets', query], (signal) =>
    getFromBackend('/assets', assetsSchema, { params: { q: query || undefined }, signal }),
  );
  return (
    <View style={styles.catalogue}>
      <StateView state={state} height={160}>
        {(assets) =>
          assets.length === 0 ? (
            <Panel>
              <Prompt
                message={`Nothing matches “${query}”`}
                detail="Try an index, a commodity or two currencies, such as EUR USD."
              />
            </Panel>
          ) : (
            // Groups come in the order of their best match.
            [...new Set(assets.map(({ kind }) => kind))].map((kind) => (
              <Fragment key={kind}>
                <SectionTitle text={GROUP_TITLES[kind]} />
                {assets
                  .filter((asset) => asset.kind === kind)
                  .map((asset) => (
                    <CatalogueRow key={asset.symbol} asset={asset} />
                  ))}
              </Fragment>
            ))
          )
        }
      </StateView>
    </View>
  );
});

function CatalogueRow({ asset }: { asset: Asset }) {
  const watched = watchlist.useSelected((all) => all.some(({ symbol }) => symbol === asset.symbol));
  return (
    <CheckRow
      title={asset.displayName}
      detail={detailOf(asset)}
      checked={watched}
      onPress={() => toggleAsset(asset)}
    />
  );
}

const styles = StyleSheet.create({ catalogue: { gap: 8 } });
