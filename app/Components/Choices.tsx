import { StyleSheet, View } from 'react-native';

import { PillButton } from './Buttons';

interface ChoicesProps<Value> {
  label: string;
  options: readonly { value: Value; title: string }[];
  chosen: Value;
  onChoose: (value: Value) => void;
}

export function Choices<Value extends string>({
  label,
  options,
  chosen,
  onChoose,
}: ChoicesProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(({ value, title }) => (
        <PillButton
          key={value}
          role="radio"
          aria-checked={value === chosen}
          title={title}
          kind={value === chosen ? 'primary' : 'plain'}
          onPress={() => onChoose(value)}
          style={styles.choice}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  choice: { flexGrow: 1, minWidth: 56, paddingHorizontal: 12 },
});
