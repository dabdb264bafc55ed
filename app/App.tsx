import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { GestureRoot } from '@Components/GestureRoot';
import { Themed } from '@Contexts/theme';
import { useTheme } from '@Hooks/useTheme';
import { AppStack } from '@Routes/AppStack';
import { Backstage } from '@Routes/Backstage';
import { loadFonts } from '@Services/Device/fonts';
import { trackPresence } from '@Services/Device/presence';
import { queryClient } from '@Services/Engine/queryClient';
import { useSheet } from '@Services/sheets';

loadFonts();

/** A browser has no metrics before its first layout, and without any nothing would be drawn. */
const UNMEASURED = {
  frame: { x: 0, y: 0, width: 0, height: 0 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

const ThemedStatusBar = () => <StatusBar style={useTheme().scheme === 'dark' ? 'light' : 'dark'} />;

export function App() {
  const covered = useSheet() !== undefined;
  // Before the first paint, so that a start without network shows its banner at once.
  useLayoutEffect(trackPresence, []);

  return (
    <GestureRoot>
      <SafeAreaProvider initialMetrics={initialWindowMetrics ?? UNMEASURED}>
        <QueryClientProvider client={queryClient}>
          <Themed>
            <ThemedStatusBar />
            {/* Left collapsable, it would re-parent the native screens whenever a sheet opens. */}
            <View
              collapsable={false}
              aria-hidden={covered}
              {...{ inert: covered }}
              style={styles.screens}
            >
              <AppStack />
            </View>
            <Backstage />
          </Themed>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
