import { memo } from 'react';
import { ScrollView, View } from 'react-native';

import { Icon } from '@Components/Icon';
import { Label } from '@Components/Label';
import { Touchable } from '@Components/Touchable';
import { CARD_PADDING, TOUCH_TARGET } from '@Constants/metrics';
import { useModuleSlot } from '@Contexts/moduleSlot';
import { useChunk } from '@Hooks/useChunk';
import { useNow } from '@Hooks/useNow';
import { themedStyles } from '@Hooks/useTheme';

import { dayFiguresOf } from '../dayFigures';
import { useQuoteStates } from '../useQuotes';
import { useQuoteText } from '../useQuoteText';
import type { WatchedAsset } from '../watchlist';
import { moveInState, shortNameOf, spokenMove } from '../wording';
import { STRIP_OVERHANG } from './layout';

const MAX_NAME_LENGTH = 16;
/** The targets begin this far above the rule. */
const ABOVE_RULE = 6;
const ITEM_PADDING = 7;
const NARROWEST_MOVE = 76;

interface MoveStripProps {
  assets: WatchedAsset[];
  index: number;
  onTurn: (index: number) => void;
}

/** The other assets' moves, in one line that scrolls when they are many. */
export const MoveStrip = memo(function MoveStrip({ assets, index, onTurn }: MoveStripProps) {
  const styles = useStyles();
  const [only] = assets.length === 1 ? assets : [];
  const { width } = useModuleSlot();
  // A browser's first frame leaves out those that are not in sight.
  const whole = useChunk('parts', false).code !== undefined;
  const drawn = whole
    ? assets
    : assets
        .filter(({ position }) => position !== index)
        .slice(0, Math.ceil(width / NARROWEST_MOVE));
  return (
    <View style={styles.strip}>
      <View style={styles.rule} />
      <ScrollView
        testID="markets-strip"
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.items}
      >
        {only ? (
          <DayFigures asset={only} />
        ) : (
          // Hidden rather than left out, so that a swipe builds nothing.
          drawn.map((asset) => (
            <View key={asset.symbol} style={asset.position === index && styles.hidden}>
              <Move asset={asset} onTurn={onTurn} />
            </View>
          ))
        )}
      </ScrollView>
    </View>
  );
});

const Move = memo(function Move({
  asset,
  onTurn,
}: { asset: WatchedAsset } & Pick<MoveStripProps, 'onTurn'>) {
  const styles = useStyles();
  const state = useQuoteStates()(asset.symbol);
  const now = useNow();
  const text = moveInState(asset, state, now);
  const brief = text?.change?.brief;
  const name = shortNameOf(asset);
  const isLate = text && (text.stale || text.delayed === 'warning');
  return (
    <Touchable
      testID={`markets-move-${asset.symbol}`}
      aria-label={spokenMove(asset, state, { now })}
      onPress={() => onTurn(asset.position)}
      style={styles.item}
    >
      <Label variant="line" style={styles.words}>
        {name.length > MAX_NAME_LENGTH ? `${name.slice(0, MAX_NAME_LENGTH - 1).trimEnd()}…` : name}
      </Label>
      <Label variant="cardTitle" tone={brief?.tone ?? 'muted'} style={styles.words}>
        {brief?.text ?? '–'}
      </Label>
      {isLate && <Icon name="time-outline" size={11} tone="warning" />}
    </Touchable>
  );
});

/** With no other asset, the line tells more of the one. */
function DayFigures({ asset }: { asset: WatchedAsset }) {
  const styles = useStyles();
  return dayFiguresOf(useQuoteText(asset).text?.quote, asset.kind).map(({ brief, figure }) => (
    <View key={brief} accessible style={styles.item}>
      <Label variant="fine" tone="muted">
        {brief}
      </Label>
      <Label variant="line" style={styles.words}>
        {figure}
      </Label>
    </View>
  ));
}

const useStyles = themedStyles((colors) => ({
  strip: { marginHorizontal: -CARD_PADDING, marginBottom: -STRIP_OVERHANG },
  rule: {
    position: 'absolute',
    top: ABOVE_RULE,
    left: CARD_PADDING,
    right: CARD_PADDING,
    height: 1,
    backgroundColor: colors.line,
  },
  items: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET,
    justifyContent: 'space-between',
    paddingHorizontal: CARD_PADDING - ITEM_PADDING,
  },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingTop: ABOVE_RULE - 2,
    paddingHorizontal: ITEM_PADDING,
  },
  hidden: { display: 'none' },
  words: { fontSize: 12.5, lineHeight: 16 },
}));
