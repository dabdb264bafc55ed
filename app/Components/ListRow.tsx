import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CARD_PADDING, RADIUS } from '@Constants/metrics';
import type { Tone } from '@Constants/palette';
import { themedStyles } from '@Hooks/useTheme';
import type { IconName } from '@Types/icon';

import { Icon } from './Icon';
import { Label } from './Label';
import { Row } from './Row';
import { Touchable, type TouchableProps } from './Touchable';

interface RowTextProps {
  title: string;
  detail?: ReactNode;
  value?: string;
  tone?: Tone;
}

export const RowText = ({ title, detail, value, tone }: RowTextProps) => (
  <Row wrap spread style={text.block}>
    <View style={text.lines}>
      <Label variant="strong" tone={tone}>
        {title}
      </Label>
      {!!detail && (
        <Label variant="caption" tone="muted">
          {detail}
        </Label>
      )}
    </View>
    {!!value && (
      <Label variant="note" tone="muted">
        {value}
      </Label>
    )}
  </Row>
);

interface ListRowProps extends RowTextProps, Omit<TouchableProps, 'children'> {
  icon?: IconName;
  endIcon?: IconName;
  endTone?: Tone;
}

export function ListRow(props: ListRowProps) {
  const {
    icon,
    endIcon,
    endTone = 'muted',
    title,
    detail,
    value,
    tone,
    style,
    ...touchable
  } = props;
  return (
    <Touchable {...touchable} style={[useStyles().row, style]}>
      {icon && <Icon name={icon} tone={tone} />}
      <RowText title={title} detail={detail} value={value} tone={tone} />
      {endIcon && <Icon name={endIcon} tone={endTone} />}
    </Touchable>
  );
}

export const CheckRow = ({ checked, ...row }: ListRowProps & { checked: boolean }) => (
  <ListRow
    role="checkbox"
    aria-checked={checked}
    endIcon={checked ? 'checkmark-circle' : 'ellipse-outline'}
    endTone={checked ? 'link' : 'muted'}
    {...row}
  />
);

const text = StyleSheet.create({
  block: { flex: 1, paddingVertical: 8 },
  lines: { flexShrink: 1, maxWidth: '100%' },
});

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 48,
    paddingHorizontal: CARD_PADDING,
    borderRadius: RADIUS,
    backgroundColor: colors.card,
  },
}));
