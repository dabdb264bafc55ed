import { type ReactNode, use } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, MAX_COLUMN_WIDTH } from '@Constants/metrics';
import { InFrontContext } from '@Contexts/inFront';
import { themedStyles } from '@Hooks/useTheme';
import { useNotices } from '@Services/notices';
import { useSheet } from '@Services/sheets';

import { deferred } from './deferred';

const NoticeBar = deferred('NoticeBar', () => null);

interface ScreenProps {
  children: ReactNode;
  /** Stays at the foot, where no notice moves it. */
  footer?: ReactNode;
  maxWidth?: number;
}

/** The centred column of a screen, clear of the status bar and the keyboard. */
export function Screen({ children, footer, maxWidth = MAX_COLUMN_WIDTH }: ScreenProps) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View role="main" style={[styles.column, { paddingTop: top, maxWidth }]}>
        {children}
        <NoticeRoom clearance={footer ? 0 : bottom} />
        {footer}
      </View>
    </KeyboardAvoidingView>
  );
}

/** A notice takes room from the screen instead of lying on it, so it covers no control. */
function NoticeRoom({ clearance }: { clearance: number }) {
  const inFront = use(InFrontContext);
  const underSheet = useSheet((sheet) => sheet !== undefined);
  const anyNotice = useNotices((notices) => notices.length > 0);
  if (!anyNotice || !inFront || underSheet) return null;
  return (
    <View style={{ paddingBottom: clearance }}>
      <NoticeBar />
    </View>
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
  column: { flex: 1, width: '100%', alignSelf: 'center' },
  body: { gap: 8 },
}));
