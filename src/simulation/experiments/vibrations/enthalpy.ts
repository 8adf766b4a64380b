import { ELEMENTS, type ElementSymbol } from '@/src/chemistry/elements';
import { createStructure, type ChargedStructure } from '@/src/chemistry/structure';
import type { Topology } from '@/src/chemistry/topology';
import type { Vector3 } from '@/src/chemistry/vector';
import type { Potential } from '@/src/potential/potential';

import { mapTasks, scaleProgress, type Task } from '../../task';
import { BOLTZMANN_EV_PER_K } from '../../units';
import { EnergySurface, type SurfacePoint } from '../EnergySurface';
import { computeSecondDerivatives } from '../hessian';
import {
  checkAtomCount,
  createFailure,
  MAX_VIBRATION_ATOM_COUNT,
  WAVENUMBER_SCALE_FACTOR,
  type ExperimentResult,
} from '../limits';
import { convertToKjPerMol } from '../profile';
import { computeNormalModes, type NormalMode } from './normalModes';

const THERMAL_ENERGY_EV = BOLTZMANN_EV_PER_K * 298.15;
const EV_PER_WAVENUMBER = 1.239842e-4;

/**
 * The gas that stands for each element, and its enthalpy of formation at 298.15 K from the element's
 * standard state, which for a solid or liquid the model cannot compute. Sources: docs/experiments.md.
 */
const REFERENCE_GASES: Record<ElementSymbol, { atomCount: 1 | 2; enthalpyKjPerMol: number }> = {
  H: { atomCount: 2, enthalpyKjPerMol: 0 },
  N: { atomCount: 2, enthalpyKjPerMol: 0 },
  O: { atomCount: 2, enthalpyKjPerMol: 0 },
  F: { atomCount: 2, enthalpyKjPerMol: 0 },
  Cl: { atomCount: 2, enthalpyKjPerMol: 0 },
  Br: { atomCount: 2, enthalpyKjPerMol: 30.9 },
  I: { atomCount: 2, enthalpyKjPerMol: 62.4 },
  C: { atomCount: 1, enthalpyKjPerMol: 716.7 },
  P: { atomCount: 1, enthalpyKjPerMol: 316.5 },
  S: { atomCount: 1, enthalpyKjPerMol: 277.2 },
  B: { atomCount: 1, enthalpyKjPerMol: 565 },
  Si: { atomCount: 1, enthalpyKjPerMol: 450 },
  Li: { atomCount: 1, enthalpyKjPerMol: 159.3 },
  Na: { atomCount: 1, enthalpyKjPerMol: 107.5 },
};

/** A minimum of the energy, treated as an ideal gas of harmonic oscillators. */
interface HarmonicAnalysis {
  surface: EnergySurface;
  positions: Float64Array;
  modes: NormalMode[];
  dipoleDerivatives: Vector3[];
  /** At 298.15 K, relative to free atoms at rest. */
  enthalpyKjPerMol: number;
}

export interface SpeciesAnalysis extends HarmonicAnalysis {
  topology: Topology;
  formationEnthalpyKjPerMol: number;
}

/** Relaxes `species`, and adds its enthalpy of formation to the analysis of that minimum. */
export function* analyzeSpecies(
  potential: Potential,
  species: ChargedStructure
): Task<ExperimentResult<SpeciesAnalysis>> {
  const failure = checkAtomCount(species.structure.elements.length, MAX_VIBRATION_ATOM_COUNT);
  if (failure) {
    return failure;
  }
  const standardState = computeStandardStateEnthalpy(potential, species.structure.elements);
  const standardStateKjPerMol = yield* scaleProgress(standardState, 0, 0.05);
  const minimum = yield* scaleProgress(analyzeMinimum(potential, species), 0.2, 0.9);
  const topology = minimum.surface.perceiveTopology(minimum.positions);
  const initialMolecules = minimum.surface.perceiveTopology(species.structure.positions).molecules;
  if (initialMolecules.length === 1 && topology.molecules.length > 1) {
    return createFailure(`${initialMolecules[0].label} falls apart as a gas.`);
  }
  return {
    ok: true,
    ...minimum,
    topology,
    formationEnthalpyKjPerMol: minimum.enthalpyKjPerMol - standardStateKjPerMol,
  };
}

function* analyzeMinimum(
  potential: Potential,
  { structure, charge }: ChargedStructure
): Task<HarmonicAnalysis> {
  const surface = new EnergySurface(potential, structure.elements, charge);
  // The modes reveal a saddle point anyway, so only such a start pays for the minimum check.
  const stationary = yield* surface.findMinimum(structure.positions, {
    minimumCheckEnabled: false,
  });
  const analysis = yield* analyzeStationaryPoint(surface, stationary);
  return analysis.modes.some(mode => mode.harmonicWavenumber < 0)
    ? yield* analyzeStationaryPoint(surface, yield* surface.findMinimum(stationary.positions))
    : analysis;
}

function* analyzeStationaryPoint(
  surface: EnergySurface,
  { positions, energyEv }: SurfacePoint
): Task<HarmonicAnalysis> {
  const { hessian, dipoleDerivatives } = yield* computeSecondDerivatives(surface, positions);
  const modes = computeNormalModes({ elements: surface.elements, positions }, hessian);
  const rigidMotionCount = positions.length - modes.length;
  // H = E + vibrations + ½·kT per translation and rotation + pV
  const enthalpyEv =
    energyEv +
    modes.reduce((sum, mode) => sum + computeVibrationalEnergy(mode), 0) +
    (rigidMotionCount / 2 + 1) * THERMAL_ENERGY_EV;
  const enthalpyKjPerMol = convertToKjPerMol(enthalpyEv);
  return { surface, positions, modes, dipoleDerivatives, enthalpyKjPerMol };
}

/** Returns the enthalpy of `elements` in their standard states, on the scale of `analyzeMinimum`. */
function* computeStandardStateEnthalpy(
  potential: Potential,
  elements: readonly ElementSymbol[]
): Task<number> {
  const symbols = [...new Set(elements)];
  const enthalpiesPerAtom = yield* mapTasks(symbols, function* (symbol) {
    const { atomCount, enthalpyKjPerMol } = REFERENCE_GASES[symbol];
    const bondLength = 2 * ELEMENTS[symbol].covalentRadius;
    const structure = createStructure(
      Array.from({ length: atomCount }, (_, index) => [symbol, index * bondLength, 0, 0])
    );
    const gas = yield* analyzeMinimum(potential, { structure, charge: 0 });
    return (gas.enthalpyKjPerMol - enthalpyKjPerMol) / atomCount;
  });
  return elements.reduce((sum, symbol) => sum + enthalpiesPerAtom[symbols.indexOf(symbol)], 0);
}

/**
 * Returns the zero-point and thermal energy in eV. An anharmonic zero-point energy lies between
 * half of the harmonic quantum and half of the fundamental one, so it takes their mean.
 */
function computeVibrationalEnergy({ harmonicWavenumber }: NormalMode): number {
  if (harmonicWavenumber <= 0) {
    return THERMAL_ENERGY_EV;
  }
  const harmonicEv = harmonicWavenumber * EV_PER_WAVENUMBER;
  const fundamentalEv = WAVENUMBER_SCALE_FACTOR * harmonicEv;
  return (
    (harmonicEv + fundamentalEv) / 4 + fundamentalEv / Math.expm1(fundamentalEv / THERMAL_ENERGY_EV)
  );
}
