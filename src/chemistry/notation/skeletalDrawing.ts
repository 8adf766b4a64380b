import type { ElementSymbol } from '../elements';
import { countAtoms } from '../formula';
import { getPosition, type Structure } from '../structure';
import type { AtomPair, Molecule } from '../topology/types';
import {
  createOclMolecule,
  listAtomIndices,
  listRings,
  loadOpenChemLib,
  type OclMolecule,
} from './openChemLib';

const BOND_TYPES = ['single', 'double', 'triple'] as const;

/** Multiples of 30° keep the bonds on the usual grid. */
const ROTATIONS_RADIANS = [0, 1, 2, 3, 4, 5].map(index => (index * Math.PI) / 6);
/** From this size, the height of a drawing limits its scale on a phone. */
const LARGE_HEAVY_ATOM_COUNT = 10;

export interface DrawnAtom {
  /** The index in the structure. */
  atomIndex: number;
  element: ElementSymbol;
  /** In bond lengths from the top left corner. */
  x: number;
  y: number;
  /** The bonded hydrogens that are not drawn. */
  hydrogenCount: number;
  formalCharge: number;
  unpairedElectronCount: number;
}

export interface DrawnBond {
  /** Indices into the drawing's atoms. A wedge's narrow end is the first. */
  atoms: AtomPair;
  order: number;
  wedge: 'up' | 'down' | null;
}

export interface SkeletalDrawing {
  atoms: DrawnAtom[];
  bonds: DrawnBond[];
  /** The rings of up to seven atoms, as indices into `atoms`. A double bond's twin goes inside. */
  rings: number[][];
  /** A molecule without a carbon skeleton is drawn with every C and H. */
  showsAllAtoms: boolean;
  /** In bond lengths, between the outermost atoms' centres. */
  width: number;
  height: number;
}

/** Lays out one perceived `molecule` of `structure`, with the stereochemistry of its positions. */
export function createSkeletalDrawing(structure: Structure, molecule: Molecule): SkeletalDrawing {
  const { atomIndices, formalCharges, unpairedElectronCounts } = molecule;
  const layout = createOclMolecule(
    atomIndices.map((atomIndex, index) => ({
      element: structure.elements[atomIndex],
      position: getPosition(structure.positions, atomIndex),
      formalCharge: formalCharges[index],
      radicalCode: 0,
    })),
    molecule.bonds.map(({ atoms: [a, b], order }) => ({
      atomIndices: [atomIndices.indexOf(a), atomIndices.indexOf(b)],
      type: BOND_TYPES[order - 1],
    }))
  );
  const elements = atomIndices.map(index => structure.elements[index]);
  const heavyAtomCount = elements.length - countAtoms(elements, 'H');
  const showsAllAtoms = heavyAtomCount <= 2 || countAtoms(elements, 'C') <= 1;
  layout.inventCoordinates({ skipDefaultTemplates: true, keepHydrogens: showsAllAtoms });
  if (heavyAtomCount === 2 || heavyAtomCount >= LARGE_HEAVY_ATOM_COUNT) {
    minimizeHeight(layout);
  }

  const layoutIndices = listAtomIndices(layout);
  const memberIndices = layoutIndices.map(index => layout.getAtomMapNo(index) - 1);
  const drawnIndices = new Set(memberIndices.map(index => atomIndices[index]));
  const left = Math.min(...layoutIndices.map(index => layout.getAtomX(index)));
  const top = Math.min(...layoutIndices.map(index => layout.getAtomY(index)));
  const atoms = memberIndices.map((memberIndex, layoutIndex): DrawnAtom => {
    const atomIndex = atomIndices[memberIndex];
    const hiddenBonds = molecule.bonds.filter(
      bond => bond.atoms.includes(atomIndex) && bond.atoms.some(index => !drawnIndices.has(index))
    );
    return {
      atomIndex,
      element: structure.elements[atomIndex],
      x: layout.getAtomX(layoutIndex) - left,
      y: layout.getAtomY(layoutIndex) - top,
      hydrogenCount: hiddenBonds.length,
      formalCharge: formalCharges[memberIndex],
      unpairedElectronCount: unpairedElectronCounts[memberIndex],
    };
  });
  return {
    atoms,
    bonds: listDrawnBonds(layout),
    rings: listRings(layout),
    showsAllAtoms,
    width: Math.max(...atoms.map(({ x }) => x)),
    height: Math.max(...atoms.map(({ y }) => y)),
  };
}

/** Rotates `layout` until its heavy atoms take the least height, which lays a chain flat. */
function minimizeHeight(layout: OclMolecule): void {
  const heavyIndices = listAtomIndices(layout).filter(index => layout.getAtomicNo(index) !== 1);
  const heights = ROTATIONS_RADIANS.map(angle => {
    const yValues = heavyIndices.map(
      index => layout.getAtomX(index) * Math.sin(angle) + layout.getAtomY(index) * Math.cos(angle)
    );
    return Math.max(...yValues) - Math.min(...yValues);
  });
  layout.zoomAndRotateInit(0, 0);
  layout.zoomAndRotate(1, ROTATIONS_RADIANS[heights.indexOf(Math.min(...heights))], false);
}

function listDrawnBonds(layout: OclMolecule): DrawnBond[] {
  const { cBondTypeUp, cBondTypeDown } = loadOpenChemLib().Molecule;
  const wedges: Record<number, DrawnBond['wedge']> = {
    [cBondTypeUp]: 'up',
    [cBondTypeDown]: 'down',
  };
  return Array.from({ length: layout.getAllBonds() }, (_, index) => ({
    atoms: [layout.getBondAtom(0, index), layout.getBondAtom(1, index)],
    order: layout.getBondOrder(index),
    wedge: wedges[layout.getBondType(index)] ?? null,
  }));
}
