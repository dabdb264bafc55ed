import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { useTheme } from '@Hooks/useTheme';
import { AppStack } from '@Routes/AppStack';
import { Backstage } from '@Routes/Backstage';
import { applyTheme } from '@Services/Device/appearance';
import { loadFonts } from '@Services/Device/fonts';
import { trackPresence } from '@Services/Device/presence';
import { queryClient } from '@Services/Engine/queryClient';
import { usePreference } from '@Services/Saved/preferences';
import { useSheet } from '@Services/sheets';

loadFonts();

export function App() {
  const theme = useTheme();
  const followsSystem = usePreference('theme') === 'system';
  const covered = useSheet() !== undefined;
  useEffect(() => applyTheme(theme, followsSystem), [theme, followsSystem]);
  // Before any card asks for data, so that a start without network makes no call.
  useLayoutEffect(trackPresence, []);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <QueryClientProvider client={queryClient}>
          <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
          <View aria-hidden={covered} {...{ inert: covered }} style={styles.screens}>
            <AppStack />
          </View>
          <Backstage />
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
