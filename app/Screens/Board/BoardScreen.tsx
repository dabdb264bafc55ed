import { useRef, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '@Components/Banner';
import { PillButton } from '@Components/Buttons';
import { Prompt } from '@Components/Prompt';
import { PullToRefresh } from '@Components/PullToRefresh';
import type { DragListHandle } from '@Components/Reorder/DragList';
import { Screen } from '@Components/Screen';
import { SpringHeight } from '@Components/SpringHeight';
import { CARD_GAP, GUTTER } from '@Constants/metrics';
import { useTheme } from '@Hooks/useTheme';
import { shownModules, useArrangement } from '@Modules/arrangement';
import { DemoBanner } from '@Modules/DemoBanner';
import { useOnline } from '@Services/Device/presence';
import { refreshBoard } from '@Services/Engine/engine';
import { goTo } from '@Services/navigator';
import type { BoardModule } from '@Types/boardModule';

import { BoardHeader } from './Components/BoardHeader';
import { CardList, type CardListProps } from './Components/CardList';
import { CardSlot } from './Components/CardSlot';
import { CreditsLine } from './Components/CreditsLine';
import { GlanceRow } from './Components/GlanceRow';
import { SlotGroup } from './Components/MovingSlot';
import { useArrangingHint } from './hooks/useArrangingHint';
import { useBoardLayout } from './hooks/useBoardLayout';
import { useOverflow } from './hooks/useOverflow';

export function BoardScreen() {
  const modules = shownModules(useArrangement());
  const { columns, cardWidth, boardWidth } = useBoardLayout(modules);
  const idsByColumn = columns.map((column) => column.map(({ module }) => module.id));
  const { overflows, measured } = useOverflow(idsByColumn, ['header', 'banners']);
  const online = useOnline();
  const { muted } = useTheme().colors;
  const { bottom } = useSafeAreaInsets();
  useArrangingHint(modules.length > 1);

  const [refreshing, setRefreshing] = useState(false);
  function refresh() {
    setRefreshing(true);
    void refreshBoard().finally(() => setRefreshing(false));
  }

  const list = useRef<DragListHandle>(null);
  async function showCard({ id }: BoardModule) {
    const column = idsByColumn.find((ids) => ids.includes(id)) ?? [];
    const offset = measured.heightOf(['banners', ...column.slice(0, column.indexOf(id))]);
    const still = await AccessibilityInfo.isReduceMotionEnabled();
    list.current?.scrollTo(offset, !still);
  }

  const renderCard: CardListProps['renderCard'] = ({ module, open, unavailable }, drag) => (
    <CardSlot
      key={module.id}
      {...{ module, open, unavailable, measured, ...drag }}
      index={modules.indexOf(module)}
      count={modules.length}
      width={cardWidth}
    />
  );

  const working = columns.flat().flatMap(({ module, unavailable }) => (unavailable ? [] : module));
  return (
    <Screen maxWidth={boardWidth}>
      <View {...measured.track('header')} collapsable={false} style={styles.header}>
        <BoardHeader modules={modules} refreshing={refreshing} onRefresh={refresh} />
      </View>
      <SlotGroup arrangement={idsByColumn.join()} style={styles.body}>
        <SpringHeight size={overflows}>
          {overflows && <GlanceRow modules={working} width={boardWidth} onShow={showCard} />}
        </SpringHeight>
        <CardList
          ref={list}
          columns={columns}
          renderCard={renderCard}
          contentStyle={{ paddingHorizontal: GUTTER, paddingBottom: bottom }}
          refreshControl={
            <PullToRefresh refreshing={refreshing} onRefresh={refresh} tintColor={muted} />
          }
          header={
            <View {...measured.track('banners')} collapsable={false}>
              <DemoBanner style={styles.banner} />
              {!online && (
                <Banner
                  slim
                  testID="offline-banner"
                  icon="cloud-offline"
                  text="You are offline. Showing saved data."
                  style={styles.banner}
                />
              )}
            </View>
          }
          footer={
            modules.length > 0 ? (
              <CreditsLine modules={modules} />
            ) : (
              <Prompt message="No modules on. Open Settings to add some.">
                <PillButton title="Open Settings" onPress={() => goTo('Settings')} />
              </Prompt>
            )
          }
        />
      </SlotGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { zIndex: 1 },
  body: { flex: 1 },
  banner: { marginBottom: CARD_GAP },
});
