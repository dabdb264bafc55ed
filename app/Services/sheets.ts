import type { ReactElement } from 'react';
import { create } from 'zustand';

export interface Sheet {
  title: string;
  content: ReactElement;
}

export const useSheet = create<Sheet | undefined>(() => undefined);

export const openSheet = (title: string, content: ReactElement) =>
  useSheet.setState({ title, content }, true);

export const closeSheet = () => useSheet.setState(undefined, true);
