import { ELEMENTS, type ElementSymbol } from '@/src/chemistry/elements';

import { ChipList } from './ChipList';

interface AtomChipsProps {
  elements: readonly ElementSymbol[];
  selectedAtoms: readonly number[];
  onSelect: (atomIndex: number) => void;
}

/** Selects the atoms that a tap in the 3D view cannot: hidden ones, and all with a screen reader. */
export function AtomChips({ elements, selectedAtoms, onSelect }: AtomChipsProps) {
  const chips = elements.map((element, atomIndex) => ({
    label: `${element}${atomIndex + 1}`,
    accessibilityLabel: `${ELEMENTS[element].name} ${atomIndex + 1}`,
    selected: selectedAtoms.includes(atomIndex),
    onPress: () => onSelect(atomIndex),
  }));
  return <ChipList chips={chips} />;
}
