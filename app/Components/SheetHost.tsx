import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_COLUMN_WIDTH, SHEET_PADDING } from '@Constants/metrics';
import { themedStyles } from '@Hooks/useTheme';
import { onBackRequest } from '@Services/Device/backRequest';
import { closeSheet, type Sheet, useSheet } from '@Services/sheets';

import { Touchable } from './Touchable';

const SLIDE = { duration: 240 };
const DRAG_SLOP: [number, number] = [-12, 12];

const Backdrop = (props: BottomSheetBackdropProps) => (
  <BottomSheetBackdrop
    {...props}
    appearsOnIndex={0}
    disappearsOnIndex={-1}
    opacity={0.6}
    accessibilityLabel="Close"
    accessibilityHint="Closes the sheet"
  />
);

export function SheetHost() {
  const sheet = useSheet();
  return sheet && <OpenSheet key={sheet.title} {...sheet} />;
}

function OpenSheet({ title, content }: Sheet) {
  const styles = useStyles();
  const sheet = useRef<BottomSheet>(null);
  const { top, bottom } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const slideAway = () => sheet.current?.close();
  useEffect(() => onBackRequest(slideAway), []);

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={slideAway}
      style={StyleSheet.absoluteFill}
    >
      <BottomSheet
        ref={sheet}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        enablePanDownToClose
        activeOffsetY={DRAG_SLOP}
        failOffsetX={DRAG_SLOP}
        animationConfigs={SLIDE}
        maxDynamicContentSize={height - top - 56}
        onClose={closeSheet}
        backdropComponent={Backdrop}
        backgroundComponent={({ style }) => <View style={[style, styles.sheet]} />}
        handleComponent={() => (
          <Touchable aria-label="Close sheet" onPress={slideAway} style={styles.handle}>
            <View style={styles.grip} />
          </Touchable>
        )}
        style={{ marginHorizontal: Math.max(0, width - MAX_COLUMN_WIDTH) / 2 }}
      >
        <BottomSheetScrollView showsVerticalScrollIndicator={false}>
          <View style={[styles.content, { paddingBottom: bottom + SHEET_PADDING }]}>{content}</View>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  sheet: { backgroundColor: colors.background, borderTopLeftRadius: 24, borderTopRightRadius: 24 },
  handle: { alignItems: 'center', paddingTop: 12, marginBottom: -14 },
  grip: { width: 40, height: 4, borderRadius: 2, backgroundColor: colors.muted },
  content: { gap: 8, paddingHorizontal: SHEET_PADDING },
}));
