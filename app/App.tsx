import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';

import { GestureRoot } from '@Components/GestureRoot';
import { SafeAreaRoot } from '@Components/SafeAreaRoot';
import { TapShield } from '@Components/TapShield';
import { Themed } from '@Contexts/theme';
import { useTheme } from '@Hooks/useTheme';
import { AppScreens } from '@Routes/AppScreens';
import { Overlays } from '@Routes/Overlays';
import { loadFonts } from '@Services/Device/fonts';
import { noteTouch } from '@Services/Device/presence';
import { queryClient } from '@Services/Engine/queryClient';
import { useSheet } from '@Services/sheets';

loadFonts();

const ThemedStatusBar = () => <StatusBar style={useTheme().scheme === 'dark' ? 'light' : 'dark'} />;

export function App() {
  const covered = useSheet() !== undefined;

  return (
    <GestureRoot>
      <SafeAreaRoot>
        <QueryClientProvider client={queryClient}>
          <Themed>
            <ThemedStatusBar />
            {/* Left collapsable, it would re-parent the native screens whenever a sheet opens. */}
            <View
              collapsable={false}
              aria-hidden={covered}
              {...{ inert: covered }}
              onTouchEnd={noteTouch}
              onPointerUp={noteTouch}
              style={styles.screens}
            >
              <AppScreens />
            </View>
            <Overlays />
            <TapShield />
          </Themed>
        </QueryClientProvider>
      </SafeAreaRoot>
    </GestureRoot>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
