import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AnimatedDigit } from 'react-native-animated-rolling-numbers';
import { useReducedMotion, withSequence, withTiming } from 'react-native-reanimated';

import { TEXT_VARIANTS } from '@Constants/typography';
import { useTheme } from '@Hooks/useTheme';
import { useWindow } from '@Hooks/useWindow';

import { PriceFigure, type PriceFigureProps, SCALE_LIMIT } from './PriceFigure';

const ROLL_MS = 500;

/** A price whose changed digits roll. At rest it is plain text, because a wheel is ten texts. */
export function RollingPrice({
  text,
  fontSize,
  inView = true,
}: PriceFigureProps & { inView?: boolean }) {
  const [settled, setSettled] = useState(text);
  const rolls = !useReducedMotion() && inView;
  if (settled !== text && !rolls) setSettled(text);
  useEffect(() => {
    if (settled === text) return;
    const timer = setTimeout(() => setSettled(text), ROLL_MS + 100);
    return () => clearTimeout(timer);
  }, [settled, text]);

  return settled === text ? (
    <PriceFigure text={text} fontSize={fontSize} />
  ) : (
    <Wheels key={text} from={settled} text={text} fontSize={fontSize} />
  );
}

/** The new price lies beneath, for layout and screen readers. */
function Wheels({ from, text: to, fontSize }: PriceFigureProps & { from: string }) {
  const textStyle = [
    TEXT_VARIANTS.figure,
    !!fontSize && { fontSize },
    { color: useTheme().colors.text },
  ];
  const scale = Math.min(useWindow().fontScale, SCALE_LIMIT.maxFontSizeMultiplier);
  return (
    <>
      <PriceFigure text={to} fontSize={fontSize} unseen />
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
            <PriceFigure key={index} text={character} fontSize={fontSize} />
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  wheels: { position: 'absolute', flexDirection: 'row' },
});
