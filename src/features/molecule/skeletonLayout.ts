import type { ElementSymbol } from '@/src/chemistry/elements';
import { convertToSubscripts } from '@/src/chemistry/formula';
import type {
  DrawnAtom,
  DrawnBond,
  SkeletalDrawing,
} from '@/src/chemistry/notation/skeletalDrawing';
import { sumValues } from '@/src/chemistry/sum';

// Lengths are in the units of the SVG view box.
export const BOND_LENGTH = 36;
export const SYMBOL_FONT_SIZE = 17;
const LINE_SPACING = 6;
const LABEL_CLEARANCE = 10;
/** The further clearance beside a symbol of two letters. */
const SECOND_LETTER_CLEARANCE = 3;
const INNER_LINE_INSET = 4.5;
const WEDGE_HALF_WIDTH = 3.6;
const HASH_COUNT = 6;
/** In bond lengths: a smaller offset along an axis does not count as leaving in that direction. */
const MIN_BOND_OFFSET = 0.3;

export interface AtomLabel {
  element: ElementSymbol;
  /** The centre of the element's symbol. */
  x: number;
  y: number;
  /** Such as `H₂`, or empty. */
  hydrogens: string;
  hydrogenSide: 'left' | 'right' | 'above' | 'below';
  /** The radical dots and the charge, or empty. */
  superscript: string;
  superscriptSide: 'left' | 'right' | 'above';
}

export interface SkeletonLayout {
  /** SVG path data to stroke. */
  linePath: string;
  /** SVG path data to fill. */
  wedgePath: string;
  labels: AtomLabel[];
}

/** Applies the conventions of a skeletal formula to the coordinates of `drawing`. */
export function computeSkeletonLayout(drawing: SkeletalDrawing): SkeletonLayout {
  const labelFlags = drawing.atoms.map((_, atomIndex) => needsLabel(drawing, atomIndex));
  const joinPaths = (bonds: DrawnBond[]) =>
    bonds.map(bond => createBondPath(drawing, bond, labelFlags)).join('');
  return {
    linePath: joinPaths(drawing.bonds.filter(bond => bond.wedge !== 'up')),
    wedgePath: joinPaths(drawing.bonds.filter(bond => bond.wedge === 'up')),
    labels: drawing.atoms.flatMap((_, index) =>
      labelFlags[index] ? createLabel(drawing, index) : []
    ),
  };
}

function listNeighborAtoms({ atoms, bonds }: SkeletalDrawing, atomIndex: number): DrawnAtom[] {
  return bonds
    .filter(bond => bond.atoms.includes(atomIndex))
    .map(({ atoms: [a, b] }) => atoms[a === atomIndex ? b : a]);
}

function needsLabel({ atoms, bonds, showsAllAtoms }: SkeletalDrawing, atomIndex: number): boolean {
  const { element, formalCharge, unpairedElectronCount } = atoms[atomIndex];
  const doubleBonds = bonds.filter(bond => bond.order === 2 && bond.atoms.includes(atomIndex));
  return (
    element !== 'C' ||
    formalCharge !== 0 ||
    unpairedElectronCount > 0 ||
    doubleBonds.length === 2 ||
    showsAllAtoms
  );
}

function createLabel(drawing: SkeletalDrawing, atomIndex: number): AtomLabel {
  const atom = drawing.atoms[atomIndex];
  const { element, hydrogenCount, formalCharge } = atom;
  const neighbors = listNeighborAtoms(drawing, atomIndex);
  const magnitude = Math.abs(formalCharge);
  const sign = formalCharge > 0 ? '+' : '−';
  const charge = magnitude > 1 ? `${magnitude}${sign}` : sign.repeat(magnitude);
  return {
    element,
    x: BOND_LENGTH * atom.x,
    y: BOND_LENGTH * atom.y,
    hydrogens:
      hydrogenCount > 1 ? convertToSubscripts(`H${hydrogenCount}`) : 'H'.repeat(hydrogenCount),
    hydrogenSide: selectHydrogenSide(atom, neighbors),
    superscript: '•'.repeat(atom.unpairedElectronCount) + charge,
    superscriptSide: selectSuperscriptSide(atom, neighbors),
  };
}

/** A superscript stands in an upper corner through which no bond leaves. */
function selectSuperscriptSide(
  atom: DrawnAtom,
  neighbors: DrawnAtom[]
): AtomLabel['superscriptSide'] {
  const upperNeighbors = neighbors.filter(({ y }) => atom.y - y > MIN_BOND_OFFSET);
  return findFreeSide(atom, upperNeighbors) ?? 'above';
}

function findFreeSide(atom: DrawnAtom, neighbors: DrawnAtom[]): 'left' | 'right' | null {
  if (neighbors.every(({ x }) => x - atom.x <= MIN_BOND_OFFSET)) {
    return 'right';
  }
  return neighbors.every(({ x }) => atom.x - x <= MIN_BOND_OFFSET) ? 'left' : null;
}

/** Hydrogens stand beside the symbol, unless bonds leave it on both sides. */
function selectHydrogenSide(atom: DrawnAtom, neighbors: DrawnAtom[]): AtomLabel['hydrogenSide'] {
  const hasBondsBelow = sumValues(neighbors.map(({ y }) => y - atom.y)) > 0;
  return findFreeSide(atom, neighbors) ?? (hasBondsBelow ? 'above' : 'below');
}

function createBondPath(drawing: SkeletalDrawing, bond: DrawnBond, labelFlags: boolean[]): string {
  const [first, second] = bond.atoms.map(index => drawing.atoms[index]);
  const angle = Math.atan2(second.y - first.y, second.x - first.x);
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  const length = BOND_LENGTH * Math.hypot(second.x - first.x, second.y - first.y);

  /** `along` is measured from the first atom, and `across` from the bond's axis. */
  function formatPoint(along: number, across: number): string {
    const x = BOND_LENGTH * first.x + along * cosine - across * sine;
    const y = BOND_LENGTH * first.y + along * sine + across * cosine;
    return `${x.toFixed(1)},${y.toFixed(1)}`;
  }
  /** A line stops short of a label, and `vertexInset` short of an implicit carbon. */
  function computeSpan(vertexInset: number): [start: number, end: number] {
    const [startInset, endInset] = bond.atoms.map(index => {
      const extraWidth = SECOND_LETTER_CLEARANCE * (drawing.atoms[index].element.length - 1);
      return labelFlags[index] ? LABEL_CLEARANCE + extraWidth * Math.abs(cosine) : vertexInset;
    });
    return [startInset, length - endInset];
  }
  function formatLine(across: number, vertexInset = 0): string {
    const [start, end] = computeSpan(vertexInset);
    return `M${formatPoint(start, across)}L${formatPoint(end, across)}`;
  }
  function formatWedgeSection(fraction: number): string {
    const [start, end] = computeSpan(0);
    const along = start + fraction * (end - start);
    const halfWidth = fraction * WEDGE_HALF_WIDTH;
    return `M${formatPoint(along, -halfWidth)}L${formatPoint(along, halfWidth)}`;
  }

  if (bond.wedge === 'up') {
    return `${formatWedgeSection(1)}L${formatPoint(computeSpan(0)[0], 0)}Z`;
  }
  if (bond.wedge === 'down') {
    const fractions = Array.from({ length: HASH_COUNT }, (_, index) => (index + 1) / HASH_COUNT);
    return fractions.map(formatWedgeSection).join('');
  }
  if (bond.order === 3) {
    return formatLine(0) + formatLine(-0.8 * LINE_SPACING) + formatLine(0.8 * LINE_SPACING);
  }
  if (bond.order === 2) {
    const side = selectInnerSide(drawing, bond, labelFlags);
    // Centred lines reach past an implicit carbon, to meet its other bonds.
    const overshoot = -LINE_SPACING / 4;
    return side === 0
      ? formatLine(-LINE_SPACING / 2, overshoot) + formatLine(LINE_SPACING / 2, overshoot)
      : formatLine(0) + formatLine(side * LINE_SPACING, INNER_LINE_INSET);
  }
  return formatLine(0);
}

/** Returns the side (±1) of a double bond's second line, or 0 when both lines are centred. */
function selectInnerSide(drawing: SkeletalDrawing, bond: DrawnBond, labelFlags: boolean[]): number {
  const [first, second] = bond.atoms.map(index => drawing.atoms[index]);
  const findSide = ({ x, y }: DrawnAtom) =>
    Math.round((second.x - first.x) * (y - first.y) - (second.y - first.y) * (x - first.x));
  const findMajoritySide = (atoms: DrawnAtom[]) => Math.sign(sumValues(atoms.map(findSide)));

  const isInRing = ({ atoms }: DrawnBond, ring: number[]) => atoms.every(a => ring.includes(a));
  const countDoubleBonds = (ring: number[]) =>
    drawing.bonds.filter(other => other.order === 2 && isInRing(other, ring)).length;
  const [ring] = drawing.rings
    .filter(candidate => isInRing(bond, candidate))
    .sort((a, b) => countDoubleBonds(b) - countDoubleBonds(a));
  if (ring) {
    return findMajoritySide(ring.map(index => drawing.atoms[index]));
  }
  if (bond.atoms.every(index => labelFlags[index])) {
    return 0;
  }
  const neighborLists = bond.atoms.map(index => listNeighborAtoms(drawing, index));
  const isTerminal = neighborLists.some(neighbors => neighbors.length === 1);
  return findMajoritySide(neighborLists.flat()) || (isTerminal ? 0 : 1);
}
