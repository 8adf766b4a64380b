import { create } from 'zustand';

/** The Paste tab's text. It outlives the sheet, so closing the sheet discards nothing. */
export const useDraftStore = create<{ text: string }>(() => ({ text: '' }));

export function setDraftText(text: string): void {
  useDraftStore.setState({ text });
}
