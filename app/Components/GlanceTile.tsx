import { use } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@Constants/metrics';
import { tint, type Tone } from '@Constants/palette';
import { TileSlotContext } from '@Contexts/moduleSlot';
import { useTheme } from '@Hooks/useTheme';
import type { IconName } from '@Types/icon';
import type { ModuleState, WithData } from '@Types/moduleState';

import { Icon } from './Icon';
import { Label } from './Label';
import { Touchable } from './Touchable';

/** A module's one number and one word. */
interface Glance {
  value?: string;
  word: string;
  tone?: Tone;
  wordTone?: Tone;
  /** Why the figure is not of this moment, which the tile marks as it does stale data. */
  tag?: string;
  icon?: IconName;
}

/** Pinned tiles must leave room for the cards, which say the same in the user's text size. */
export const TILE_SCALE_LIMIT = 1.3;
const ONE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: TILE_SCALE_LIMIT };

/** A browser cannot shrink text to fit. */
const sizeFor = (value = '') =>
  value.length > 9 ? styles.veryLong : value.length > 7 && styles.long;

const WITHOUT_DATA = { needsSetup: 'Set up', loading: 'Loading', error: 'No data' };

interface GlanceTileProps<Payload> {
  state: ModuleState<Payload>;
  children?: (payload: Payload, state: WithData<Payload>) => Glance;
}

export function GlanceTile<Payload>({ state, children }: GlanceTileProps<Payload>) {
  const slot = use(TileSlotContext);
  const { colors } = useTheme();
  if (!slot) throw new Error('Tiles belong on the Board.');
  const { module, low, showCard } = slot;
  const glance =
    'payload' in state ? children?.(state.payload, state) : { word: WITHOUT_DATA[state.status] };
  const { value, word, tone, wordTone = 'muted', tag, icon }: Partial<Glance> = glance ?? {};
  const stale = state.status === 'stale';

  return (
    <Touchable
      testID={`glance-${module.id}`}
      aria-label={[module.title, value, word, tag, stale && 'stale'].filter(Boolean).join(', ')}
      onPress={showCard}
      style={[styles.tile, low && styles.low, { backgroundColor: tint(colors[module.accent]) }]}
    >
      <View style={[styles.figure, low && styles.beside]}>
        <Icon name={icon ?? module.icon} size={low ? 14 : 16} tone={module.accent} />
        <Label
          variant="answer"
          tone={value ? tone : 'muted'}
          {...ONE_LINE}
          // "Until 14:00" wraps where it would otherwise lose its time.
          numberOfLines={2}
          style={[styles.line, sizeFor(value)]}
        >
          {value ?? '–'}
        </Label>
      </View>
      <Label variant="fine" tone={wordTone} {...ONE_LINE} style={[styles.line, styles.word]}>
        {word}
      </Label>
      {(stale || !!tag) && (
        <View style={styles.staleMark}>
          <Icon name="time-outline" size={11} tone="warning" />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 1,
    paddingVertical: 7,
    paddingHorizontal: 2,
    borderRadius: RADIUS,
  },
  low: { paddingVertical: 5, gap: 0 },
  figure: { alignItems: 'center', gap: 2, maxWidth: '100%' },
  beside: { flexDirection: 'row', gap: 4 },
  line: { flexShrink: 1, maxWidth: '100%', textAlign: 'center' },
  long: { fontSize: 13 },
  veryLong: { fontSize: 11 },
  word: { fontSize: 11.5 },
  staleMark: { position: 'absolute', top: 4, right: 5 },
});
