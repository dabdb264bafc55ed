import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AnimatedDigit } from 'react-native-animated-rolling-numbers';
import { useReducedMotion, withSequence, withTiming } from 'react-native-reanimated';

import { Label } from '@Components/Label';
import { Row } from '@Components/Row';
import { TEXT_VARIANTS } from '@Constants/typography';
import { useTheme } from '@Hooks/useTheme';

const ROLL_MS = 500;
/** A price cannot wrap, and at this scale ten characters still fit the narrowest phone. */
const MAX_SCALE = 1.5;

/**
 * A price whose changed digits roll. A rolling digit is ten texts, so only those digits are
 * wheels, and only while they turn.
 */
export function PriceLine({ text, unit }: { text: string; unit?: string }) {
  const [settled, setSettled] = useState(text);
  const [height, setHeight] = useState(0);
  const rolling = !useReducedMotion() && settled !== text && height > 0;
  useEffect(() => {
    if (settled === text) return;
    const timer = setTimeout(() => setSettled(text), ROLL_MS + 100);
    return () => clearTimeout(timer);
  }, [settled, text]);

  return (
    <Row wrap gap={4} style={styles.line}>
      <View>
        <Label
          variant="figure"
          maxFontSizeMultiplier={MAX_SCALE}
          onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
          style={rolling && styles.unseen}
        >
          {text}
        </Label>
        {rolling && <Wheels key={text} from={settled} to={text} height={height} />}
      </View>
      <Label variant="caption" tone="muted">
        {unit}
      </Label>
    </Row>
  );
}

function Wheels({ from, to, height }: { from: string; to: string; height: number }) {
  const textStyle = [TEXT_VARIANTS.figure, { color: useTheme().colors.text }];
  return (
    <View aria-hidden testID="rolling-price" style={styles.wheels}>
      {[...to].map((character, index) => {
        const before = from.at(index - to.length) ?? '';
        return before !== character && /^\d\d$/.test(before + character) ? (
          <AnimatedDigit
            key={index}
            value={character}
            height={height}
            textStyle={textStyle}
            textProps={{ maxFontSizeMultiplier: MAX_SCALE }}
            entering={undefined}
            layout={undefined}
            animateToNewValue={(digit) =>
              withSequence(
                withTiming(-Number(before), { duration: 0 }),
                withTiming(-digit, { duration: ROLL_MS }),
              )
            }
          />
        ) : (
          <Label key={index} variant="figure" maxFontSizeMultiplier={MAX_SCALE}>
            {character}
          </Label>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'baseline' },
  unseen: { opacity: 0 },
  wheels: { position: 'absolute', flexDirection: 'row' },
});
