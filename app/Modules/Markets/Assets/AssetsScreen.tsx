import { MAX_WATCHED_ASSETS } from '@morning-board/contract';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@Components/Buttons';
import { RowText } from '@Components/ListRow';
import { Page } from '@Components/Page';
import { ReorderList } from '@Components/Reorder/ReorderList';
import { ScrollBody } from '@Components/Screen';
import { SearchField } from '@Components/SearchField';
import { SectionTitle } from '@Components/SectionTitle';
import { GUTTER } from '@Constants/metrics';
import { useDebounced } from '@Hooks/useDebounced';
import { setWatchlist, type WatchedAsset, watchlist } from '../watchlist';

import { Catalogue } from './Catalogue';
import { detailOf, removeWithUndo } from './watching';

const symbolOf = ({ symbol }: WatchedAsset) => symbol;

export function AssetsScreen() {
  const assets = watchlist.use();
  const [text, setText] = useState('');
  const query = useDebounced(text.trim(), 120);
  const count = `Watching ${assets.length} of ${MAX_WATCHED_ASSETS}`;

  return (
    <Page title="Assets">
      <View style={styles.search}>
        <SearchField label="Search assets" text={text} onChange={setText} />
      </View>
      {query ? (
        <ScrollBody>
          <SectionTitle text={count} />
          <Catalogue query={query} />
        </ScrollBody>
      ) : (
        <ReorderList
          name="asset"
          items={assets}
          keyOf={symbolOf}
          titleOf={({ displayName }) => displayName}
          renderContent={(asset) => <RowText title={asset.displayName} detail={detailOf(asset)} />}
          renderControl={(asset) => (
            <IconButton
              title={`Remove ${asset.displayName}`}
              icon="remove-circle-outline"
              tone="down"
              onPress={() => removeWithUndo(asset)}
            />
          )}
          onReorder={setWatchlist}
          header={
            <SectionTitle
              text={assets.length > 1 ? `${count} · hold and drag to reorder` : count}
            />
          }
          footer={<Catalogue query="" />}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: GUTTER, paddingBottom: 4 } });
