import { useMemo } from 'react';

import { ResultChart } from '@/src/features/molecule/components/ResultChart';
import { formatMolarEnergy } from '@/src/features/molecule/labels';
import type { PathProfile } from '@/src/simulation/experiments/path/pathProfile';

import { createPathChart, createPathCurve, formatActivationEnergy } from '../charts';
import { useComparisonStore } from '../comparisonStore';
import type { ProfilePlayback } from '../hooks/useProfilePlayback';

const COMPLEX_NOTE = { label: 'Activation energy counts from the first dip' };

interface PathChartProps {
  path: PathProfile;
  playback: ProfilePlayback;
}

/** The profile of `path`, in front of the one that Compare kept. */
export function PathChart({ path, playback }: PathChartProps) {
  const { value, energyKjPerMol } = playback.point;
  const reference = useComparisonStore(state => state.reference);
  const chart = useMemo(() => createPathChart(createPathCurve(path), reference), [path, reference]);
  const startsAtComplex = (path.transitionState?.baselineIndex ?? 0) > 0;
  const legend = reference
    ? [path, reference].map(({ activationEnergyKjPerMol }, index) => ({
        ...chart.series[index],
        valueText: formatActivationEnergy(activationEnergyKjPerMol),
      }))
    : chart.series;

  return (
    <ResultChart
      chart={chart}
      title={playback.isAtPeak ? 'Transition state' : chart.title}
      valueText={formatMolarEnergy(energyKjPerMol, true)}
      marker={{ x: 100 * value, y: energyKjPerMol }}
      legend={startsAtComplex ? [...legend, COMPLEX_NOTE] : legend}
      onSelectX={percentage => playback.pauseAt(percentage / 100)}
      caption={path.equation}
      baseName="bondfire-reaction-path"
    />
  );
}
