export { contradictsPartialCharges } from './charges';
export { createTopology } from './createTopology';
export {
  getMoleculeSignature,
  groupBySharedAtoms,
  listAtomIndices,
  listBondPairs,
  renumberAtoms,
  replaceMolecules,
  subtractMolecules,
  sumCharges,
} from './molecules';
export { EMPTY_TOPOLOGY, perceiveTopology } from './perceiveTopology';
export type { Bond, Molecule, Topology } from './types';
