import { ELEMENTS } from '@/src/chemistry/elements';
import type { ChargedStructure } from '@/src/chemistry/structure';
import { sumValues } from '@/src/chemistry/sum';
import type { Topology } from '@/src/chemistry/topology';
import { addScaledVector, computeLength, ZERO_VECTOR, type Vector3 } from '@/src/chemistry/vector';
import type { Potential } from '@/src/potential/potential';

import type { Task } from '../../task';
import { computeMaxNorm } from '../../vectorArrays';
import type { EnergySurface } from '../EnergySurface';
import { computeDipole } from '../hessian';
import { WAVENUMBER_SCALE_FACTOR, type ExperimentResult } from '../limits';
import { analyzeSpecies } from './enthalpy';
import { ModeNamer } from './modeNames';

const DEBYE_PER_E_ANGSTROM = 4.8032;
/** The infrared intensity in km/mol of a mode whose dipole derivative is 1 e/√u. */
const INTENSITY_OF_UNIT_DERIVATIVE = 974.88;

export interface Vibration {
  /** In cm⁻¹, scaled by WAVENUMBER_SCALE_FACTOR. It is 0 for a motion that nothing restores. */
  wavenumber: number;
  /** The infrared intensity in km/mol. */
  intensity: number;
  /** Such as `C=O stretch` or `Partly C–O stretch`, or null when no motion stands out. */
  name: string | null;
  /** 3N. The atom that moves farthest has a unit vector. */
  displacements: Float32Array;
}

export interface VibrationAnalysis {
  /** The relaxed geometry, about which the modes oscillate. */
  positions: Float64Array;
  topology: Topology;
  /** By ascending wavenumber. */
  modes: Vibration[];
  /** Of the gas at 298.15 K. */
  formationEnthalpyKjPerMol: number;
  dipoleDebye: number;
}

/** Relaxes the structure, and computes its infrared spectrum and enthalpy of formation. */
export function* analyzeVibrations(
  potential: Potential,
  input: ChargedStructure
): Task<ExperimentResult<VibrationAnalysis>> {
  const { elements } = input.structure;
  const minimum = yield* analyzeSpecies(potential, input);
  if (!minimum.ok) {
    return minimum;
  }
  const { surface, positions, topology, dipoleDerivatives } = minimum;
  const namer = new ModeNamer({ elements, positions }, topology);
  const modes = minimum.modes.map(({ harmonicWavenumber, displacements }) => {
    const maxDisplacement = computeMaxNorm(displacements);
    return {
      wavenumber: WAVENUMBER_SCALE_FACTOR * Math.max(0, harmonicWavenumber),
      intensity: computeIntensity(displacements, dipoleDerivatives),
      name: namer.nameMode(displacements),
      displacements: new Float32Array(displacements.map(value => value / maxDisplacement)),
    };
  });
  return {
    ok: true,
    positions,
    topology,
    modes,
    formationEnthalpyKjPerMol: minimum.formationEnthalpyKjPerMol,
    dipoleDebye: computeDipoleDebye(surface, positions),
  };
}

function computeIntensity(displacements: Float64Array, dipoleDerivatives: Vector3[]): number {
  const derivative = dipoleDerivatives.reduce(
    (sum, term, index) => addScaledVector(sum, term, displacements[index]),
    ZERO_VECTOR
  );
  return INTENSITY_OF_UNIT_DERIVATIVE * computeLength(derivative) ** 2;
}

/** An ion's dipole refers to its centre of mass, where a cancelling charge is therefore placed. */
function computeDipoleDebye(surface: EnergySurface, positions: Float64Array): number {
  const masses = surface.elements.map(element => ELEMENTS[element].mass);
  const totalMass = sumValues(masses);
  const charges = surface
    .evaluatePositions(positions)
    .partialCharges.map((charge, index) => charge - (surface.charge * masses[index]) / totalMass);
  return DEBYE_PER_E_ANGSTROM * computeLength(computeDipole(positions, charges));
}
