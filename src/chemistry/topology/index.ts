export { createTopology } from './createTopology';
export { EMPTY_TOPOLOGY, perceiveTopology } from './perceiveTopology';
export type { Bond, Molecule, Topology } from './types';
