import { ELEMENT_SYMBOLS, type ElementSymbol } from '@/src/chemistry/elements';
import { createStructure, type Structure } from '@/src/chemistry/structure';

export type ElementPair = readonly [ElementSymbol, ElementSymbol];

/** The 105 unordered pairs of elements. */
export const ELEMENT_PAIRS = ELEMENT_SYMBOLS.flatMap((first, index) =>
  ELEMENT_SYMBOLS.slice(index).map((second): ElementPair => [first, second])
);

export function createDiatomic([first, second]: ElementPair, distance: number): Structure {
  return createStructure([
    [first, 0, 0, 0],
    [second, distance, 0, 0],
  ]);
}
