import { memo, useMemo } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { GlanceTile } from '@Components/GlanceTile';
import { ModuleSlotContext } from '@Contexts/moduleSlot';
import { useColumnWidth } from '@Hooks/useColumnWidth';
import { useNow } from '@Hooks/useNow';
import type { BoardModule } from '@Types/boardModule';

import { MovingSlot } from './MovingSlot';

const GAP = 6;
const MIN_TILE_WIDTH = 60;

interface GlanceRowProps {
  modules: BoardModule[];
  onShow: (id: string) => void;
}

export function GlanceRow({ modules, onShow }: GlanceRowProps) {
  const rowWidth = useColumnWidth() + GAP;
  const fitting = Math.floor(rowWidth / (MIN_TILE_WIDTH * useWindowDimensions().fontScale + GAP));
  if (modules.length === 0) return null;

  // Narrow screens and large text get even rows, such as three and two.
  const rows = Math.ceil(modules.length / Math.max(1, fitting));
  const flexBasis = Math.floor(rowWidth / Math.ceil(modules.length / rows)) - GAP;
  return (
    <View style={styles.row}>
      {modules.map((module) => (
        <MovingSlot key={module.id} style={[styles.slot, { flexBasis }]}>
          <GuardedTile module={module} onShow={onShow} />
        </MovingSlot>
      ))}
    </View>
  );
}

const GuardedTile = memo(function GuardedTile({
  module,
  onShow,
}: { module: BoardModule } & Pick<GlanceRowProps, 'onShow'>) {
  const slot = useMemo(() => ({ module, activate: () => onShow(module.id) }), [module, onShow]);
  return (
    <ModuleSlotContext value={slot}>
      {/* A tile has no room for Retry, so after a crash it tries again each minute. */}
      <ErrorBoundary
        resetKeys={[useNow()]}
        fallback={<GlanceTile state={{ status: 'error', message: '' }} />}
      >
        <module.Tile />
      </ErrorBoundary>
    </ModuleSlotContext>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  slot: { flexGrow: 1 },
});
