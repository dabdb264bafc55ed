import { type Asset, MAX_WATCHED_ASSETS } from '@morning-board/contract';
import { useCallback, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton, LinkButton } from '@Components/Buttons';
import { RowText } from '@Components/ListRow';
import { Page } from '@Components/Page';
import type { DragListHandle } from '@Components/Reorder/DragList';
import { ReorderList } from '@Components/Reorder/ReorderList';
import { ScrollBody } from '@Components/Screen';
import { SearchField } from '@Components/SearchField';
import { SectionTitle } from '@Components/SectionTitle';
import { GUTTER, TOUCH_TARGET } from '@Constants/metrics';
import { useDebounced } from '@Hooks/useDebounced';

import { setWatchlist, type WatchedAsset, watchlist } from '../watchlist';
import { Catalogue, SearchResults } from './Catalogue';
import { detailOf, findIn, toggleAsset } from './watching';

const CATALOGUE_PAUSE_MS = 120;
/** Longer, so that half-typed words stay away from the provider. */
const PROVIDER_PAUSE_MS = 350;

const symbolOf = ({ symbol }: WatchedAsset) => symbol;

/**
 * The watched list stands above the catalogue, so a tick would push every row down. From the first
 * tick it therefore keeps its rows, until the user comes back to it.
 */
function useSteadyRows(assets: WatchedAsset[]) {
  const [held, setHeld] = useState<WatchedAsset[]>();
  const tick = useCallback((asset: Asset) => {
    const before = watchlist.get();
    setHeld((rows) => rows ?? before);
    toggleAsset(asset);
  }, []);
  const rows = held ?? assets;
  return {
    rows,
    unlisted: assets.filter((asset) => !findIn(rows, asset)),
    tick,
    catchUp: () => setHeld(undefined),
  };
}

export function AssetsScreen() {
  const assets = watchlist.use();
  const { rows, unlisted, tick, catchUp } = useSteadyRows(assets);
  const [text, setText] = useState('');
  const query = useDebounced(text.trim(), CATALOGUE_PAUSE_MS);
  const hasPaused = useDebounced(text.trim(), PROVIDER_PAUSE_MS) === query;
  const list = useRef<DragListHandle>(null);
  const hasScrolled = useRef(false);

  function search(typed: string) {
    setText(typed);
    catchUp();
  }

  function showList() {
    search('');
    list.current?.scrollTo(0);
  }

  function followScroll(offset: number) {
    if (offset <= 0 && hasScrolled.current) catchUp();
    hasScrolled.current = offset > 0;
  }

  function reorder(order: WatchedAsset[]) {
    setWatchlist([...order.filter((row) => findIn(assets, row)), ...unlisted]);
    catchUp();
  }

  function renderControl(row: WatchedAsset) {
    const isWatched = findIn(assets, row) !== undefined;
    return (
      <IconButton
        title={`${isWatched ? 'Remove' : 'Add'} ${row.displayName}`}
        icon={isWatched ? 'remove-circle-outline' : 'add-circle-outline'}
        tone={isWatched ? 'down' : 'link'}
        onPress={() => {
          toggleAsset(row, row.position);
          catchUp();
        }}
      />
    );
  }

  return (
    <Page title="Assets">
      <View style={styles.top}>
        <SearchField label="Search assets" text={text} onChange={search} />
        <View style={styles.count}>
          <SectionTitle text={`Watching ${assets.length} of ${MAX_WATCHED_ASSETS}`}>
            {(query ? assets : unlisted).length > 0 && (
              <LinkButton title="Show" aria-label="Show watched assets" onPress={showList} />
            )}
          </SectionTitle>
        </View>
      </View>
      {query ? (
        <ScrollBody>
          <SearchResults query={query} hasPaused={hasPaused} onToggle={toggleAsset} />
        </ScrollBody>
      ) : (
        <ReorderList
          ref={list}
          name="asset"
          items={rows}
          keyOf={symbolOf}
          titleOf={({ displayName }) => displayName}
          renderContent={(row) => (
            <RowText
              title={row.displayName}
              detail={detailOf(row)}
              tone={findIn(assets, row) ? 'text' : 'muted'}
            />
          )}
          renderControl={renderControl}
          onReorder={reorder}
          onScroll={followScroll}
          footer={<Catalogue onToggle={tick} />}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  top: { paddingHorizontal: GUTTER },
  // As tall without its button as with it.
  count: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
});
