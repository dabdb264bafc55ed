import { memo, useMemo } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import type { View } from 'react-native';

import { CardFrame } from '@Components/CardFrame';
import { deferred } from '@Components/deferred';
import { RADIUS } from '@Constants/metrics';
import { ModuleSlotContext } from '@Contexts/moduleSlot';
import { themedStyles } from '@Hooks/useTheme';
import { thud } from '@Services/Device/haptics';
import { openSheet } from '@Services/sheets';
import type { BoardModule } from '@Types/boardModule';

import { MovingSlot } from './MovingSlot';

const CardMenu = deferred(async () => (await import('./CardMenu')).CardMenu);

const Crashed = ({ resetErrorBoundary }: FallbackProps) => (
  <CardFrame
    height={0}
    state={{ status: 'error', message: 'This card ran into a problem', retry: resetErrorBoundary }}
  />
);

interface CardSlotProps {
  module: BoardModule;
  /** Where the Board finds each card, to scroll to it. */
  cards: Map<string, View | null>;
}

export function CardSlot({ module, cards }: CardSlotProps) {
  return (
    <MovingSlot
      ref={(view: View | null) => void cards.set(module.id, view)}
      testID={`card-${module.id}`}
      style={useStyles().card}
    >
      <GuardedCard module={module} />
    </MovingSlot>
  );
}

const GuardedCard = memo(function GuardedCard({ module }: { module: BoardModule }) {
  const slot = useMemo(() => {
    const activate = () => {
      thud();
      openSheet(`${module.title} card`, <CardMenu module={module} />);
    };
    return { module, activate };
  }, [module]);

  return (
    <ModuleSlotContext value={slot}>
      <ErrorBoundary FallbackComponent={Crashed}>
        <module.Card />
      </ErrorBoundary>
    </ModuleSlotContext>
  );
});

const useStyles = themedStyles((colors) => ({
  card: { borderRadius: RADIUS, backgroundColor: colors.card, overflow: 'hidden' },
}));
