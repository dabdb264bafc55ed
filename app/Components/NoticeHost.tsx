import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import FlashMessage from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SECOND } from '@Constants/durations';
import { CARD_PADDING, GUTTER, MAX_COLUMN_WIDTH, RADIUS } from '@Constants/metrics';
import { themedStyles } from '@Hooks/useTheme';
import { announce } from '@Services/Device/announce';
import { clearNotice, useNotice } from '@Services/notices';

import { LinkButton } from './Buttons';
import { Label } from './Label';
import { Row } from './Row';

export function NoticeHost() {
  const flash = useRef<FlashMessage>(null);
  const notice = useNotice();
  useEffect(() => {
    if (!notice) return flash.current?.hideMessage();
    flash.current?.showMessage({ message: notice.text });
    announce(notice.text);
    const timer = setTimeout(clearNotice, (notice.undo ? 8 : 4) * SECOND);
    return () => clearTimeout(timer);
  }, [notice]);

  return (
    <FlashMessage
      ref={flash}
      position="bottom"
      autoHide={false}
      hideOnPress={false}
      accessible={false}
      MessageComponent={NoticeBar}
    />
  );
}

function NoticeBar() {
  const styles = useStyles();
  const notice = useNotice();
  const marginBottom = useSafeAreaInsets().bottom + GUTTER;
  if (!notice) return null;

  const undo = () => {
    clearNotice();
    notice.undo?.();
  };
  return (
    <View style={[styles.column, { marginBottom }]}>
      <Row style={styles.bar}>
        <Label style={styles.text}>{notice.text}</Label>
        {notice.undo && <LinkButton title="Undo" onPress={undo} />}
      </Row>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  column: {
    width: '100%',
    maxWidth: MAX_COLUMN_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: GUTTER,
  },
  bar: {
    paddingHorizontal: CARD_PADDING,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.link,
    backgroundColor: colors.background,
  },
  text: { flex: 1, paddingVertical: 14 },
}));
