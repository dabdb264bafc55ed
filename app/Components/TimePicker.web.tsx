import { useState } from 'react';

import { CARD_PADDING, RADIUS } from '@Constants/metrics';
import { TEXT_VARIANTS } from '@Constants/typography';
import { themedStyles, useTheme } from '@Hooks/useTheme';

import { Icon } from './Icon';
import { Label } from './Label';
import { Row } from './Row';
import type { TimePickerProps } from './TimePicker';

export function TimePicker({ label, value, onChange, testID }: TimePickerProps) {
  const styles = useStyles();
  const { scheme, colors } = useTheme();
  // The field reports nothing while one of its parts is blank, and must not be refilled meanwhile.
  const [incomplete, setIncomplete] = useState(false);
  return (
    <Row wrap gap={12} style={styles.row}>
      <Icon name="alarm-outline" />
      <Label variant="strong" style={styles.label}>
        {label}
      </Label>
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
  label: { flexGrow: 1, maxWidth: '100%' },
  row: { paddingHorizontal: CARD_PADDING, borderRadius: RADIUS, backgroundColor: colors.card },
}));
