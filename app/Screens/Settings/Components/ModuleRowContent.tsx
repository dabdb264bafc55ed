import { StyleSheet, View } from 'react-native';

import { Icon } from '@Components/Icon';
import { RowText } from '@Components/ListRow';
import { tint } from '@Constants/palette';
import { useTheme } from '@Hooks/useTheme';
import type { ModuleSetting } from '@Modules/arrangement';
import type { BoardModule } from '@Types/boardModule';

// A component of its own, so that a module which is off runs none of its code.
const Summary = ({ module }: { module: BoardModule }) => module.useSummary();

export function ModuleRowContent({ module, enabled }: ModuleSetting) {
  const backgroundColor = tint(useTheme().colors[module.accent]);
  return (
    <>
      <View style={[styles.badge, { backgroundColor }]}>
        <Icon name={module.icon} size={18} tone={module.accent} />
      </View>
      <RowText title={module.title} detail={enabled ? <Summary module={module} /> : 'Off'} />
    </>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 36,
    height: 36,
    borderRadius: 10,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
