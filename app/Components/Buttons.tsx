import { TOUCH_TARGET } from '@Constants/metrics';
import { tint, type Tone } from '@Constants/palette';
import { themedStyles } from '@Hooks/useTheme';
import type { IconName } from '@Types/icon';

import { Icon } from './Icon';
import { Label } from './Label';
import { Touchable, type TouchableProps } from './Touchable';

const PILL_TEXT = { primary: 'onButton', quiet: 'link', plain: 'text', danger: 'down' } as const;

interface ButtonProps extends TouchableProps {
  title: string;
}

interface PillButtonProps extends ButtonProps {
  kind?: keyof typeof PILL_TEXT;
}

export function PillButton({ title, kind = 'primary', style, ...touchable }: PillButtonProps) {
  const styles = useStyles();
  return (
    <Touchable {...touchable} style={[styles.centred, styles.pill, styles[kind], style]}>
      <Label variant="strong" tone={PILL_TEXT[kind]} style={styles.title}>
        {title}
      </Label>
    </Touchable>
  );
}

export function LinkButton({ title, style, ...touchable }: ButtonProps) {
  return (
    <Touchable {...touchable} style={[useStyles().centred, style]}>
      <Label variant="heading" tone="link">
        {title}
      </Label>
    </Touchable>
  );
}

interface IconButtonProps extends ButtonProps {
  icon: IconName;
  tone?: Tone;
}

export function IconButton({ title, icon, tone, ...touchable }: IconButtonProps) {
  return (
    <Touchable {...touchable} aria-label={title} style={useStyles().centred}>
      <Icon name={icon} size={24} tone={tone} />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  centred: { alignItems: 'center', justifyContent: 'center' },
  pill: { borderRadius: TOUCH_TARGET, paddingHorizontal: 20, paddingVertical: 6, maxWidth: '100%' },
  title: { textAlign: 'center' },
  primary: { backgroundColor: colors.button },
  quiet: { borderWidth: 1, borderColor: colors.link },
  plain: { backgroundColor: colors.card },
  danger: { backgroundColor: tint(colors.down) },
}));
