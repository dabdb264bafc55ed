import { memo, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { TOUCH_TARGET } from '@Constants/metrics';
import { themedStyles, useTheme } from '@Hooks/useTheme';
import { stylePerSize } from '@Utils/styles';

import { Patch } from './leaves';
import { Touchable } from './Touchable';

const DOT = 6;

/** The room that each dot has. */
export interface DotSize {
  pitch: number;
  height: number;
}

/** Ten targets of 44 points would not fit a phone; 24 is the least that WCAG allows. */
export const FULL_DOTS: DotSize = { pitch: 24, height: TOUCH_TARGET };

export interface DotRowProps {
  labels: string[];
  index: number;
  onSelect: (index: number) => void;
  /** Each dot's test id is this with its position. */
  name: string;
  /** Smaller dots are out of the tab order, and need a larger control that does the same. */
  size?: DotSize;
  /** Draws the marker, given its style at the first dot. Without it, the marker stands at `index`. */
  renderMarker?: (style: ViewStyle[]) => ReactNode;
}

/** Page dots that need no animation library, so that a first frame can have them. */
export function DotRow({ labels, index, size = FULL_DOTS, renderMarker, ...shared }: DotRowProps) {
  const styles = useStyles();
  const { pitch, height } = size;
  const width = Math.min(18, pitch);
  const marker: ViewStyle[] = [styles.marker, { width, left: (pitch - width) / 2 }];
  return (
    <View role="tablist" style={[styles.dots, { height }]}>
      {labels.map((label, position) => (
        <Dot
          key={position}
          selected={position === index}
          {...{ label, position, pitch, height }}
          {...shared}
        />
      ))}
      {renderMarker?.(marker) ?? (
        <View
          testID="page-marker"
          style={[marker, { transform: [{ translateX: index * pitch }] }]}
        />
      )}
    </View>
  );
}

interface DotProps extends Pick<DotRowProps, 'onSelect' | 'name'>, DotSize {
  label: string;
  position: number;
  selected: boolean;
}

const Dot = memo(function Dot(props: DotProps) {
  const { label, position, selected, onSelect, name, pitch, height } = props;
  const styles = useStyles();
  const { track } = useTheme().colors;
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={selected}
      testID={`${name}-dot-${position}`}
      tabIndex={pitch < FULL_DOTS.pitch ? -1 : 0}
      onPress={() => onSelect(position)}
      style={[styles.target, wideAs(pitch), tallAs(height)]}
    >
      <Patch width={DOT} height={DOT} borderRadius={DOT / 2} backgroundColor={track} />
    </Touchable>
  );
});

const wideAs = stylePerSize((minWidth) => ({ minWidth }));
const tallAs = stylePerSize((minHeight) => ({ minHeight }));

const useStyles = themedStyles((colors) => ({
  dots: { flexDirection: 'row', alignSelf: 'center', alignItems: 'center' },
  target: { alignItems: 'center', justifyContent: 'center' },
  marker: {
    position: 'absolute',
    height: DOT,
    borderRadius: DOT / 2,
    backgroundColor: colors.link,
    pointerEvents: 'none',
  },
}));
