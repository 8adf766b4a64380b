import type { ElementSymbol } from '@/src/chemistry/elements';
import {
  formatMolecule,
  groupBySpecies,
  listAtomIndices,
  type Molecule,
  type SpeciesCounts,
} from '@/src/chemistry/species';

export interface Species {
  /** The Hill formula. */
  formula: string;
  /** Such as `3 H₂O`. The only molecule of a system has no count. */
  label: string;
  /** Whether the run made it. */
  isProduct: boolean;
  /** The atoms of all its molecules. */
  atomIndices: number[];
}

/** Returns the species with the most atoms first. `initialSpecies` is null before a run. */
export function listSpecies(
  elements: readonly ElementSymbol[],
  molecules: readonly Molecule[],
  initialSpecies: SpeciesCounts | null
): Species[] {
  const speciesList = groupBySpecies(molecules).map(group => {
    const { formula } = group[0];
    const displayFormula = formatMolecule(group[0], elements);
    return {
      formula,
      label: molecules.length === 1 ? displayFormula : `${group.length} ${displayFormula}`,
      isProduct: initialSpecies !== null && !(formula in initialSpecies),
      atomIndices: listAtomIndices(group),
    };
  });
  return speciesList.sort(
    (a, b) => b.atomIndices.length - a.atomIndices.length || (a.formula < b.formula ? -1 : 1)
  );
}

/** An upper estimate of a chip's width in pt, with its gap. Measuring would take a second render. */
function estimateChipWidth(label: string): number {
  return 31 + 7.5 * label.length;
}

/**
 * Returns the leading species that fit in a row of `width` pt beside the overflow chip, products
 * last. The selected species has the first claim to the width, and the leading product the second.
 */
export function selectVisibleSpecies(
  speciesList: readonly Species[],
  width: number,
  selectedSpecies?: Species
): Species[] {
  const sumWidths = (list: readonly Species[]) =>
    list.reduce((sum, { label }) => sum + estimateChipWidth(label), 0);
  const maxWidth = sumWidths(speciesList) <= width ? width : width - estimateChipWidth('+00');

  const leadingProduct = speciesList.find(species => species.isProduct);
  const candidates = [...new Set([selectedSpecies, leadingProduct, ...speciesList])].filter(
    species => species !== undefined
  );
  const fittingSpecies = candidates.slice(0, 1);
  for (const species of candidates.slice(1)) {
    if (sumWidths([...fittingSpecies, species]) > maxWidth) {
      break;
    }
    fittingSpecies.push(species);
  }
  return speciesList
    .filter(species => fittingSpecies.includes(species))
    .sort((a, b) => Number(a.isProduct) - Number(b.isProduct));
}
