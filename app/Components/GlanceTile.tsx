import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@Constants/metrics';
import { tint, type Tone } from '@Constants/palette';
import { useModuleSlot } from '@Contexts/moduleSlot';
import { useTheme } from '@Hooks/useTheme';
import type { IconName } from '@Types/icon';
import type { ModuleState } from '@Types/moduleState';

import { Icon } from './Icon';
import { Label } from './Label';
import { Touchable } from './Touchable';

/** A module's one number and one word. */
interface Glance {
  value?: string;
  word: string;
  tone?: Tone;
  icon?: IconName;
}

const WITHOUT_DATA = { needsSetup: 'Set up', loading: 'Loading', error: 'No data' };

interface GlanceTileProps<Payload> {
  state: ModuleState<Payload>;
  children?: (payload: Payload) => Glance;
}

export function GlanceTile<Payload>({ state, children }: GlanceTileProps<Payload>) {
  const { module, activate: showCard } = useModuleSlot();
  const { colors } = useTheme();
  const glance =
    'payload' in state ? children?.(state.payload) : { word: WITHOUT_DATA[state.status] };
  const { value, word, tone, icon }: Partial<Glance> = glance ?? {};
  const stale = state.status === 'stale';

  return (
    <Touchable
      testID={`glance-${module.id}`}
      aria-label={[module.title, value, word, stale && 'stale'].filter(Boolean).join(', ')}
      onPress={showCard}
      style={[styles.tile, { backgroundColor: tint(colors[module.accent]) }]}
    >
      <Icon name={icon ?? module.icon} size={16} tone={module.accent} />
      <Label
        variant="strong"
        tone={value ? tone : 'muted'}
        numberOfLines={1}
        style={value !== undefined && value.length > 6 && styles.longValue}
      >
        {value ?? '–'}
      </Label>
      <Label variant="caption" tone="muted" numberOfLines={1} style={styles.word}>
        {word}
      </Label>
      {stale && (
        <View style={styles.staleMark}>
          <Icon name="time-outline" size={13} tone="warning" />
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
    gap: 2,
    paddingVertical: 8,
    paddingHorizontal: 2,
    borderRadius: RADIUS,
  },
  longValue: { fontSize: 14 },
  word: { fontSize: 11.5 },
  staleMark: { position: 'absolute', top: 6, right: 6 },
});
