import { useImperativeHandle, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { GUTTER } from '@Constants/metrics';

import type { CardListProps } from './CardList';

interface StillCardsProps extends CardListProps {
  onUse: (change?: { offset: number } | { touched: boolean }) => void;
}

/** The board where cards cannot be dragged: in columns, and in a browser's first frame. */
export function StillCards({
  columns,
  renderCard,
  header,
  footer,
  ref,
  onUse,
  ...scroller
}: StillCardsProps) {
  const scrollView = useRef<ScrollView>(null);
  useImperativeHandle(ref, () => ({
    scrollTo(y, animated) {
      onUse({ offset: y });
      scrollView.current?.scrollTo({ y, animated });
    },
  }));
  return (
    <ScrollView
      ref={scrollView}
      testID="board"
      showsVerticalScrollIndicator={false}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => onUse({ offset: nativeEvent.contentOffset.y })}
      onTouchStart={() => onUse({ touched: true })}
      onTouchEnd={() => onUse({ touched: false })}
      onTouchCancel={() => onUse({ touched: false })}
      onFocus={() => onUse()}
      contentContainerStyle={scroller.contentStyle}
      refreshControl={scroller.refreshControl}
    >
      {header}
      <View style={styles.columns}>
        {columns.map((column, index) => (
          <View key={index}>{column.map((card) => renderCard(card))}</View>
        ))}
      </View>
      {footer}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', justifyContent: 'center', gap: GUTTER },
});
