import { memo } from 'react';

import { tint, type Tone } from '@Constants/palette';
import { useTheme } from '@Hooks/useTheme';
import { type ChartBox, plot } from '@Utils/chart';

import { Circle, Path, Svg } from './shapes';

/** Below this height a chart is a sparkline, and is drawn finer. */
const SPARKLINE_HEIGHT = 60;

/** A price line over its dotted baseline. */
export const Chart = memo(function Chart({ tone, ...box }: ChartBox & { tone: Tone }) {
  const { colors } = useTheme();
  const { points, baselineY } = plot(box);
  const end = points.at(-1);
  if (!end || points.length < 2) return null;

  const stroke = box.height < SPARKLINE_HEIGHT ? 1.6 : 2;
  const line = `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
  return (
    <Svg width={box.width} height={box.height} aria-hidden>
      <Path d={`${line}V${box.height}H0Z`} fill={tint(colors[tone])} />
      {baselineY !== undefined && (
        <Path d={`M0 ${baselineY}H${box.width}`} stroke={colors.muted} strokeDasharray="2 3" />
      )}
      <Path
        d={line}
        fill="none"
        stroke={colors[tone]}
        strokeWidth={stroke}
        strokeLinejoin="round"
      />
      <Circle cx={end.x} cy={end.y} r={stroke * 1.75} fill={colors[tone]} />
    </Svg>
  );
});
