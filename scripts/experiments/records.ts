// The JSON lines of `npm run experiment`.

import type { ChargedStructure } from '@/src/chemistry/structure';
import type { Potential } from '@/src/potential/potential';
import {
  guideReaction,
  type ReactionPathInput,
} from '@/src/simulation/experiments/path/guideReaction';
import type { ProfilePoint } from '@/src/simulation/experiments/profile';
import { scanCoordinate, type ScanInput } from '@/src/simulation/experiments/scan/scanCoordinate';
import { analyzeVibrations } from '@/src/simulation/experiments/vibrations/analyzeVibrations';
import { runTask } from '@/src/simulation/task';

export function createErrorRecord(message: string): object {
  return { errors: [{ line: 0, message }] };
}

export function createScanRecord(potential: Potential, input: ScanInput): object {
  const scan = runTask(scanCoordinate(potential, input));
  return scan.ok ? { points: removeFrames(scan.points) } : createErrorRecord(scan.message);
}

export function createPathRecord(potential: Potential, input: ReactionPathInput): object {
  const path = runTask(guideReaction(potential, input));
  if (!path.ok) {
    return createErrorRecord(path.message);
  }
  return {
    activationEnergyKjPerMol: path.activationEnergyKjPerMol,
    reactionEnergyKjPerMol: path.reactionEnergyKjPerMol,
    equation: path.equation,
    hasExpectedProducts: path.hasExpectedProducts,
    imaginaryWavenumber: path.transitionState?.imaginaryWavenumber ?? null,
    points: removeFrames(path.points),
  };
}

export function createVibrationsRecord(potential: Potential, input: ChargedStructure): object {
  const analysis = runTask(analyzeVibrations(potential, input));
  if (!analysis.ok) {
    return createErrorRecord(analysis.message);
  }
  return {
    wavenumbers: analysis.modes.map(mode => mode.wavenumber),
    intensities: analysis.modes.map(mode => mode.intensity),
    formationEnthalpyKjPerMol: analysis.formationEnthalpyKjPerMol,
    dipoleDebye: analysis.dipoleDebye,
  };
}

function removeFrames(points: ProfilePoint[]): Pick<ProfilePoint, 'value' | 'energyKjPerMol'>[] {
  return points.map(({ value, energyKjPerMol }) => ({ value, energyKjPerMol }));
}
