import { create } from 'zustand';

export interface Notice {
  text: string;
  undo?: () => void;
}

/** The last is the one on show. Those before it can all still be undone. */
export const useNotices = create<Notice[]>(() => []);

const show = (notices: Notice[]) => useNotices.setState(notices, true);
const undoable = () => useNotices.getState().filter(({ undo }) => undo);

export const notify = (text: string, undo?: () => void) => show([...undoable(), { text, undo }]);

export const clearNotice = () => show([]);

/** A plain message gives way to the Undo that it interrupted. */
export const dismissNotice = () => show(useNotices.getState().at(-1)?.undo ? [] : undoable());

/** Undoes the latest change, and offers the one before it. */
export function undoLatest() {
  const notices = undoable();
  show(notices.slice(0, -1));
  notices.at(-1)?.undo?.();
}
