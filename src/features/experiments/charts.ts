import { sumValues } from '@/src/chemistry/sum';
import type { ChartAxis, ChartData, ChartPoint, ChartSeries } from '@/src/components/ui/chartData';
import { formatChartValue } from '@/src/components/ui/chartScale';
import { formatMolarEnergy, getMoleculeName } from '@/src/features/molecule/labels';
import type { PathProfile } from '@/src/simulation/experiments/path/pathProfile';
import type { ProfilePoint } from '@/src/simulation/experiments/profile';
import type { Scan } from '@/src/simulation/experiments/scan/CoordinateScanner';
import type { ScanKind } from '@/src/simulation/experiments/scan/scanGrid';
import type { ReactionEnthalpy } from '@/src/simulation/experiments/vibrations/reactionEnthalpy';

const ENERGY_AXIS: ChartAxis = { label: 'Energy', unit: 'kJ/mol', minSpan: 5 };

const PROGRESS_AXIS: ChartAxis = {
  label: 'Reaction progress',
  unit: '%',
  ticks: [
    { value: 0, label: 'reactants' },
    { value: 100, label: 'products' },
  ],
};

const SCAN_AXES: Record<ScanKind, ChartAxis> = {
  distance: { label: 'Distance', unit: 'Å' },
  angle: { label: 'Angle', unit: '°' },
  dihedral: {
    label: 'Dihedral angle',
    unit: '°',
    ticks: [-180, -120, -60, 0, 60, 120, 180].map(value => ({
      value,
      label: formatScanValue('dihedral', value),
    })),
  },
};

export const SCAN_MARKER_LABELS = {
  bondEnergy: 'Bond energy',
  rotationBarrier: 'Rotation barrier',
};

/** The profile of a reaction path, without its geometries. */
export interface PathCurve {
  /** The names of the products. */
  label: string;
  points: ChartPoint[];
  activationEnergyKjPerMol: number;
}

export function formatScanValue(kind: ScanKind, value: number): string {
  return kind === 'distance' ? `${value.toFixed(2)} Å` : `${formatChartValue(value, 0)}°`;
}

export function formatActivationEnergy(energyKjPerMol: number): string {
  return energyKjPerMol > 0 ? formatMolarEnergy(energyKjPerMol) : 'No barrier';
}

function listChartPoints(points: readonly ProfilePoint[], xScale = 1): ChartPoint[] {
  return points.map(({ value, energyKjPerMol }) => ({ x: xScale * value, y: energyKjPerMol }));
}

export function createScanChart({ kind, points, marker }: Scan): ChartData {
  return {
    title: 'Energy curve',
    xAxis: SCAN_AXES[kind],
    yAxis: ENERGY_AXIS,
    series: [
      { label: 'Energy', color: 'accent', shape: 'smooth', points: listChartPoints(points) },
    ],
    marks: marker
      ? [{ x: points[marker.pointIndex].value, label: SCAN_MARKER_LABELS[marker.kind] }]
      : [],
  };
}

export function createPathCurve({ points, activationEnergyKjPerMol }: PathProfile): PathCurve {
  const products = points[points.length - 1].topology.molecules;
  const label = [...new Set(products.map(getMoleculeName))].join(' + ');
  return { label, points: listChartPoints(points, 100), activationEnergyKjPerMol };
}

/** `reference` is drawn dashed behind `curve`. */
export function createPathChart(curve: PathCurve, reference: PathCurve | null): ChartData {
  const series: ChartSeries[] = [
    { label: curve.label, color: 'accent', shape: 'smooth', points: curve.points },
  ];
  if (reference) {
    const { points } = reference;
    const label = reference.label === curve.label ? 'Earlier path' : reference.label;
    series.push({ label, color: 'textMuted', shape: 'smooth', isDashed: true, points });
  }
  return { title: 'Energy along the path', xAxis: PROGRESS_AXIS, yAxis: ENERGY_AXIS, series };
}

/** The levels are sums of enthalpies of formation, so the elements lie at 0. */
export function createLevelChart({ reactants, enthalpyKjPerMol }: ReactionEnthalpy): ChartData {
  const initial = sumValues(
    reactants.map(term => term.coefficient * term.formationEnthalpyKjPerMol)
  );
  const final = initial + enthalpyKjPerMol;
  const reactantLevel = [0, 38].map(x => ({ x, y: initial }));
  const productLevel = [62, 100].map(x => ({ x, y: final }));
  const step = [reactantLevel[1], productLevel[0]];
  return {
    title: 'Reaction energy',
    xAxis: PROGRESS_AXIS,
    yAxis: { label: 'Enthalpy', unit: 'kJ/mol', minSpan: 5 + 1.4 * Math.abs(enthalpyKjPerMol) },
    series: [
      { label: 'Reactants', color: 'accent', points: reactantLevel },
      { label: 'Products', color: 'orange', points: productLevel },
      { label: 'Change', color: 'textMuted', isDashed: true, points: step },
    ],
  };
}
