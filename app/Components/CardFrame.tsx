import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CARD_PADDING } from '@Constants/metrics';
import { useModuleSlot } from '@Contexts/moduleSlot';
import type { IconName } from '@Types/icon';
import { actionProps } from '@Utils/actions';
import { keyProps } from '@Utils/keys';

import { Icon } from './Icon';
import { Label } from './Label';
import { Row } from './Row';
import { StaleNote } from './StaleNote';
import { StateView, type StateViewProps } from './StateView';
import { Touchable } from './Touchable';

interface CardFrameProps<Payload> extends StateViewProps<Payload> {
  icon?: IconName;
  /** Stands at the end of the heading. */
  accessory?: ReactNode;
}

export function CardFrame<Payload>({ icon, accessory, ...content }: CardFrameProps<Payload>) {
  const { module, activate: openMenu } = useModuleSlot();
  const { state } = content;
  return (
    <>
      <Row wrap style={styles.heading}>
        <Touchable
          aria-label={module.title}
          accessibilityHint="Opens the card's menu"
          onLongPress={openMenu}
          // A browser would turn the finger's release into a click on the menu now beneath it.
          onTouchEnd={(event) => event.preventDefault()}
          {...actionProps([
            { name: 'activate', label: 'Open menu', run: openMenu },
            { name: 'longpress', label: 'Move or hide', run: openMenu },
          ])}
          {...keyProps({ Enter: openMenu, ' ': openMenu })}
          style={styles.title}
        >
          <Icon name={icon ?? module.icon} size={16} tone={module.accent} />
          <Label variant="heading" tone={module.accent}>
            {module.title}
          </Label>
        </Touchable>
        {state.status === 'stale' && <StaleNote updatedAt={state.updatedAt} retry={state.retry} />}
        {accessory}
      </Row>
      <View style={styles.body}>
        <StateView {...content} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: CARD_PADDING },
  title: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 7 },
  body: { paddingHorizontal: CARD_PADDING, paddingBottom: 12, marginTop: -4 },
});
