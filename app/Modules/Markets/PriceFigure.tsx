import { StyleSheet } from 'react-native';

import { Label } from '@Components/Label';

/** A price cannot wrap, and at this scale ten characters still fit the narrowest phone. */
export const SCALE_LIMIT = { maxFontSizeMultiplier: 1.5 };

export interface PriceFigureProps {
  text: string;
  /** Smaller than usual, for a long price. */
  fontSize?: number;
}

export const PriceFigure = ({
  text,
  fontSize,
  unseen,
}: PriceFigureProps & { unseen?: boolean }) => (
  <Label
    variant="figure"
    {...SCALE_LIMIT}
    style={[!!fontSize && { fontSize }, unseen && styles.unseen]}
  >
    {text}
  </Label>
);

const styles = StyleSheet.create({ unseen: { opacity: 0 } });
