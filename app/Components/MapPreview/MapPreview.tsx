import { useMemo, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';

import { Label } from '@Components/Label';
import { Circle, Path, Svg } from '@Components/shapes';
import { useChunk } from '@Hooks/useChunk';
import { themedStyles, useTheme } from '@Hooks/useTheme';
import type { Point } from '@Utils/geo';

import { MAP_ZOOM } from './projection';
import { type Box, DOT_SIZE, LINE_HEIGHT, placeTownLabels, type Size } from './townLabels';

interface MapPreviewProps extends Point {
  label: string;
}

const PIN: Size = { width: 26, height: 34 };
const CREDIT: Size = { width: 170, height: LINE_HEIGHT };

const reservedBoxes = ({ width, height }: Size): Box[] => [
  { ...PIN, left: (width - PIN.width) / 2, top: height / 2 - PIN.height },
  { ...CREDIT, left: width - CREDIT.width, top: height - CREDIT.height },
];

/**
 * Draws the pin, the towns and the credit over a platform's map. They need neither the tiles nor a
 * graphics context, so they remain when the map itself fails.
 */
export function MapPreview({ latitude, longitude, label }: MapPreviewProps) {
  const MapCanvas = useChunk('map').code?.MapCanvas;
  const { colors } = useTheme();
  const styles = useStyles();
  const [size, setSize] = useState<Size>();
  const towns = useMemo(
    () => (size ? placeTownLabels({ latitude, longitude }, size, reservedBoxes(size)) : []),
    [latitude, longitude, size],
  );

  return (
    <View
      accessible
      role="img"
      aria-label={`Map of ${label}`}
      style={styles.frame}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <ErrorBoundary fallback={null}>
          {MapCanvas && <MapCanvas latitude={latitude} longitude={longitude} zoom={MAP_ZOOM} />}
        </ErrorBoundary>
        {/* These are part of the picture: larger text would cover the map that it names. */}
        {towns.map(({ name, side, box }) => (
          <View key={name} style={[styles.town, styles[side], box]}>
            {side !== 'below' && <View style={styles.dot} />}
            <Label
              variant={side === 'below' ? 'heading' : 'caption'}
              numberOfLines={1}
              maxFontSizeMultiplier={1}
            >
              {name}
            </Label>
          </View>
        ))}
        <View style={styles.pin}>
          <Svg {...PIN} viewBox="0 0 26 34">
            <Path
              d="M13 33C9 27 1 21 1 13a12 12 0 0 1 24 0c0 8-8 14-12 20z"
              fill={colors.button}
              stroke={colors.onButton}
              strokeWidth={1.5}
              strokeLinejoin="round"
            />
            <Circle cx={13} cy={13} r={4.5} fill={colors.onButton} />
          </Svg>
        </View>
        <Label variant="caption" maxFontSizeMultiplier={1} style={styles.credit}>
          Natural Earth · © GeoNames
        </Label>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { flex: 1, overflow: 'hidden', pointerEvents: 'none', backgroundColor: colors.card },
  town: { position: 'absolute', alignItems: 'center', gap: DOT_SIZE },
  right: { flexDirection: 'row' },
  left: { flexDirection: 'row-reverse' },
  below: { justifyContent: 'center' },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE, backgroundColor: colors.muted },
  pin: { position: 'absolute', left: '50%', bottom: '50%', marginLeft: -PIN.width / 2 },
  credit: { position: 'absolute', right: 10, bottom: 2, fontSize: 11 },
}));
