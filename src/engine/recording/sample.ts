import { groupBySpecies } from '@/src/chemistry/species';
import type { SystemSettings } from '@/src/chemistry/system';
import type { Molecule, Topology } from '@/src/chemistry/topology';
import { computeIdealPressure } from '@/src/simulation/idealGas';
import { computeTemperature } from '@/src/simulation/kinetics';

import { SAMPLE_INTERVAL_STEPS, type SampleBlock } from '../analysis/types';
import { estimateSampleBytes, estimateSummaryBytes } from './memory';

export interface RecordedSettings extends SystemSettings {
  isInsulated: boolean;
}

export interface SampleEnergies {
  potentialEnergyEv: number;
  kineticEnergyEv: number;
}

/** Sums over all samples so far. The difference of two gives the mean between them. */
export interface RunningSums extends SampleEnergies {
  /** The number of samples with a box. Only they add to the pressures. */
  boxedSampleCount: number;
  pressureBar: number;
  idealPressureBar: number;
}

export interface SpeciesAmount extends Pick<Molecule, 'key' | 'label'> {
  count: number;
}

/** The part of a sample that the charts need, and that can outlive its atoms. */
export interface SampleSummary extends SampleEnergies {
  step: number;
  /** Consecutive samples with equal settings share the object. */
  settings: RecordedSettings;
  /** The first step of those samples. */
  settingsStep: number;
  amounts: readonly SpeciesAmount[];
  sums: RunningSums;
  byteLength: number;
}

export interface Sample {
  summary: SampleSummary;
  /** Å, 3N. */
  positions: Float32Array;
  /** Å/ps, 3N. */
  velocities: Float32Array;
  /** Elementary charges, N. */
  partialCharges: Float32Array;
  topology: Topology;
  /** The reactants of the net equation: the molecules at the start or at the last change of charge. */
  initialMolecules: Molecule[];
  /** Without what it shares with the previous sample. */
  byteLength: number;
}

const ZERO_SUMS: RunningSums = {
  potentialEnergyEv: 0,
  kineticEnergyEv: 0,
  boxedSampleCount: 0,
  pressureBar: 0,
  idealPressureBar: 0,
};

/** Returns the samples of `block` that follow `previous`. A restarted run repeats its first step. */
export function createSamples(
  block: SampleBlock,
  settings: RecordedSettings,
  previous?: Sample
): Sample[] {
  const samples: Sample[] = [];
  const firstIndex = previous?.summary.step === block.firstStep ? 1 : 0;
  for (let index = firstIndex; index < block.topologies.length; index++) {
    samples.push(createSample(block, index, settings, samples[samples.length - 1] ?? previous));
  }
  return samples;
}

function createSample(
  block: SampleBlock,
  index: number,
  settings: RecordedSettings,
  previous?: Sample
): Sample {
  const topology = block.topologies[index];
  const atomCount = block.partialCharges.length / block.topologies.length;
  const start = index * atomCount;
  const end = start + atomCount;
  const hasSameCharge = previous?.summary.settings.charge === settings.charge;
  return {
    summary: createSummary(block, index, settings, previous),
    positions: block.positions.subarray(3 * start, 3 * end),
    velocities: block.velocities.subarray(3 * start, 3 * end),
    partialCharges: block.partialCharges.subarray(start, end),
    topology,
    initialMolecules: hasSameCharge ? previous.initialMolecules : topology.molecules,
    byteLength: estimateSampleBytes(atomCount, topology, previous?.topology),
  };
}

function createSummary(
  block: SampleBlock,
  index: number,
  { charge, boxEnabled, targetTemperature, isInsulated }: RecordedSettings,
  previous?: Sample
): SampleSummary {
  const step = block.firstStep + index * SAMPLE_INTERVAL_STEPS;
  const boxLength = block.boxLengths[index];
  const settings = { charge, boxEnabled, boxLength, targetTemperature, isInsulated };
  const hasSameSettings = previous && areSettingsEqual(previous.summary.settings, settings);
  const { molecules } = block.topologies[index];
  const amounts =
    previous?.topology.molecules === molecules ? previous.summary.amounts : listAmounts(molecules);
  return {
    step,
    potentialEnergyEv: block.potentialEnergiesEv[index],
    kineticEnergyEv: block.kineticEnergiesEv[index],
    settings: hasSameSettings ? previous.summary.settings : settings,
    settingsStep: hasSameSettings ? previous.summary.settingsStep : step,
    amounts,
    sums: addToSums(previous?.summary.sums ?? ZERO_SUMS, block, index, boxEnabled),
    byteLength: estimateSummaryBytes(amounts.length),
  };
}

function addToSums(
  sums: RunningSums,
  block: SampleBlock,
  index: number,
  boxEnabled: boolean
): RunningSums {
  const { molecules, formalCharges } = block.topologies[index];
  const temperatureK = computeTemperature(block.kineticEnergiesEv[index], formalCharges.length);
  const idealPressureBar = boxEnabled
    ? computeIdealPressure(molecules.length, temperatureK, block.boxLengths[index])
    : 0;
  return {
    potentialEnergyEv: sums.potentialEnergyEv + block.potentialEnergiesEv[index],
    kineticEnergyEv: sums.kineticEnergyEv + block.kineticEnergiesEv[index],
    boxedSampleCount: sums.boxedSampleCount + Number(boxEnabled),
    pressureBar: sums.pressureBar + block.pressuresBar[index],
    idealPressureBar: sums.idealPressureBar + idealPressureBar,
  };
}

function areSettingsEqual(first: RecordedSettings, second: RecordedSettings): boolean {
  return (
    first.charge === second.charge &&
    first.boxEnabled === second.boxEnabled &&
    first.boxLength === second.boxLength &&
    first.targetTemperature === second.targetTemperature &&
    first.isInsulated === second.isInsulated
  );
}

function listAmounts(molecules: readonly Molecule[]): SpeciesAmount[] {
  return groupBySpecies(molecules).map(group => ({
    key: group[0].key,
    label: group[0].label,
    count: group.length,
  }));
}
