import { Platform, StyleSheet, View } from 'react-native';

import { IconButton } from '@Components/Buttons';
import { Icon } from '@Components/Icon';
import { Label } from '@Components/Label';
import { Row } from '@Components/Row';
import { Touchable } from '@Components/Touchable';
import { CARD_PADDING } from '@Constants/metrics';
import { useMomentText } from '@Hooks/useMomentText';
import { useNow } from '@Hooks/useNow';
import { useOnline } from '@Services/Device/presence';
import { useSourceStates } from '@Services/Engine/engine';
import { goTo } from '@Services/navigator';
import type { BoardModule } from '@Types/boardModule';
import { dateText } from '@Utils/locale';

import { behindText, lastRefreshedAt, statusLine } from '../status';
import { ThemeSwitch } from './ThemeSwitch';

interface BoardHeaderProps {
  modules: BoardModule[];
  refreshing: boolean;
  onRefresh: () => void;
}

export function BoardHeader({ modules, refreshing, onRefresh }: BoardHeaderProps) {
  return (
    <Row gap={0} testID="board-header" style={styles.header}>
      <View style={styles.date}>
        <Label variant="title" role="heading" maxFontSizeMultiplier={1.2} style={styles.title}>
          {dateText(useNow(), 'long')}
        </Label>
        <Row gap={0}>
          {/* A mouse cannot pull. */}
          {Platform.OS === 'web' && (
            <Touchable aria-label="Refresh" onPress={onRefresh} style={styles.refresh}>
              <Icon name="refresh" size={13} tone={refreshing ? 'link' : 'muted'} />
            </Touchable>
          )}
          <Status modules={modules} />
        </Row>
      </View>
      <ThemeSwitch />
      <IconButton
        testID="open-settings"
        title="Settings"
        icon="settings-outline"
        onPress={() => goTo('Settings')}
      />
    </Row>
  );
}

function Status({ modules }: { modules: BoardModule[] }) {
  const behind = useSourceStates((states) => behindText(modules, states));
  const momentText = useMomentText();
  // As text, so that replies within one minute draw nothing again.
  const refreshed = useSourceStates((states) => {
    const at = lastRefreshedAt(modules, states);
    return at === undefined ? undefined : momentText(at);
  });
  // Offline, the banner speaks for all the cards.
  const online = useOnline();
  return (
    <Label variant="fine" tone="muted" maxFontSizeMultiplier={1.5} style={styles.status}>
      {statusLine(refreshed, online ? behind : undefined)}
    </Label>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: CARD_PADDING, paddingRight: 4, paddingTop: 3, paddingBottom: 6 },
  date: { flex: 1 },
  title: { fontSize: 22, lineHeight: 27 },
  status: { flexShrink: 1 },
  // The target keeps its 44 points around a small icon.
  refresh: {
    justifyContent: 'center',
    paddingLeft: CARD_PADDING,
    marginLeft: -CARD_PADDING,
    marginRight: -14,
    marginVertical: -15,
    zIndex: 1,
  },
});
