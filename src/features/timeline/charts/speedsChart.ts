import { range, tickStep } from 'd3-array';

import type { ChartSeries } from '@/src/components/ui/chartData';
import { findSummary, listSummaries, type Recording } from '@/src/engine/recording/recording';
import { getSample } from '@/src/engine/recording/sampleChunks';
import { computeSpeedDensity } from '@/src/simulation/idealGas';
import { computeMean } from '@/src/simulation/statistics';

import { getSpeciesCount, selectPlottedSpecies, type PlottedSpecies } from './plottedSpecies';
import { surveySpeeds, type SpeciesSpeeds } from './speedSurvey';
import type { TimelineChart } from './timelineChart';

export const MIN_MOLECULE_COUNT = 4;

const BIN_COUNT_HINT = 30;

/** The axis reaches this multiple of the most probable speed, which 99.9% of molecules stay below. */
const TAIL_FACTOR = 2.85;

/** In m/s. It keeps the axis and the curve finite at 0 K. */
const MIN_SPEED_SCALE = 1;

type SurveyedSpecies = PlottedSpecies & SpeciesSpeeds;

/** Returns null when no species has MIN_MOLECULE_COUNT molecules at `step`. */
export function createSpeedsChart(recording: Recording, step: number): TimelineChart | null {
  const summary = findSummary(recording, Math.max(step, recording.firstStep));
  const plottedSpecies = selectPlottedSpecies(listSummaries(recording)).filter(
    ({ key }) => getSpeciesCount(summary, key) >= MIN_MOLECULE_COUNT
  );
  if (plottedSpecies.length === 0) {
    return null;
  }
  const { temperatureK, speedsByKey } = surveySpeeds(
    recording,
    getSample(recording.chunks, summary.step)
  );
  const speciesList = plottedSpecies.map(species => ({ ...species, ...speedsByKey[species.key] }));

  const maxSpeed = Math.max(MIN_SPEED_SCALE, ...speciesList.map(computeMaxSpeed));
  const binWidth = tickStep(0, maxSpeed, BIN_COUNT_HINT);
  const binCount = Math.floor(maxSpeed / binWidth) + 1;
  const legend = speciesList.map(({ label, color, speeds }) => ({
    label: `${label} rms`,
    color,
    valueText: formatRmsSpeed(speeds),
  }));

  return {
    title: 'Speeds of the molecules',
    note: `Maxwell–Boltzmann at ${temperatureK.toFixed(0)} K`,
    xAxis: { label: 'Speed', unit: 'm/s', range: { min: 0, max: binCount * binWidth } },
    yAxis: { label: 'Molecules', unit: '%' },
    baselineY: 0,
    series: speciesList.flatMap(species => createSeries(species, binCount, binWidth)),
    getLegend: () => legend,
  };
}

/** Returns the histogram, and the curve of its expected heights. */
function createSeries(species: SurveyedSpecies, binCount: number, binWidth: number): ChartSeries[] {
  const { label, color, speeds } = species;
  const mostProbableSpeed = Math.max(MIN_SPEED_SCALE, species.mostProbableSpeed);
  const bars = range(binCount).map(binIndex => ({ x: (binIndex + 0.5) * binWidth, y: 0 }));
  for (const speed of speeds) {
    bars[Math.floor(speed / binWidth)].y += 100 / speeds.length;
  }
  const curve = bars.map(({ x }) => ({
    x,
    y: 100 * binWidth * computeSpeedDensity(x, mostProbableSpeed),
  }));
  return [
    { label, color, shape: 'bars', points: bars },
    { label: `${label} Maxwell–Boltzmann`, color, shape: 'smooth', points: curve },
  ];
}

function computeMaxSpeed({ speeds, mostProbableSpeed }: SpeciesSpeeds): number {
  return Math.max(TAIL_FACTOR * mostProbableSpeed, ...speeds);
}

function formatRmsSpeed(speeds: readonly number[]): string {
  return `${Math.sqrt(computeMean(speeds.map(speed => speed ** 2))).toFixed(0)} m/s`;
}
