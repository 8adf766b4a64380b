import { useMemo, useState } from 'react';

import { toggleMeasuredAtom } from '@/src/chemistry/measurement';
import { extractSubsystem } from '@/src/chemistry/subsystem';
import { ExperimentStatus } from '@/src/features/molecule/components/ExperimentStatus';
import { SheetScene } from '@/src/features/molecule/components/SheetScene';
import { useExperiment } from '@/src/features/molecule/hooks/useExperiment';
import { MAX_SCAN_ATOM_COUNT } from '@/src/simulation/experiments/limits';

import { sortAlongChain } from '../selection';
import type { ExperimentProps } from '../types';
import { AtomChips } from './AtomChips';
import { ScanResult } from './ScanResult';
import { SelectionForm } from './SelectionForm';

const VERBS_BY_ATOM_COUNT: Partial<Record<number, string>> = {
  2: 'Stretch',
  3: 'Bend',
  4: 'Twist',
};

/** By the number of selected atoms. */
const INSTRUCTIONS = [
  'Tap two atoms to stretch their bond.',
  'Now tap the other atom.',
  'Or tap a third atom to bend an angle.',
  'Or tap a fourth atom to twist a bond.',
  'This twists the bond in the middle.',
];

export function ScanExperiment(props: ExperimentProps) {
  const { workspace, isStarted, onStart, onReset, onTitleChange } = props;
  const { elements } = workspace.structure;
  const [selectedAtoms, setSelectedAtoms] = useState<readonly number[]>([]);
  const subsystem = useMemo(
    () => extractSubsystem(workspace, selectedAtoms),
    [workspace, selectedAtoms]
  );
  const input = useMemo(() => {
    const { structure, charge, sourceIndices } = subsystem;
    const atomIndices = selectedAtoms.map(index => sourceIndices.indexOf(index));
    return { structure, charge, atomIndices };
  }, [subsystem, selectedAtoms]);
  const state = useExperiment('scanCoordinate', isStarted ? input : null);

  const verb = VERBS_BY_ATOM_COUNT[selectedAtoms.length];
  const title = verb ? `${verb} ${selectedAtoms.map(index => elements[index]).join('–')}` : 'Start';
  const toggleAtom = (atomIndex: number) =>
    setSelectedAtoms(current =>
      sortAlongChain(toggleMeasuredAtom(current, atomIndex), workspace.topology)
    );

  function startScan(): void {
    onTitleChange(title);
    onStart();
  }

  function clearSelection(): void {
    setSelectedAtoms([]);
    onReset();
  }

  if (state.result) {
    return (
      <ScanResult
        scan={state.result}
        subsystem={subsystem}
        scannedAtoms={input.atomIndices}
        title={title}
        onNewScan={clearSelection}
      />
    );
  }
  return (
    <>
      <SheetScene
        scene={workspace}
        ringedAtoms={selectedAtoms}
        onTapAtom={isStarted ? undefined : toggleAtom}
      />
      {isStarted ? (
        <ExperimentStatus state={state} activity="Measuring the curve…" onCancel={onReset} />
      ) : (
        <SelectionForm
          instruction={INSTRUCTIONS[selectedAtoms.length]}
          atomCount={subsystem.sourceIndices.length}
          maxAtomCount={MAX_SCAN_ATOM_COUNT}
          limitScope="in their molecules"
          startLabel={title}
          isComplete={verb !== undefined}
          onStart={startScan}
          onClear={clearSelection}
        >
          <AtomChips elements={elements} selectedAtoms={selectedAtoms} onSelect={toggleAtom} />
        </SelectionForm>
      )}
    </>
  );
}
