import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CARD_PADDING } from '@Constants/metrics';
import { useModuleSlot } from '@Contexts/moduleSlot';
import { useMomentText } from '@Hooks/useMomentText';
import { useWindow } from '@Hooks/useWindow';
import type { IconName } from '@Types/icon';
import type { ModuleState, WithData } from '@Types/moduleState';

import { CardHeading, ExpandControl } from './CardHeading';
import { SpringHeight } from './SpringHeight';
import { StaleNote } from './StaleNote';
import { StateView, type StateViewProps } from './StateView';

const FOOT = 9;

interface CardFrameProps<Payload> extends StateViewProps<Payload> {
  icon?: IconName;
  /** A few words beside the open and close control: "5 more". Stale data's age takes their place. */
  note?: ReactNode;
  /** A control of the card's own in the heading. */
  accessory?: ReactNode;
  /** The card's answer as one sentence, for a screen reader. */
  spoken?: (payload: Payload, state: WithData<Payload>) => string;
  /** The content itself says how old it is. */
  showsAge?: boolean;
}

function spokenWithoutData(state: Exclude<ModuleState<unknown>, WithData<unknown>>) {
  if (state.status === 'error') return [state.message, state.cause].filter(Boolean).join('. ');
  return state.status === 'loading' ? 'Loading' : 'Needs setup';
}

/** A card is 40 points taller than `height`, which its content keeps in every state. */
export function CardFrame<Payload>(props: CardFrameProps<Payload>) {
  const { icon, note, accessory, spoken, showsAge, ...content } = props;
  const { state } = content;
  const { module, open } = useModuleSlot();
  const momentText = useMomentText();
  const minHeight = content.height * useWindow().fontScale;

  const stale = state.status === 'stale';
  const answer = 'payload' in state ? spoken?.(state.payload, state) : spokenWithoutData(state);
  const age = stale && `Updated ${momentText(state.updatedAt)}`;
  const notesAge = stale && !showsAge;
  return (
    <>
      <CardHeading icon={icon} sentence={[module.title, answer, age].filter(Boolean).join('. ')}>
        {notesAge && <StaleNote updatedAt={state.updatedAt} retry={state.retry} />}
        {accessory}
        {state.status !== 'needsSetup' && <ExpandControl note={!notesAge && note} />}
      </CardHeading>
      <SpringHeight size={open}>
        <View style={[styles.body, { minHeight: minHeight + FOOT }]}>
          <StateView {...content} />
        </View>
      </SpringHeight>
    </>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: CARD_PADDING, paddingBottom: FOOT },
});
