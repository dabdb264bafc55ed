import { type Asset, ASSET_GROUPS, assetSchema } from '@morning-board/contract';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { LinkButton } from '@Components/Buttons';
import { Label } from '@Components/Label';
import { CheckRow } from '@Components/ListRow';
import { Panel } from '@Components/Panel';
import { Prompt } from '@Components/Prompt';
import { SectionTitle } from '@Components/SectionTitle';
import { StateView } from '@Components/StateView';
import { useBackendQuery } from '@Hooks/useBackendQuery';
import { getFromBackend } from '@Services/Backend/client';
import { payloadOf } from '@Utils/payloads';
import { lenientList } from '@Utils/schemas';

import { watchlist } from '../watchlist';
import { detailOf, findIn } from './watching';

const ROWS_AT_FIRST = 8;
const HINT = 'Search for any share, fund or coin, or try “gold in euros a gram”.';

/** An asset of a kind that only a later release knows is left out. */
const assetsSchema = lenientList(assetSchema);

function useAssets(q: string | null, scope: 'catalogue' | 'provider') {
  return useBackendQuery(
    q === null ? null : ['assets', scope, q],
    (signal) => getFromBackend('/assets', assetsSchema, { params: q ? { q, scope } : {}, signal }),
    { provider: 'The search for shares, funds and coins' },
  );
}

interface ListProps {
  onToggle: (asset: Asset) => void;
}

export const Catalogue = memo(function Catalogue({ onToggle }: ListProps) {
  return (
    <View style={styles.list}>
      <Note text={HINT} />
      <StateView state={useAssets('', 'catalogue')} height={160}>
        {(assets) => <Groups assets={assets} onToggle={onToggle} />}
      </StateView>
    </View>
  );
});

interface SearchResultsProps extends ListProps {
  query: string;
  /** Typing has stopped, so the text may go to the provider. */
  hasPaused: boolean;
}

/** The provider's matches come later, and so go below the catalogue's, where they move no row. */
export function SearchResults({ query, hasPaused, onToggle }: SearchResultsProps) {
  const listed = useAssets(query, 'catalogue');
  const found = useAssets(hasPaused ? query : null, 'provider');
  const more = payloadOf(found)?.filter((asset) => !findIn(payloadOf(listed) ?? [], asset));

  return (
    <StateView state={listed} height={160}>
      {(assets) => (
        <View key={query} style={styles.list}>
          <Groups assets={assets} onToggle={onToggle} />
          {more && <Groups assets={more} after={assets} onToggle={onToggle} />}
          {found.status === 'error' ? (
            <Panel>
              <StateView state={found} height={0} />
            </Panel>
          ) : (
            !more && <Note text="Searching for more…" />
          )}
          {assets.length === 0 && more?.length === 0 && (
            <Panel>
              <Prompt message={`Nothing matches “${query}”`} detail={HINT} />
            </Panel>
          )}
        </View>
      )}
    </StateView>
  );
}

const Note = ({ text }: { text: string }) => (
  <Label variant="note" tone="muted" style={styles.note}>
    {text}
  </Label>
);

const groupOf = ({ kind }: Asset) => ASSET_GROUPS[kind];

/** Groups come in the order of their best match. */
function Groups({
  assets,
  after = [],
  onToggle,
}: ListProps & { assets: Asset[]; after?: Asset[] }) {
  return [...new Set(assets.map(groupOf))].map((title) => (
    <Group
      key={title}
      title={after.map(groupOf).includes(title) ? `${title}, continued` : title}
      assets={assets.filter((asset) => groupOf(asset) === title)}
      onToggle={onToggle}
    />
  ));
}

function Group({ title, assets, onToggle }: ListProps & { title: string; assets: Asset[] }) {
  const [showsAll, setShowsAll] = useState(false);
  const isCut = !showsAll && assets.length > ROWS_AT_FIRST + 1;
  return (
    <>
      <SectionTitle text={title} />
      {(isCut ? assets.slice(0, ROWS_AT_FIRST) : assets).map((asset) => (
        <CatalogueRow key={asset.symbol} asset={asset} onToggle={onToggle} />
      ))}
      {isCut && (
        <LinkButton
          title={`Show all ${assets.length}`}
          aria-label={`Show all ${assets.length}: ${title}`}
          onPress={() => setShowsAll(true)}
        />
      )}
    </>
  );
}

const CatalogueRow = memo(function CatalogueRow({ asset, onToggle }: ListProps & { asset: Asset }) {
  return (
    <CheckRow
      title={asset.displayName}
      detail={detailOf(asset)}
      checked={watchlist.useSelected((all) => findIn(all, asset) !== undefined)}
      onPress={() => onToggle(asset)}
    />
  );
});

const styles = StyleSheet.create({
  list: { gap: 8 },
  note: { paddingHorizontal: 4, paddingTop: 6 },
});
