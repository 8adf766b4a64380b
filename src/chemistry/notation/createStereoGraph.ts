import { listNeighbors } from '../bonds';
import { isElementSymbol, type ElementSymbol } from '../elements';
import { validateTotalCharge } from '../formats/content';
import type { FormatError } from '../formats/errors';
import type { FormatFailure, MoleculeNotation } from '../formats/types';
import { MAX_ATOM_COUNT } from '../limits';
import type { Bond } from '../topology/types';
import { createFailure } from '../xyz/errors';
import { listRings, type OclMolecule } from './openChemLib';
import { parseNotation, type ParsedNotation } from './parseNotation';
import { listChiralQuads, listCisTransConfigurations } from './stereochemistry';
import type { AtomQuad, StereoGraph } from './stereoGraph';

/** The highest sums of bond orders, as in SiF₆²⁻, PF₆⁻, SF₆, ClO₄⁻ and IF₇. */
const MAX_VALENCES: Record<ElementSymbol, number> = {
  H: 1,
  Li: 1,
  Na: 1,
  B: 4,
  C: 4,
  N: 4,
  O: 3,
  F: 2,
  Si: 6,
  P: 6,
  S: 6,
  Cl: 7,
  Br: 7,
  I: 7,
};

/** A MOL file's atoms keep their order. Implicit hydrogens follow all other atoms. */
export function createStereoGraph(
  notation: MoleculeNotation
): { ok: true; graph: StereoGraph; charge: number } | FormatFailure {
  const parsed = parseNotation(notation);
  if ('code' in parsed) {
    return createFailure([parsed]);
  }
  const { molecule, implicitHydrogenCounts, outputIndices } = parsed;
  const elements: ElementSymbol[] = [];
  for (const [index, outputIndex] of outputIndices.entries()) {
    const line = 'atoms' in notation ? notation.atoms[outputIndex].line : 1;
    const symbol = molecule.getAtomLabel(index);
    if (!isElementSymbol(symbol)) {
      return createFailure([{ code: 'unknownElement', line, symbol }]);
    }
    if (molecule.getOccupiedValence(index) + implicitHydrogenCounts[index] > MAX_VALENCES[symbol]) {
      return createFailure([{ code: 'valenceExceeded', line, element: symbol }]);
    }
    elements[outputIndex] = symbol;
  }

  const graph = assembleGraph(parsed, elements);
  const charge = graph.formalCharges.reduce((sum, formalCharge) => sum + formalCharge, 0);
  const errors: FormatError[] = validateTotalCharge(charge, graph.elements);
  if (graph.elements.length > MAX_ATOM_COUNT) {
    errors.unshift({ code: 'tooManyAtoms', line: 1, declaredCount: graph.elements.length });
  }
  return errors.length > 0 ? createFailure(errors) : { ok: true, graph, charge };
}

function assembleGraph(parsed: ParsedNotation, explicitElements: ElementSymbol[]): StereoGraph {
  const { molecule, implicitHydrogenCounts, outputIndices } = parsed;
  const hydrogenParents = implicitHydrogenCounts.flatMap((count, index) =>
    new Array<number>(count).fill(index)
  );
  const elements = explicitElements.concat(hydrogenParents.map(() => 'H'));
  const formalCharges = elements.map(() => 0);
  outputIndices.forEach((outputIndex, index) => {
    formalCharges[outputIndex] = molecule.getAtomCharge(index);
  });
  const listBondedAtoms = (bonds: readonly Bond[]) =>
    listNeighbors(
      elements.length,
      bonds.flatMap(bond => bond.atoms)
    ).map(indices => indices.sort((a, b) => a - b));

  // These use openchemlib's atom indices, by which its parities are defined.
  const sourceBonds = listBonds(molecule, hydrogenParents);
  const sourceNeighbors = listBondedAtoms(sourceBonds);

  const mapIndex = (index: number) => outputIndices[index] ?? index;
  const mapQuad = ([a, b, c, d]: AtomQuad): AtomQuad => [
    mapIndex(a),
    mapIndex(b),
    mapIndex(c),
    mapIndex(d),
  ];
  const bonds = sourceBonds.map((bond): Bond => {
    const atoms = bond.atoms.map(mapIndex);
    return { ...bond, atoms: [Math.min(...atoms), Math.max(...atoms)] };
  });
  return {
    elements,
    formalCharges,
    bonds,
    neighbors: listBondedAtoms(bonds),
    rings: listRings(molecule).map(ring => ring.map(mapIndex)),
    chiralQuads: listChiralQuads(molecule, sourceNeighbors).map(mapQuad),
    cisTransConfigurations: listCisTransConfigurations(molecule, sourceNeighbors).map(
      ({ atoms, isCis }) => ({ atoms: mapQuad(atoms), isCis })
    ),
  };
}

/** Returns the bonds of `molecule`, and one to a new atom for each of `hydrogenParents`. */
function listBonds(molecule: OclMolecule, hydrogenParents: readonly number[]): Bond[] {
  const bonds = Array.from({ length: molecule.getAllBonds() }, (_, index): Bond => ({
    atoms: [molecule.getBondAtom(0, index), molecule.getBondAtom(1, index)],
    // A bond to a metal can have order 0.
    order: Math.max(1, molecule.getBondOrder(index)),
    isDelocalized: molecule.isAromaticBond(index),
  }));
  hydrogenParents.forEach((parent, index) => {
    bonds.push({ atoms: [parent, molecule.getAllAtoms() + index], order: 1, isDelocalized: false });
  });
  return bonds;
}
