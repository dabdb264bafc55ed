// The browser's own elements, which cost a first frame far less than `Text` and `View`.
import { FACES } from '@Constants/typography';

import type { GlyphProps, PatchProps } from './leaves';

const GLYPH = { position: 'relative', userSelect: 'none', WebkitUserSelect: 'none' } as const;

export const Glyph = ({ size, color, children }: GlyphProps) => (
  <span aria-hidden style={{ ...GLYPH, font: `${size}px/1 ${FACES.icons}`, width: size, color }}>
    {children}
  </span>
);

export const Patch = (style: PatchProps) => <div style={style} />;
