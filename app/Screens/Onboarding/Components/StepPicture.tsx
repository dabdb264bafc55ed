import { useState } from 'react';
import { View } from 'react-native';

import { Icon } from '@Components/Icon';
import { tint } from '@Constants/palette';
import { useTheme } from '@Hooks/useTheme';

import type { Step } from '../steps';
import { styles } from '../styles';

const SMALLEST = 56;

/** Takes only the room that the words leave, which on a small phone may be none. */
export function StepPicture({ icon, accent }: Pick<Step, 'icon' | 'accent'>) {
  const backgroundColor = tint(useTheme().colors[accent]);
  const [size, setSize] = useState(0);
  const circle = (width: number) => [
    styles.centred,
    { width, height: width, borderRadius: width / 2, backgroundColor },
  ];
  return (
    <View
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout.height)}
      style={[styles.pictureRoom, styles.centred]}
    >
      {size >= SMALLEST && (
        <View style={[styles.halo, circle(size)]}>
          <View style={circle(size * 0.73)}>
            <Icon name={icon} size={Math.round(size * 0.37)} tone={accent} />
          </View>
        </View>
      )}
    </View>
  );
}
