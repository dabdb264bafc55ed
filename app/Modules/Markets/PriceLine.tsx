import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Label } from '@Components/Label';
import { Row } from '@Components/Row';

import { Figure, RollingPrice } from './RollingPrice';

interface PriceLineProps {
  text: string;
  unit?: string;
  /** Digits roll only where they can be seen. */
  isInView?: () => boolean;
}

/** Plain text at rest, because a rolling digit is ten texts. */
export function PriceLine({ text, unit, isInView }: PriceLineProps) {
  const [settled, setSettled] = useState(text);
  const settle = useCallback(() => setSettled(text), [text]);
  if (settled !== text && isInView?.() === false) settle();

  return (
    <Row wrap gap={4} style={styles.line}>
      <View>
        {settled === text ? (
          <Figure text={text} />
        ) : (
          <RollingPrice key={text} from={settled} to={text} onDone={settle} />
        )}
      </View>
      <Label variant="caption" tone="muted">
        {unit}
      </Label>
    </Row>
  );
}

const styles = StyleSheet.create({ line: { alignItems: 'baseline' } });
