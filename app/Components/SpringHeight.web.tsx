// The browser's own animation, which keeps Reanimated out of the first frame.
import { Component, createRef } from 'react';
import { View } from 'react-native';

import { BROWSER_SPRING, REDUCED_MOTION } from '@Constants/motion';

import type { SpringHeightProps } from './SpringHeight';

/** A class, because only a class can measure just before React changes the page. */
export class SpringHeight extends Component<SpringHeightProps> {
  private readonly box = createRef<View & HTMLElement>();
  private running: Animation | undefined;
  /** A size that was never painted is none to move from. */
  private painted = false;

  componentDidMount() {
    requestAnimationFrame(() => (this.painted = true));
  }

  getSnapshotBeforeUpdate({ size }: SpringHeightProps) {
    const box = this.box.current;
    const moves = this.painted && size !== this.props.size && !matchMedia(REDUCED_MOTION).matches;
    return moves && box?.offsetWidth ? box.offsetHeight : null;
  }

  componentDidUpdate(_props: SpringHeightProps, _state: unknown, from: number | null) {
    const box = this.box.current;
    if (from === null || !box) return;
    this.running?.cancel();
    const height = [`${from}px`, `${box.offsetHeight}px`];
    this.running = box.animate({ height, overflow: ['hidden', 'hidden'] }, BROWSER_SPRING);
  }

  render() {
    return <View ref={this.box}>{this.props.children}</View>;
  }
}
