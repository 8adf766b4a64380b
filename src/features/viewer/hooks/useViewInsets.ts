import { useReducer } from 'react';

import { ZERO_INSETS } from '../displayOptions';
import type { ViewInsets } from '../types';

function mergeInsets(insets: ViewInsets, changes: Partial<ViewInsets>): ViewInsets {
  return { ...insets, ...changes };
}

/** Returns a 3D view's insets, and a function with which an overlay reports some of them. */
export function useViewInsets() {
  return useReducer(mergeInsets, ZERO_INSETS);
}
