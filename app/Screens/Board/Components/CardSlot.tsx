import { memo, useMemo } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { View } from 'react-native';

import { LinkButton } from '@Components/Buttons';
import { CardFrame } from '@Components/CardFrame';
import { CardHeading } from '@Components/CardHeading';
import { deferred } from '@Components/deferred';
import { Label } from '@Components/Label';
import { CARD_GAP, CARD_PADDING, RADIUS } from '@Constants/metrics';
import { type ModuleSlot, ModuleSlotContext } from '@Contexts/moduleSlot';
import { themedStyles } from '@Hooks/useTheme';
import { hideModule } from '@Modules/arrangement';
import { refreshBoard } from '@Services/Engine/engine';
import { openSheet } from '@Services/sheets';

import { cardActions } from '../cardActions';
import { hintGiven } from '../hooks/useArrangingHint';
import { type PlacedCard, setCardOpen } from '../hooks/useBoardLayout';
import type { Measured } from '../hooks/useOverflow';
import { MovingSlot } from './MovingSlot';

const CardMenu = deferred('CardMenu');

export function openCardMenu({ module, open, unavailable }: PlacedCard) {
  hintGiven.set(true);
  openSheet(
    `${module.title} card`,
    <CardMenu module={module} open={unavailable ? undefined : open} />,
  );
}

function Crashed({ resetErrorBoundary }: FallbackProps) {
  // It may be the data that the card cannot draw.
  const retry = () => void refreshBoard().then(resetErrorBoundary);
  return (
    <CardFrame
      height={0}
      state={{ status: 'error', message: 'This card ran into a problem', retry }}
    />
  );
}

interface CardSlotProps extends PlacedCard {
  index: number;
  count: number;
  width: number;
  measured: Measured;
  /** Absent where cards cannot be dragged. */
  lift?: () => void;
  lifted?: boolean;
}

export const CardSlot = memo(function CardSlot(props: CardSlotProps) {
  const { module, open, unavailable, index, count, width, measured, lift, lifted } = props;
  const styles = useStyles();
  const slot = useMemo((): ModuleSlot => {
    const openMenu = () => openCardMenu({ module, open, unavailable });
    return {
      module,
      width,
      open,
      toggle: () => setCardOpen(module, !open),
      openMenu,
      onHold: lift ?? openMenu,
      actions: cardActions(module, { index, count, open: unavailable ? undefined : open }),
    };
  }, [module, width, open, unavailable, index, count, lift]);

  return (
    <View {...measured.track(module.id)} collapsable={false} style={[styles.withGap, { width }]}>
      <MovingSlot testID={`card-${module.id}`} style={[styles.card, lifted && styles.lifted]}>
        <ModuleSlotContext value={slot}>
          {unavailable ? (
            <View style={styles.slim}>
              <CardHeading sentence={`${module.title} ${unavailable}`}>
                <Label variant="fine" tone="muted" aria-hidden style={styles.reason}>
                  {unavailable}
                </Label>
                <LinkButton
                  title="Hide"
                  aria-label={`Hide ${module.title}`}
                  onPress={() => hideModule(module)}
                  style={styles.hide}
                />
              </CardHeading>
            </View>
          ) : (
            <ErrorBoundary FallbackComponent={Crashed}>
              <module.Card />
            </ErrorBoundary>
          )}
        </ModuleSlotContext>
      </MovingSlot>
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  withGap: { paddingBottom: CARD_GAP },
  card: { borderRadius: RADIUS, backgroundColor: colors.card },
  lifted: {
    boxShadow: `0 8px 18px ${colors.shadow}55`,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colors.link,
  },
  slim: { paddingTop: 2, paddingBottom: 7 },
  reason: { flexShrink: 1 },
  hide: { paddingHorizontal: CARD_PADDING },
}));
