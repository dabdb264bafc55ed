import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { AccessibilityInfo, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';

import { Banner } from '@Components/Banner';
import { PillButton } from '@Components/Buttons';
import { Prompt } from '@Components/Prompt';
import { Screen, useScrollPadding } from '@Components/Screen';
import { GUTTER } from '@Constants/metrics';
import { useTheme } from '@Hooks/useTheme';
import { shownModules, useArrangement } from '@Modules/arrangement';
import { SampleBanner } from '@Modules/SampleBanner';
import { useOnline, usePresence } from '@Services/Device/presence';
import { refreshBoard, refreshOnForeground, rereadDevice } from '@Services/Engine/refresh';
import { goTo } from '@Services/navigator';

import { BoardHeader } from './BoardHeader';
import { CardSlot } from './CardSlot';
import { GlanceRow } from './GlanceRow';
import { SlotGroup } from './MovingSlot';

function reportBoardShown() {
  usePresence.setState({ boardShown: true });
  void rereadDevice();
  return () => usePresence.setState({ boardShown: false });
}

export function BoardScreen() {
  const modules = shownModules(useArrangement());
  const online = useOnline();
  const { muted } = useTheme().colors;
  useFocusEffect(reportBoardShown);
  useEffect(refreshOnForeground, []);

  const [refreshing, setRefreshing] = useState(false);
  const refresh = useCallback(() => {
    setRefreshing(true);
    void refreshBoard().finally(() => setRefreshing(false));
  }, []);

  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const cards = useRef(new Map<string, View | null>()).current;
  const showCard = useCallback(
    async (id: string) => {
      const animated = !(await AccessibilityInfo.isReduceMotionEnabled());
      if (!content.current) return;
      cards
        .get(id)
        ?.measureLayout(content.current, (_x, y) =>
          scroller.current?.scrollTo({ y: y - GUTTER, animated }),
        );
    },
    [cards],
  );

  return (
    <Screen>
      <BoardHeader refreshing={refreshing} onRefresh={refresh} />
      <ScrollView
        ref={scroller}
        testID="board"
        showsVerticalScrollIndicator={false}
        contentContainerStyle={useScrollPadding()}
        refreshControl={
          <RefreshControl refreshing={refreshing} onRefresh={refresh} tintColor={muted} />
        }
      >
        <View ref={content} collapsable={false} style={styles.content}>
          <SampleBanner />
          {!online && (
            <Banner
              testID="offline-banner"
              icon="cloud-offline"
              text="You are offline. Showing saved data."
            />
          )}
          <SlotGroup style={styles.content}>
            <GlanceRow modules={modules} onShow={showCard} />
            {modules.map((module) => (
              <CardSlot key={module.id} module={module} cards={cards} />
            ))}
          </SlotGroup>
          {modules.length === 0 && (
            <Prompt message="No modules on. Open Settings to add some.">
              <PillButton title="Open Settings" onPress={() => goTo('Settings')} />
            </Prompt>
          )}
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: GUTTER } });
