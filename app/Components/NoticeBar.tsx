import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import FlashMessage from 'react-native-flash-message';

import { CARD_PADDING, GUTTER, MAX_COLUMN_WIDTH, RADIUS } from '@Constants/metrics';
import { themedStyles } from '@Hooks/useTheme';
import { dismissNotice, undoLatest, useNotices } from '@Services/notices';

import { IconButton, LinkButton } from './Buttons';
import { Label } from './Label';
import { Row } from './Row';

const IN_FLOW = { position: 'relative', top: 0 } as const;

/** Fades in the latest notice. It has no height while there is none. */
export function NoticeBar() {
  const flash = useRef<FlashMessage>(null);
  const notice = useNotices((notices) => notices.at(-1));
  useEffect(() => {
    if (notice) flash.current?.showMessage({ message: notice.text });
  }, [notice]);

  return (
    <FlashMessage
      ref={flash}
      position={IN_FLOW}
      autoHide={false}
      hideOnPress={false}
      accessible={false}
      MessageComponent={Message}
    />
  );
}

function Message() {
  const styles = useStyles();
  const notices = useNotices();
  const notice = notices.at(-1);
  if (!notice) return null;

  return (
    <View testID="notice" style={styles.column}>
      <Row gap={4} style={styles.bar}>
        <View style={styles.text}>
          <Label maxFontSizeMultiplier={1.5}>{notice.text}</Label>
          {notice.undo && notices.length > 1 && (
            <Label variant="caption" tone="muted" maxFontSizeMultiplier={1.5}>
              {notices.length - 1} more to undo
            </Label>
          )}
        </View>
        {notice.undo && <LinkButton title="Undo" onPress={undoLatest} />}
        <IconButton title="Dismiss" icon="close" tone="muted" onPress={dismissNotice} />
      </Row>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  column: { width: '100%', maxWidth: MAX_COLUMN_WIDTH, alignSelf: 'center', padding: GUTTER },
  bar: {
    minHeight: 52,
    paddingLeft: CARD_PADDING,
    paddingRight: 2,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.link,
    backgroundColor: colors.background,
  },
  text: { flex: 1, paddingVertical: 6 },
}));
