import { View } from 'react-native';

import { Icon } from '@Components/Icon';
import { Row } from '@Components/Row';
import { Touchable } from '@Components/Touchable';
import { themedStyles, useTheme } from '@Hooks/useTheme';
import { changePreferences } from '@Services/Saved/preferences';

export function ThemeSwitch() {
  const styles = useStyles();
  const dark = useTheme().scheme === 'dark';
  return (
    <Touchable
      role="switch"
      aria-label="Dark theme"
      aria-checked={dark}
      onPress={() => changePreferences({ theme: dark ? 'light' : 'dark' })}
      style={styles.target}
    >
      <Row gap={0} style={styles.track}>
        <View style={[styles.side, dark && styles.chosen]}>
          <Icon name="moon" size={15} />
        </View>
        <View style={[styles.side, !dark && styles.chosen]}>
          <Icon name="sunny" size={16} />
        </View>
      </Row>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { justifyContent: 'center', paddingRight: 4 },
  track: { padding: 2, borderRadius: 16, backgroundColor: colors.line },
  side: { width: 28, height: 28, borderRadius: 14, alignItems: 'center', justifyContent: 'center' },
  chosen: { backgroundColor: colors.background },
}));
