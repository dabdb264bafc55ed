import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
  useBottomSheet,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_COLUMN_WIDTH, SHEET_PADDING } from '@Constants/metrics';
import { themedStyles } from '@Hooks/useTheme';
import { useWindow } from '@Hooks/useWindow';
import { onBackRequest } from '@Services/Device/backRequest';
import { closeSheet, type Sheet, sheetScroller, useSheet } from '@Services/sheets';

import { NoticeBar } from './NoticeBar';
import { Touchable } from './Touchable';

const SLIDE = { duration: 240 };
/** So much of the backdrop stays in reach above the tallest sheet. */
const HEADROOM = 56;
const DRAG_SLOP: [number, number] = [-12, 12];

function Backdrop(props: BottomSheetBackdropProps) {
  const { close } = useBottomSheet();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      pressBehavior="none"
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
    >
      <Touchable aria-label="Close" onPress={close} style={StyleSheet.absoluteFill} />
    </BottomSheetBackdrop>
  );
}

const Background = ({ style }: BottomSheetBackgroundProps) => (
  <View style={[style, useStyles().sheet]} />
);

function Handle() {
  const styles = useStyles();
  return (
    <Touchable aria-label="Close sheet" onPress={useBottomSheet().close} style={styles.handle}>
      <View style={styles.grip} />
    </Touchable>
  );
}

export function SheetHost() {
  const sheet = useSheet();
  return <>{sheet && <OpenSheet key={sheet.title} {...sheet} />}</>;
}

function OpenSheet({ title, content }: Sheet) {
  const styles = useStyles();
  const sheet = useRef<BottomSheet>(null);
  const { top, bottom } = useSafeAreaInsets();
  const { width, height } = useWindow();
  const [noticeHeight, setNoticeHeight] = useState(0);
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
        // Room to pull it further would lie below the screen, where a browser can scroll to it.
        enableOverDrag={false}
        overDragResistanceFactor={0}
        activeOffsetY={DRAG_SLOP}
        failOffsetX={DRAG_SLOP}
        animationConfigs={SLIDE}
        maxDynamicContentSize={height - top - Math.max(HEADROOM, noticeHeight)}
        onClose={closeSheet}
        backdropComponent={Backdrop}
        backgroundComponent={Background}
        handleComponent={Handle}
        style={{ marginHorizontal: Math.max(0, width - MAX_COLUMN_WIDTH) / 2 }}
      >
        <BottomSheetScrollView ref={sheetScroller} showsVerticalScrollIndicator={false}>
          <View style={[styles.content, { paddingBottom: bottom + SHEET_PADDING }]}>{content}</View>
        </BottomSheetScrollView>
      </BottomSheet>
      {/* Above the sheet, whose rows would otherwise move as a notice comes and goes. */}
      <View
        onLayout={({ nativeEvent }) => setNoticeHeight(nativeEvent.layout.height)}
        style={[styles.notice, { top }]}
      >
        <NoticeBar />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  sheet: { backgroundColor: colors.background, borderTopLeftRadius: 24, borderTopRightRadius: 24 },
  handle: { alignItems: 'center', paddingTop: 12, marginBottom: -14 },
  grip: { width: 40, height: 4, borderRadius: 2, backgroundColor: colors.muted },
  notice: { position: 'absolute', left: 0, right: 0 },
  content: { gap: 8, paddingHorizontal: SHEET_PADDING },
}));
