import { create } from 'zustand';

export interface Notice {
  text: string;
  undo?: () => void;
}

export const useNotice = create<Notice | undefined>(() => undefined);

export const notify = (text: string, undo?: () => void) => useNotice.setState({ text, undo }, true);

export const clearNotice = () => useNotice.setState(undefined, true);
