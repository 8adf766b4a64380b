import { findMoleculeNames } from '@/src/chemistry/library';
import { groupBySpecies, labelSpecies } from '@/src/chemistry/species';
import { listAtomIndices, type Molecule } from '@/src/chemistry/topology';

export interface Species {
  /** The key of its molecules. */
  key: string;
  /** Such as `3 H₂O`. A single molecule has no count. */
  label: string;
  /** Whether the run made it. */
  isProduct: boolean;
  /** The atoms of all its molecules. */
  atomIndices: number[];
}

/** Returns the species with the most atoms first. `initialSpecies` is null before a run. */
export function listSpecies(
  molecules: readonly Molecule[],
  initialSpecies: readonly Pick<Molecule, 'key'>[] | null
): Species[] {
  const labels = labelSpecies(molecules, key => findMoleculeNames(key)?.name);
  const speciesList = groupBySpecies(molecules).map(group => {
    const { key } = group[0];
    return {
      key,
      label: group.length === 1 ? labels[key] : `${group.length} ${labels[key]}`,
      isProduct: initialSpecies?.every(species => species.key !== key) ?? false,
      atomIndices: listAtomIndices(group),
    };
  });
  return speciesList.sort(
    (a, b) => b.atomIndices.length - a.atomIndices.length || (a.key < b.key ? -1 : 1)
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
