// The browser's own animations, which keep Reanimated out of the first frame.
import { Component, createRef } from 'react';
import { View, type ViewProps } from 'react-native';

import type { MovingSlotProps } from './MovingSlot';

const TIMING = { duration: 300, easing: 'cubic-bezier(0.2, 0.9, 0.3, 1)' };
const SLOT = { dataSet: { slot: '' } };

export const MovingSlot = (view: MovingSlotProps) => <View {...SLOT} {...view} />;

type Places = Map<HTMLElement, DOMRect>;

/** A class, because only a class can measure just before React changes the page. */
export class SlotGroup extends Component<ViewProps> {
  private readonly group = createRef<View & HTMLElement>();

  private measure(): Places {
    const slots = this.group.current?.querySelectorAll<HTMLElement>('[data-slot]') ?? [];
    return new Map([...slots].map((slot) => [slot, slot.getBoundingClientRect()]));
  }

  getSnapshotBeforeUpdate() {
    const still = matchMedia('(prefers-reduced-motion: reduce)').matches;
    return still || !this.group.current?.offsetWidth ? null : this.measure();
  }

  componentDidUpdate(_props: ViewProps, _state: unknown, before: Places | null) {
    if (!before) return;
    const after = this.measure();
    for (const [slot, { x, y }] of after) {
      const was = before.get(slot);
      if (!was) slot.animate({ opacity: [0, 1] }, TIMING);
      else if (was.x !== x || was.y !== y) {
        slot.animate({ translate: [`${was.x - x}px ${was.y - y}px`, '0 0'] }, TIMING);
      }
    }
    for (const [slot, place] of before) if (!after.has(slot)) fadeOut(slot, place);
  }

  render() {
    return <View ref={this.group} {...this.props} />;
  }
}

/** Shows an element that React has removed, where it stood, for as long as it takes to fade. */
function fadeOut(slot: HTMLElement, { x, y, width }: DOMRect) {
  slot.inert = true;
  slot.style.cssText += `position: fixed; left: ${x}px; top: ${y}px; width: ${width}px`;
  document.body.append(slot);
  slot.animate({ opacity: [1, 0] }, 150).onfinish = () => slot.remove();
}
