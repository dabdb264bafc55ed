import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AnimatedDigit } from 'react-native-animated-rolling-numbers';
import { useReducedMotion, withSequence, withTiming } from 'react-native-reanimated';

import { Label } from '@Components/Label';
import { TEXT_VARIANTS } from '@Constants/typography';
import { useTheme } from '@Hooks/useTheme';

const ROLL_MS = 500;
/** A price cannot wrap, and at this scale ten characters still fit the narrowest phone. */
const SCALE_LIMIT = { maxFontSizeMultiplier: 1.5 };

export const Figure = ({ text, unseen }: { text: string; unseen?: boolean }) => (
  <Label variant="figure" {...SCALE_LIMIT} style={unseen && styles.unseen}>
    {text}
  </Label>
);

interface RollingPriceProps {
  from: string;
  to: string;
  onDone: () => void;
}

/** Rolls the digits that differ. The new price lies beneath, for layout and screen readers. */
export function RollingPrice({ from, to, onDone }: RollingPriceProps) {
  const textStyle = [TEXT_VARIANTS.figure, { color: useTheme().colors.text }];
  const scale = Math.min(useWindowDimensions().fontScale, SCALE_LIMIT.maxFontSizeMultiplier);
  useEffect(() => {
    const timer = setTimeout(onDone, ROLL_MS + 100);
    return () => clearTimeout(timer);
  }, [onDone]);
  if (useReducedMotion()) return <Figure text={to} />;

  return (
    <>
      <Figure text={to} unseen />
      <View aria-hidden testID="rolling-price" style={styles.wheels}>
        {[...to].map((character, index) => {
          const before = from.at(index - to.length) ?? '';
          return before !== character && /^\d\d$/.test(before + character) ? (
            <AnimatedDigit
              key={index}
              value={character}
              height={TEXT_VARIANTS.figure.lineHeight * scale}
              textStyle={textStyle}
              textProps={SCALE_LIMIT}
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
            <Figure key={index} text={character} />
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  unseen: { opacity: 0 },
  wheels: { position: 'absolute', flexDirection: 'row' },
});
