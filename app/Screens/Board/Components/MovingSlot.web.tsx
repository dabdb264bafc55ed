// The browser's own animations, which keep Reanimated out of the first frame.
import { Component, createRef } from 'react';
import { View, type ViewProps } from 'react-native';

import { BROWSER_SPRING, REDUCED_MOTION } from '@Constants/motion';

import type { SlotGroupProps } from './MovingSlot';

const SLOT = { dataSet: { slot: '' } };

export const MovingSlot = (view: ViewProps) => <View {...SLOT} {...view} />;

type Places = Map<HTMLElement, DOMRect>;

/** A class, because only a class can measure just before React changes the page. */
export class SlotGroup extends Component<SlotGroupProps> {
  private readonly group = createRef<View & HTMLElement>();

  private measure(): Places {
    const slots = this.group.current?.querySelectorAll<HTMLElement>('[data-slot]') ?? [];
    return new Map([...slots].map((slot) => [slot, slot.getBoundingClientRect()]));
  }

  getSnapshotBeforeUpdate({ arrangement }: SlotGroupProps) {
    const still = arrangement === this.props.arrangement || matchMedia(REDUCED_MOTION).matches;
    return still || !this.group.current?.offsetWidth ? null : this.measure();
  }

  componentDidUpdate(_props: SlotGroupProps, _state: unknown, before: Places | null) {
    if (!before) return;
    const after = this.measure();
    for (const [slot, { x, y }] of after) {
      const was = before.get(slot);
      if (!was) slot.animate({ opacity: [0, 1] }, BROWSER_SPRING);
      else if (was.x !== x || was.y !== y) {
        slot.animate({ translate: [`${was.x - x}px ${was.y - y}px`, '0 0'] }, BROWSER_SPRING);
      }
    }
    for (const [slot, place] of before) if (!after.has(slot)) fadeOut(slot, place);
  }

  render() {
    return (
      <View ref={this.group} style={this.props.style}>
        {this.props.children}
      </View>
    );
  }
}

/** Shows an element that React has removed, where it stood, for as long as it takes to fade. */
function fadeOut(slot: HTMLElement, { x, y, width }: DOMRect) {
  slot.inert = true;
  slot.style.cssText += `position: fixed; left: ${x}px; top: ${y}px; width: ${width}px`;
  document.body.append(slot);
  slot.animate({ opacity: [1, 0] }, 150).onfinish = () => slot.remove();
}
