import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { tint, type Tone } from '@Constants/palette';
import { useTheme } from '@Hooks/useTheme';
import type { IconName } from '@Types/icon';

import { Icon } from './Icon';
import { Label } from './Label';
import { Row } from './Row';

interface BannerProps {
  icon: IconName;
  text: string;
  tone?: Tone;
  /** One low line, for the Board. */
  slim?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children?: ReactNode;
}

export function Banner({
  icon,
  text,
  tone = 'warning',
  slim,
  style,
  testID,
  children,
}: BannerProps) {
  const backgroundColor = tint(useTheme().colors[tone]);
  return (
    <Row
      wrap
      role="status"
      aria-live="polite"
      testID={testID}
      style={[styles.banner, { backgroundColor }, style]}
    >
      <Icon name={icon} size={slim ? 14 : 18} tone={tone} />
      <Label tone={tone} style={[styles.text, slim && styles.slim]}>
        {text}
      </Label>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: 12, paddingHorizontal: 12, flexShrink: 0 },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 100, fontSize: 14, paddingVertical: 9 },
  slim: { fontSize: 12.5, lineHeight: 16, paddingVertical: 4 },
});
