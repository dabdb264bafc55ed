import { format } from 'date-fns/format';
import { useSyncExternalStore } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { IconButton } from '@Components/Buttons';
import { Label } from '@Components/Label';
import { Row } from '@Components/Row';
import { CARD_PADDING } from '@Constants/metrics';
import { useAfterFirstPaint } from '@Hooks/useAfterFirstPaint';
import { useMomentText } from '@Hooks/useMomentText';
import { useNow } from '@Hooks/useNow';
import { lastRefreshedAt, onModuleChange } from '@Services/Engine/refresh';
import { goTo } from '@Services/navigator';

import { ThemeSwitch } from './ThemeSwitch';

interface BoardHeaderProps {
  refreshing: boolean;
  onRefresh: () => void;
}

export function BoardHeader({ refreshing, onRefresh }: BoardHeaderProps) {
  return (
    <Row wrap gap={2} style={styles.header}>
      <View style={styles.date}>
        <Label variant="title" role="heading" maxFontSizeMultiplier={1.4}>
          {format(useNow(), 'EEE d MMMM')}
        </Label>
        <LastRefresh />
      </View>
      <Row gap={0}>
        <ThemeSwitch />
        {/* A browser has no pull-to-refresh. */}
        {Platform.OS === 'web' && (
          <IconButton
            title="Refresh"
            icon="refresh"
            tone={refreshing ? 'muted' : 'text'}
            onPress={onRefresh}
          />
        )}
        <IconButton
          testID="open-settings"
          title="Settings"
          icon="settings-outline"
          onPress={() => goTo('Settings')}
        />
      </Row>
    </Row>
  );
}

function LastRefresh() {
  const refreshedAt = useSyncExternalStore(onModuleChange, lastRefreshedAt);
  const momentText = useMomentText();
  // The cards report their saved times only once they are on screen.
  const withoutTime = useAfterFirstPaint() ? 'Not refreshed yet' : ' ';
  return (
    <Label variant="caption" tone="muted">
      {refreshedAt === undefined ? withoutTime : `Last refreshed ${momentText(refreshedAt)}`}
    </Label>
  );
}

const styles = StyleSheet.create({
  header: {
    flexShrink: 0,
    justifyContent: 'flex-end',
    paddingLeft: CARD_PADDING,
    paddingRight: 4,
    paddingVertical: 10,
  },
  date: { flexGrow: 1, maxWidth: '100%' },
});
