const SIDES = ['top', 'right', 'bottom', 'left'];

/** The library measures only after the first paint, which would then jump. */
export function firstFrameMetrics() {
  const root = document.documentElement;
  root.style.scrollPadding = SIDES.map((side) => `env(safe-area-inset-${side}, 0px)`).join(' ');
  const style = getComputedStyle(root);
  const inset = (side: string) => parseFloat(style.getPropertyValue(`scroll-padding-${side}`)) || 0;
  return {
    frame: { x: 0, y: 0, width: innerWidth, height: innerHeight },
    insets: Object.fromEntries(SIDES.map((side) => [side, inset(side)])),
  };
}
