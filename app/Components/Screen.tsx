import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, MAX_COLUMN_WIDTH } from '@Constants/metrics';
import { themedStyles } from '@Hooks/useTheme';

/** The centred column of a screen, clear of the status bar and the keyboard. */
export function Screen({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View role="main" style={[styles.column, { paddingTop: top }]}>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

/** Padding for scrolling content, clear of the home bar. */
export function useScrollPadding() {
  return { paddingHorizontal: GUTTER, paddingBottom: useSafeAreaInsets().bottom + 2 * GUTTER };
}

export function ScrollBody({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={[useStyles().body, useScrollPadding()]}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: MAX_COLUMN_WIDTH, alignSelf: 'center' },
  body: { gap: 8 },
}));
