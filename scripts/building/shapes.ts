import { findBonds, listNeighbors } from '@/src/chemistry/bonds';
import { computeAngleDegrees, computeDihedralDegrees } from '@/src/chemistry/geometry';
import { findSpecies } from '@/src/chemistry/species';
import type { Structure } from '@/src/chemistry/structure';
import { extractStructure } from '@/src/chemistry/system';
import type { Potential } from '@/src/potential/potential';
import { relaxStructure } from '@/src/simulation/relaxStructure';

import {
  appendAddHydrogens,
  runBuild,
  tapChain,
  tapEthaneFormula,
  tapLigands,
  tapRing,
  type Build,
} from './builds';

const TOLERANCE_DEGREES = 8;

export interface Shape {
  name: string;
  /** The Hill formula of the one molecule that results. */
  formula: string;
  charge?: number;
  build: Build;
  hasShape?(structure: Structure): boolean;
}

const TETRAHEDRON = Array(6).fill(109.5);
const TRIGONAL_BIPYRAMID = [...Array(6).fill(90), 120, 120, 120, 180];
const OCTAHEDRON = [...Array(12).fill(90), 180, 180, 180];

export const SHAPES: readonly Shape[] = [
  {
    name: 'Tetrahedral CH₄',
    formula: 'CH4',
    build: tapLigands('C', 'H', 4),
    hasShape: requireAngles(TETRAHEDRON),
  },
  {
    name: 'Pyramidal NH₃',
    formula: 'H3N',
    build: tapLigands('N', 'H', 3),
    hasShape: requireAngles([107, 107, 107]),
  },
  {
    name: 'Bent H₂O',
    formula: 'H2O',
    build: tapLigands('O', 'H', 2),
    hasShape: requireAngles([104.5]),
  },
  {
    name: 'Tetrahedral CCl₄',
    formula: 'CCl4',
    build: tapLigands('C', 'Cl', 4),
    hasShape: requireAngles(TETRAHEDRON),
  },
  {
    name: 'Pyramidal H₃O⁺',
    formula: 'H3O',
    charge: 1,
    build: tapLigands('O', 'H', 3),
    hasShape: requireAngles([111, 111, 111]),
  },
  {
    name: 'Bipyramidal PCl₅',
    formula: 'Cl5P',
    build: tapLigands('P', 'Cl', 5),
    hasShape: requireAngles(TRIGONAL_BIPYRAMID),
  },
  {
    name: 'Octahedral SF₆',
    formula: 'F6S',
    build: tapLigands('S', 'F', 6),
    hasShape: requireAngles(OCTAHEDRON),
  },
  {
    name: 'Bipyramidal PF₅',
    formula: 'F5P',
    build: tapLigands('P', 'F', 5),
    hasShape: requireAngles(TRIGONAL_BIPYRAMID),
  },
  {
    name: 'Octahedral PF₆⁻',
    formula: 'F6P',
    charge: -1,
    build: tapLigands('P', 'F', 6),
    hasShape: requireAngles(OCTAHEDRON),
  },
  {
    name: 'Planar BF₃',
    formula: 'BF3',
    build: tapLigands('B', 'F', 3),
    hasShape: requireAngles([120, 120, 120]),
  },
  {
    name: 'Linear CO₂',
    formula: 'CO2',
    build: tapLigands('C', 'O', 2),
    hasShape: requireAngles([180]),
  },
  {
    name: 'Tetrahedral NH₄⁺',
    formula: 'H4N',
    charge: 1,
    build: tapLigands('N', 'H', 4),
    hasShape: requireAngles(TETRAHEDRON),
  },
  {
    name: 'Tetrahedral SiBr₄',
    formula: 'Br4Si',
    build: tapLigands('Si', 'Br', 4),
    hasShape: requireAngles(TETRAHEDRON),
  },
  {
    name: 'Tetrahedral SO₄²⁻',
    formula: 'O4S',
    charge: -2,
    build: tapLigands('S', 'O', 4),
    hasShape: requireAngles(TETRAHEDRON),
  },
  { name: 'Staggered ethane', formula: 'C2H6', build: tapEthaneFormula, hasShape: isStaggered },
  {
    name: 'Staggered ethane by Add H',
    formula: 'C2H6',
    build: appendAddHydrogens(tapChain(['C', 'C'])),
    hasShape: isStaggered,
  },
  {
    name: 'Staggered propanol',
    formula: 'C3H8O',
    build: appendAddHydrogens(tapChain(['C', 'C', 'C', 'O'])),
    hasShape: isStaggered,
  },
  {
    name: 'Staggered neopentane',
    formula: 'C5H12',
    build: appendAddHydrogens(tapLigands('C', 'C', 4)),
    hasShape: isStaggered,
  },
  {
    name: 'Chair cyclohexane',
    formula: 'C6H12',
    build: appendAddHydrogens(tapRing(Array(6).fill('C'))),
    hasShape: isChair,
  },
  {
    name: 'Chair dioxane',
    formula: 'C4H8O2',
    build: appendAddHydrogens(tapRing(['O', 'C', 'C', 'O', 'C', 'C'])),
    hasShape: isChair,
  },
  {
    name: 'Cyclopentane',
    formula: 'C5H10',
    build: appendAddHydrogens(tapRing(Array(5).fill('C'))),
  },
  { name: 'Cyclobutane', formula: 'C4H8', build: appendAddHydrogens(tapRing(Array(4).fill('C'))) },
  { name: 'Cyclopropane', formula: 'C3H6', build: appendAddHydrogens(tapRing(Array(3).fill('C'))) },
];

/** Returns whether the build with the tap jitter of `seed` converges to its shape in Relax. */
export function relaxesToShape(potential: Potential, shape: Shape, seed: number): boolean {
  const { formula, charge = 0, build, hasShape = () => true } = shape;
  const built = extractStructure(runBuild(build, seed).atoms);
  const { status, state } = relaxStructure(potential, built, { charge });
  const relaxed = { elements: built.elements, positions: state.positions };
  const speciesFormulas = Object.keys(findSpecies(relaxed)).join();
  return status === 'converged' && speciesFormulas === formula && hasShape(relaxed);
}

/** `expectedDegrees` holds the angles at atom 0 between all other atoms, in ascending order. */
function requireAngles(expectedDegrees: number[]): (structure: Structure) => boolean {
  return ({ elements, positions }) => {
    const ligands = [...elements.keys()].slice(1);
    return ligands
      .flatMap(a => ligands.filter(b => b > a).map(b => computeAngleDegrees(positions, a, 0, b)))
      .sort((a, b) => a - b)
      .every((degrees, index) => isNear(degrees, expectedDegrees[index]));
  };
}

/** Tests the bond between atoms 0 and 1. */
function isStaggered(structure: Structure): boolean {
  const [first, second] = listNeighbors(structure.elements.length, findBonds(structure).bonds);
  const atomIndices = [Math.max(...first), 0, 1, Math.max(...second)];
  return isNear(Math.abs(computeDihedralDegrees(structure.positions, atomIndices)) % 120, 60);
}

/** Tests the ring of atoms 0 to 5. */
function isChair({ positions }: Structure): boolean {
  return [0, 1, 2, 3, 4, 5].every(start => {
    const atomIndices = [0, 1, 2, 3].map(offset => (start + offset) % 6);
    return isNear(Math.abs(computeDihedralDegrees(positions, atomIndices)), 55);
  });
}

function isNear(degrees: number, expectedDegrees: number): boolean {
  return Math.abs(degrees - expectedDegrees) < TOLERANCE_DEGREES;
}
