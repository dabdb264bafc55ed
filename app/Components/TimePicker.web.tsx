import { useState } from 'react';

import { CARD_PADDING, RADIUS } from '@Constants/metrics';
import { TEXT_VARIANTS } from '@Constants/typography';
import { themedStyles, useTheme } from '@Hooks/useTheme';

import { Icon } from './Icon';
import { RowText } from './ListRow';
import { Row } from './Row';
import type { TimePickerProps } from './TimePicker';

export function TimePicker({ label, value, onChange, testID }: TimePickerProps) {
  const { scheme, colors } = useTheme();
  // The field reports nothing while one of its parts is blank, and must not be refilled meanwhile.
  const [incomplete, setIncomplete] = useState(false);
  return (
    <Row gap={12} style={useStyles().row}>
      <Icon name="alarm-outline" />
      <RowText title={label} />
      <input
        type="time"
        aria-label={label}
        data-testid={testID}
        value={incomplete ? '' : (value ?? '')}
        onChange={({ target }) => {
          setIncomplete(!target.value);
          if (target.value) onChange(target.value);
        }}
        onBlur={() => setIncomplete(false)}
        style={{
          fontFamily: TEXT_VARIANTS.body.fontFamily,
          fontSize: TEXT_VARIANTS.body.fontSize,
          minHeight: 48,
          border: 0,
          background: 'none',
          color: colors.text,
          colorScheme: scheme,
        }}
      />
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { paddingHorizontal: CARD_PADDING, borderRadius: RADIUS, backgroundColor: colors.card },
}));
