import { memo, useMemo } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';

import { GlanceTile, TILE_SCALE_LIMIT } from '@Components/GlanceTile';
import { CARD_GAP, GUTTER } from '@Constants/metrics';
import { type TileSlot, TileSlotContext } from '@Contexts/moduleSlot';
import { useNow } from '@Hooks/useNow';
import { useWindow } from '@Hooks/useWindow';
import type { BoardModule } from '@Types/boardModule';

import { MovingSlot } from './MovingSlot';

const GAP = 5;
const MIN_TILE_WIDTH = 65;

interface GlanceRowProps {
  modules: BoardModule[];
  width: number;
  onShow: (module: BoardModule) => void;
}

export function GlanceRow({ modules, width, onShow }: GlanceRowProps) {
  const scale = Math.min(useWindow().fontScale, TILE_SCALE_LIMIT);
  const rowWidth = width - 2 * GUTTER + GAP;
  const fitting = Math.max(1, Math.floor(rowWidth / (MIN_TILE_WIDTH * scale + GAP)));

  // Narrow screens and large text get even rows, such as three and two.
  const rows = Math.ceil(modules.length / fitting);
  const flexBasis = Math.floor(rowWidth / Math.ceil(modules.length / rows)) - GAP;
  return (
    <View style={styles.row}>
      {modules.map((module) => (
        <MovingSlot key={module.id} style={[styles.slot, { flexBasis }]}>
          <GuardedTile module={module} low={rows > 1} onShow={onShow} />
        </MovingSlot>
      ))}
    </View>
  );
}

const GuardedTile = memo(function GuardedTile({
  module,
  low,
  onShow,
}: Omit<TileSlot, 'showCard'> & Pick<GlanceRowProps, 'onShow'>) {
  const slot = useMemo(
    () => ({ module, low, showCard: () => onShow(module) }),
    [module, low, onShow],
  );
  return (
    <TileSlotContext value={slot}>
      {/* A tile has no room for Retry, so after a crash it tries again each minute. */}
      <ErrorBoundary
        resetKeys={[useNow()]}
        fallback={<GlanceTile state={{ status: 'error', message: '' }} />}
      >
        <module.Tile />
      </ErrorBoundary>
    </TileSlotContext>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: GAP,
    paddingHorizontal: GUTTER,
    paddingBottom: CARD_GAP,
  },
  slot: { flexGrow: 1, minWidth: 0 },
});
