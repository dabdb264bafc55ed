import type { BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { createRef, type ReactElement } from 'react';
import { create } from 'zustand';

export interface Sheet {
  title: string;
  content: ReactElement;
}

export const useSheet = create<Sheet | undefined>(() => undefined);

export const openSheet = (title: string, content: ReactElement) =>
  useSheet.setState({ title, content }, true);

/** The scroll view of the open sheet. */
export const sheetScroller = createRef<BottomSheetScrollViewMethods>();

export const scrollSheetToTop = () => sheetScroller.current?.scrollTo({ y: 0, animated: true });

export const closeSheet = () => useSheet.setState(undefined, true);
