import type { Topology } from '@/src/chemistry/topology';

import { convertEnergy } from '../energyUnits';
import type { Task } from '../task';
import type { EnergySurface, SurfacePoint } from './EnergySurface';

/** One point of an energy curve, with what the 3D view needs to draw it. */
export interface ProfilePoint {
  /** The abscissa, which ascends along the curve. */
  value: number;
  energyKjPerMol: number;
  positions: Float64Array;
  topology: Topology;
}

export interface ProfileSample {
  value: number;
  point: SurfacePoint & { topology?: Topology };
}

/** Measures the energies from `zeroEnergyEv`, and perceives the topologies that are missing. */
export function* createProfilePoints(
  surface: EnergySurface,
  samples: readonly ProfileSample[],
  zeroEnergyEv: number
): Task<ProfilePoint[]> {
  const points: ProfilePoint[] = [];
  for (const { value, point } of samples) {
    points.push({
      value,
      energyKjPerMol: convertToKjPerMol(point.energyEv - zeroEnergyEv),
      positions: point.positions,
      topology: point.topology ?? surface.perceiveTopology(point.positions),
    });
    yield points.length / samples.length;
  }
  return points;
}

export function convertToKjPerMol(energyEv: number): number {
  return convertEnergy(energyEv, 'kJ/mol');
}
