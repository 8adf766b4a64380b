import { create } from 'zustand';

import type { PathCurve } from './charts';

/** The profile that Compare keeps. It outlives the sheet, so that the user can add a catalyst. */
export const useComparisonStore = create<{ reference: PathCurve | null }>()(() => ({
  reference: null,
}));

export function setReferenceCurve(reference: PathCurve | null): void {
  useComparisonStore.setState({ reference });
}
