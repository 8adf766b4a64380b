import { useMemo, useState } from 'react';

import { groupBySpecies } from '@/src/chemistry/species';
import { extractSubsystem } from '@/src/chemistry/subsystem';
import { RearrangementNotice } from '@/src/features/molecule/components/RearrangementNotice';
import { SheetScene } from '@/src/features/molecule/components/SheetScene';
import { VibrationsPanel } from '@/src/features/molecule/components/VibrationsPanel';
import { useVibrations } from '@/src/features/molecule/hooks/useVibrations';
import { getMoleculeName } from '@/src/features/molecule/labels';
import { MAX_VIBRATION_ATOM_COUNT } from '@/src/simulation/experiments/limits';

import type { ExperimentProps } from '../types';
import { ChipList } from './ChipList';
import { SelectionForm } from './SelectionForm';

export function VibrationExperiment(props: ExperimentProps) {
  const { workspace, isStarted, onStart, onReset, onTitleChange } = props;
  const { molecules } = workspace.topology;
  const species = groupBySpecies(molecules).map(([first]) => first);
  const [molecule, setMolecule] = useState(species.length === 1 ? species[0] : undefined);
  const subsystem = useMemo(
    () => extractSubsystem(workspace, molecule?.atomIndices ?? []),
    [workspace, molecule]
  );
  const { state, scene } = useVibrations(subsystem, isStarted);

  function startAnalysis(): void {
    onTitleChange(getMoleculeName(subsystem.topology.molecules[0]));
    onStart();
  }

  if (isStarted) {
    return (
      <>
        <SheetScene scene={scene} />
        <RearrangementNotice initial={subsystem.topology} relaxed={scene.topology} />
        <VibrationsPanel state={state} onCancel={onReset} />
      </>
    );
  }
  return (
    <>
      <SheetScene
        scene={workspace}
        ringedAtoms={subsystem.sourceIndices}
        onTapAtom={index => setMolecule(molecules.find(item => item.atomIndices.includes(index)))}
      />
      <SelectionForm
        instruction={molecule ? 'This molecule is ready to shake.' : 'Tap the molecule to shake.'}
        atomCount={subsystem.sourceIndices.length}
        maxAtomCount={MAX_VIBRATION_ATOM_COUNT}
        limitScope="in the molecule"
        startLabel="Show vibrations"
        isComplete={molecule !== undefined}
        onStart={startAnalysis}
        onClear={() => setMolecule(undefined)}
      >
        <ChipList
          chips={species.map(item => ({
            label: getMoleculeName(item),
            selected: item.key === molecule?.key,
            onPress: () => setMolecule(item),
          }))}
        />
      </SelectionForm>
    </>
  );
}
