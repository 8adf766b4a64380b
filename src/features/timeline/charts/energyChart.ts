import type { SeriesStyle } from '@/src/components/ui/chartData';
import { formatChartValue } from '@/src/components/ui/chartScale';
import { listMeanEnergies } from '@/src/engine/recording/averages';
import type { Recording } from '@/src/engine/recording/recording';
import type { SampleEnergies } from '@/src/engine/recording/sample';
import { convertEnergy, type EnergyUnit } from '@/src/simulation/energyUnits';
import { BOLTZMANN_EV_PER_K, convertStepsToPs } from '@/src/simulation/units';
import type { Readout } from '@/src/store/workspace';

import { createTimeAxis, MISSING_VALUE_TEXT, type TimelineChart } from './timelineChart';

const MIN_SPAN_EV = 0.1;

interface EnergyCurve {
  entry: SeriesStyle;
  getEnergyEv(energies: SampleEnergies): number;
}

const CURVES: EnergyCurve[] = [
  {
    entry: { label: 'Potential', color: 'accent' },
    getEnergyEv: energies => energies.potentialEnergyEv,
  },
  {
    entry: { label: 'Kinetic', color: 'orange' },
    getEnergyEv: energies => energies.kineticEnergyEv,
  },
  {
    entry: { label: 'Total', color: 'success' },
    getEnergyEv: energies => energies.potentialEnergyEv + energies.kineticEnergyEv,
  },
];

export function createEnergyChart(recording: Recording, unit: EnergyUnit): TimelineChart {
  const means = listMeanEnergies(recording);
  const computeChange = ({ getEnergyEv }: EnergyCurve, energies: SampleEnergies) =>
    convertEnergy(getEnergyEv(energies) - getEnergyEv(recording.checkpoints[0]), unit);

  return {
    title: 'Energy over time',
    ...createTimeAxis(recording),
    yAxis: {
      label: 'Change since start',
      unit,
      minSpan: convertEnergy(MIN_SPAN_EV, unit),
      isSigned: true,
    },
    series: CURVES.map(curve => ({
      ...curve.entry,
      points: means.map(mean => ({
        x: convertStepsToPs(mean.step),
        y: computeChange(curve, mean),
      })),
    })),
    getLegend(readout) {
      const energies = splitTotalEnergy(readout, recording.elements.length);
      return CURVES.map(curve => ({
        ...curve.entry,
        valueText: energies
          ? formatChartValue(computeChange(curve, energies), unit === 'eV' ? 2 : 0, true)
          : MISSING_VALUE_TEXT,
      }));
    },
  };
}

/** A pause falls between two samples, so only the readout has the energies of the frame on display. */
function splitTotalEnergy(
  { energyEv, temperatureK }: Readout,
  atomCount: number
): SampleEnergies | null {
  const kineticEnergyEv = 1.5 * atomCount * BOLTZMANN_EV_PER_K * temperatureK;
  return energyEv === null
    ? null
    : { potentialEnergyEv: energyEv - kineticEnergyEv, kineticEnergyEv };
}
