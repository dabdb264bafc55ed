import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CARD_PADDING } from '@Constants/metrics';
import { useModuleSlot } from '@Contexts/moduleSlot';
import type { IconName } from '@Types/icon';
import { actionProps } from '@Utils/actions';
import { keyProps } from '@Utils/keys';

import { Icon } from './Icon';
import { Label } from './Label';
import { Row } from './Row';
import { Touchable } from './Touchable';

const HOLD_MS = 350;
/** How far the targets reach into the card's content. */
const OVERHANG = 9;

interface CardHeadingProps {
  icon?: IconName;
  /** What a screen reader says of the whole card. */
  sentence: string;
  children: ReactNode;
}

export function CardHeading({ icon, sentence, children }: CardHeadingProps) {
  const { module, openMenu, onHold, actions } = useModuleSlot();
  return (
    <Row wrap gap={0} style={styles.heading}>
      <Touchable
        testID={`heading-${module.id}`}
        aria-label={sentence}
        accessibilityHint="Opens the card's menu"
        delayLongPress={HOLD_MS}
        onLongPress={onHold}
        // A browser would turn the finger's release into a click on the menu now beneath it.
        onTouchEnd={(event) => event.cancelable && event.preventDefault()}
        // VoiceOver's double tap comes this way, and TalkBack's as the `activate` action.
        onAccessibilityTap={openMenu}
        {...actionProps([{ name: 'activate', label: 'Open menu', run: openMenu }, ...actions])}
        {...keyProps({ Enter: openMenu, ' ': openMenu })}
        style={styles.title}
      >
        <Icon name={icon ?? module.icon} size={15} tone={module.accent} />
        <Label variant="cardTitle" tone={module.accent}>
          {module.title}
        </Label>
      </Touchable>
      {children}
    </Row>
  );
}

export function ExpandControl({ note }: { note: ReactNode }) {
  const { module, open, toggle } = useModuleSlot();
  const action = `${open ? 'Close' : 'Open'} ${module.title}`;
  return (
    <Touchable
      testID={`expand-${module.id}`}
      aria-label={typeof note === 'string' ? `${note}, ${action}` : action}
      aria-expanded={open}
      onPress={toggle}
      style={styles.expand}
    >
      {typeof note === 'string' ? (
        <Label variant="fine" tone="muted" style={styles.note}>
          {note}
        </Label>
      ) : (
        note
      )}
      <Icon name={open ? 'chevron-up' : 'chevron-down'} size={15} tone="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Its targets are 44 points tall, and reach past the 31 that it takes up.
  heading: { marginTop: -4, marginBottom: -OVERHANG, zIndex: 1, justifyContent: 'flex-end' },
  title: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingLeft: CARD_PADDING,
    paddingRight: 8,
    paddingVertical: OVERHANG,
    userSelect: 'none',
  },
  expand: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 4,
    paddingRight: CARD_PADDING - 2,
    paddingVertical: OVERHANG,
  },
  note: { flexShrink: 1 },
});
