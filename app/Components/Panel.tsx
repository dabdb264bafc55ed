import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CARD_PADDING, RADIUS } from '@Constants/metrics';
import { themedStyles } from '@Hooks/useTheme';

export function Panel({ children }: { children: ReactNode }) {
  return <View style={useStyles().panel}>{children}</View>;
}

const useStyles = themedStyles((colors) => ({
  panel: { gap: 8, padding: CARD_PADDING, borderRadius: RADIUS, backgroundColor: colors.card },
}));
