import { useLayoutEffect, useMemo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { Subsystem } from '@/src/chemistry/subsystem';
import { Notice } from '@/src/components/ui/Notice';
import { FactTiles, type Fact } from '@/src/features/molecule/components/FactTiles';
import { SheetScene } from '@/src/features/molecule/components/SheetScene';
import { formatMolarEnergy } from '@/src/features/molecule/labels';
import type { ReactionPath } from '@/src/simulation/experiments/path/guideReaction';
import type { GuidedBond } from '@/src/simulation/experiments/path/ReactionPlan';

import { describeUnexpectedChanges } from '../bondFeedback';
import { createPathCurve, formatActivationEnergy, type PathCurve } from '../charts';
import { useProfilePlayback } from '../hooks/useProfilePlayback';
import { keepDisplayedAtoms } from '../keepAtoms';
import { renumberBonds } from '../selection';
import { ButtonPair } from './ButtonPair';
import { GuidedBondChips } from './GuidedBondChips';
import { PathChart } from './PathChart';
import { ProfileSlider } from './ProfileSlider';

interface PathResultProps {
  path: ReactionPath;
  subsystem: Subsystem;
  /** With indices into `subsystem`. */
  guidedBonds: readonly GuidedBond[];
  onTitleChange: (title: string) => void;
  onCompare: (curve: PathCurve) => void;
}

export function PathResult(props: PathResultProps) {
  const { path, subsystem, guidedBonds, onTitleChange, onCompare } = props;
  const { points, atomIndices, equation, transitionState } = path;
  const bonds = useMemo(() => renumberBonds(guidedBonds, atomIndices), [guidedBonds, atomIndices]);
  const scene = useMemo(() => {
    const [{ positions, topology }] = points;
    const elements = atomIndices.map(index => subsystem.structure.elements[index]);
    const alignmentAtoms = [...new Set(bonds.flatMap(bond => bond.atoms))];
    const followedAtoms = [...elements.keys()];
    return { structure: { elements, positions }, topology, alignmentAtoms, followedAtoms };
  }, [points, atomIndices, subsystem, bonds]);
  const playback = useProfilePlayback(points, {
    peak: transitionState ? points[transitionState.pointIndex] : undefined,
    autoplays: !useReducedMotion(),
  });
  const { value, energyKjPerMol } = playback.point;
  const markedBonds = value > 0 && value < 1 ? bonds.map(bond => bond.atoms) : [];
  const products = points[points.length - 1].topology;
  const keepAtoms = () =>
    keepDisplayedAtoms(atomIndices.map(index => subsystem.sourceIndices[index]));

  useLayoutEffect(() => onTitleChange(equation), [onTitleChange, equation]);

  return (
    <>
      <SheetScene scene={scene} markedBonds={markedBonds}>
        <GuidedBondChips bonds={bonds} elements={scene.structure.elements} />
      </SheetScene>
      {!path.hasExpectedProducts && (
        <Notice
          tone="warning"
          title={`Not as you chose: ${describeUnexpectedChanges(bonds, scene, products)}`}
        />
      )}
      <PathChart path={path} playback={playback} />
      <ProfileSlider
        playback={playback}
        valueText={`${Math.round(100 * value)}%, ${formatMolarEnergy(energyKjPerMol)}`}
      />
      <FactTiles facts={listFacts(path)} />
      <ButtonPair
        secondary={{
          label: 'Compare',
          icon: 'layers',
          onPress: () => onCompare(createPathCurve(path)),
        }}
        primary={{ label: 'Keep these atoms', onPress: keepAtoms }}
      />
    </>
  );
}

function listFacts({ activationEnergyKjPerMol, reactionEnergyKjPerMol }: ReactionPath): Fact[] {
  return [
    { label: 'Activation energy', value: formatActivationEnergy(activationEnergyKjPerMol) },
    { label: 'Energy change', value: formatMolarEnergy(reactionEnergyKjPerMol, true) },
  ];
}
