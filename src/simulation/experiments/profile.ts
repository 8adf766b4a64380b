import type { Topology } from '@/src/chemistry/topology';

import { convertEnergy } from '../energyUnits';

/** One point of an energy curve, with what the 3D view needs to draw it. */
export interface ProfilePoint {
  /** The abscissa, which ascends along the curve. */
  value: number;
  energyKjPerMol: number;
  positions: Float64Array;
  topology: Topology;
}

export function convertToKjPerMol(energyEv: number): number {
  return convertEnergy(energyEv, 'kJ/mol');
}
