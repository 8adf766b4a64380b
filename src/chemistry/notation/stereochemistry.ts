// openchemlib defines each parity by the order of the neighbours' indices. `neighbors` therefore
// uses its atom indices, lists each atom's neighbours in ascending order, and has the implicit
// hydrogens last.

import type { AdjacencyList } from '../topology/types';
import { loadOpenChemLib, type OclMolecule } from './openChemLib';
import type { AtomQuad, CisTransConfiguration } from './stereoGraph';

/** Returns the quads of the specified stereocentres and allenes. */
export function listChiralQuads(molecule: OclMolecule, neighbors: AdjacencyList): AtomQuad[] {
  const { Molecule } = loadOpenChemLib();
  const quads: AtomQuad[] = [];
  for (let center = 0; center < molecule.getAtoms(); center++) {
    const parity = molecule.getAtomParity(center);
    if (parity === Molecule.cAtomParity1) {
      quads.push(...listParity1Quads(center, neighbors));
    } else if (parity === Molecule.cAtomParity2) {
      quads.push(...listParity1Quads(center, neighbors).map(mirrorQuad));
    }
  }
  return quads;
}

export function listCisTransConfigurations(
  molecule: OclMolecule,
  neighbors: AdjacencyList
): CisTransConfiguration[] {
  const { Molecule } = loadOpenChemLib();
  const configurations: CisTransConfiguration[] = [];
  for (let bondIndex = 0; bondIndex < molecule.getBonds(); bondIndex++) {
    const parity = molecule.getBondParity(bondIndex);
    const isCis = parity === Molecule.cBondParityZor2;
    const b = molecule.getBondAtom(0, bondIndex);
    const c = molecule.getBondAtom(1, bondIndex);
    const a = neighbors[b].find(index => index !== c);
    const d = neighbors[c].find(index => index !== b);
    const isSpecified = isCis || parity === Molecule.cBondParityEor1;
    if (
      isSpecified &&
      molecule.getBondOrder(bondIndex) === 2 &&
      a !== undefined &&
      d !== undefined
    ) {
      configurations.push({ atoms: [a, b, c, d], isCis });
    }
  }
  return configurations;
}

/** With parity 1, the first three neighbours run clockwise when the last points away. */
function listParity1Quads(center: number, neighbors: AdjacencyList): AtomQuad[] {
  const [a, b, c, d] = neighbors[center];
  switch (neighbors[center].length) {
    case 2: {
      const [first, last] = [a, b].map(end => neighbors[end].filter(index => index !== center)[0]);
      const isAllene = [a, b].every(end => neighbors[end].length === 3);
      return isAllene ? [[first, b, a, last]] : [];
    }
    case 3:
      return [[center, a, c, b]];
    default:
      return [
        [center, a, c, b],
        [center, a, b, d],
        [center, b, c, d],
        [center, c, a, d],
      ];
  }
}

function mirrorQuad([a, b, c, d]: AtomQuad): AtomQuad {
  return [a, b, d, c];
}
