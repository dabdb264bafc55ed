/** Room for the stroke and the dot at the line's end. */
const CHART_INSET = 5;

export interface ChartBox {
  values: number[];
  baseline: number | undefined;
  width: number;
  height: number;
}

/** Spaces the values evenly, so that nights and weekends leave no gaps. */
export function plot({ values, baseline, width, height }: ChartBox) {
  const all = baseline === undefined ? values : [...values, baseline];
  const low = Math.min(...all);
  const span = Math.max(...all) - low;
  const yOf = (value: number) =>
    CHART_INSET + (span === 0 ? 0.5 : 1 - (value - low) / span) * (height - 2 * CHART_INSET);
  const step = (width - CHART_INSET) / Math.max(1, values.length - 1);
  return {
    step,
    points: values.map((value, index) => ({ x: index * step, y: yOf(value) })),
    baselineY: baseline === undefined ? undefined : yOf(baseline),
  };
}
