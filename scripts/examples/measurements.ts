import type { ElementSymbol } from '@/src/chemistry/elements';
import { computeDistance } from '@/src/chemistry/geometry';
import { getPosition, type Structure } from '@/src/chemistry/structure';
import { computeTripleProduct, subtractVectors, type Vector3 } from '@/src/chemistry/vector';

export function listAtoms({ elements }: Structure, element: ElementSymbol): number[] {
  return [...elements.keys()].filter(atomIndex => elements[atomIndex] === element);
}

/** Returns the other atoms of `element` within `radius` Å of atom `centerIndex`. */
export function listAtomsNear(
  structure: Structure,
  centerIndex: number,
  element: ElementSymbol,
  radius: number
): number[] {
  return listAtoms(structure, element).filter(
    index =>
      index !== centerIndex && computeDistance(structure.positions, centerIndex, index) < radius
  );
}

/** Returns whether atom 0 has crossed the plane of the three H atoms, to half the initial volume. */
export function isPyramidInverted(structure: Structure, initial: Structure): boolean {
  return computePyramidVolume(structure) / computePyramidVolume(initial) < -0.5;
}

/** The sign gives the pyramid's handedness. */
function computePyramidVolume(structure: Structure): number {
  const [a, b, c] = listAtoms(structure, 'H').map(index => computeOffset(structure, 0, index));
  return computeTripleProduct(a, b, c) / 6;
}

function computeOffset({ positions }: Structure, fromIndex: number, toIndex: number): Vector3 {
  return subtractVectors(getPosition(positions, toIndex), getPosition(positions, fromIndex));
}
