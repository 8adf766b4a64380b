import { findBonds } from '@/src/chemistry/bonds';
import { computeExtent } from '@/src/chemistry/geometry';
import { groupBySpecies } from '@/src/chemistry/species';
import {
  concatenateStructures,
  getPosition,
  translateStructure,
  type Structure,
} from '@/src/chemistry/structure';
import { perceiveTopology, type Molecule } from '@/src/chemistry/topology';
import { computeDotProduct, scaleVector } from '@/src/chemistry/vector';
import { computePrincipalOrientation } from '@/src/features/viewer/camera/principalOrientation';

const MAX_SPECIES_COUNT = 2;

/** In Å. */
const OFFSET_INCREMENT = 0.25;

/**
 * Returns one molecule of each of the largest species, side by side in the xy plane. Between species
 * of equal size, the more abundant one comes first.
 */
export function arrangeSpecies(structure: Structure): Structure {
  return groupBySpecies(perceiveTopology(structure, 0).molecules)
    .sort((a, b) => b[0].atomIndices.length - a[0].atomIndices.length || b.length - a.length)
    .slice(0, MAX_SPECIES_COUNT)
    .map(([molecule]) => extractAlignedMolecule(structure, molecule))
    .reduce(appendWithoutBonding);
}

/** Returns `molecule` centred on the origin, with its longest axis along x and its shortest along z. */
function extractAlignedMolecule(
  { elements, positions }: Structure,
  { atomIndices }: Molecule
): Structure {
  const points = atomIndices.map(atomIndex => getPosition(positions, atomIndex));
  const { right, up, back } = computePrincipalOrientation(new Float64Array(points.flat()));
  const aligned = {
    elements: atomIndices.map(atomIndex => elements[atomIndex]),
    positions: new Float64Array(
      points.flatMap(point => [right, up, back].map(axis => computeDotProduct(point, axis)))
    ),
  };
  return translateStructure(aligned, scaleVector(computeExtent(aligned.positions).center, -1));
}

/** Adds `molecule` above `base`, as near as it gets without a bond between the two. */
function appendWithoutBonding(base: Structure, molecule: Structure): Structure {
  const bondCount = countBonds(base) + countBonds(molecule);
  for (let offset = computeExtent(base.positions).max[1]; ; offset += OFFSET_INCREMENT) {
    const combined = concatenateStructures(base, translateStructure(molecule, [0, offset, 0]));
    if (countBonds(combined) === bondCount) {
      return combined;
    }
  }
}

function countBonds(structure: Structure): number {
  const { bonds, stretchedBonds } = findBonds(structure);
  return (bonds.length + stretchedBonds.length) / 2;
}
