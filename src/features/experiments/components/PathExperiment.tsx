import { useMemo, useState } from 'react';

import { extractSubsystem, type PerceivedStructure } from '@/src/chemistry/subsystem';
import { ExperimentStatus } from '@/src/features/molecule/components/ExperimentStatus';
import { SheetScene } from '@/src/features/molecule/components/SheetScene';
import { useExperiment } from '@/src/features/molecule/hooks/useExperiment';
import { MAX_BOND_CHANGE_COUNT, MAX_PATH_ATOM_COUNT } from '@/src/simulation/experiments/limits';
import type { GuidedBond } from '@/src/simulation/experiments/path/ReactionPlan';

import { findSelectionHint } from '../bondFeedback';
import type { PathCurve } from '../charts';
import { setReferenceCurve, useComparisonStore } from '../comparisonStore';
import {
  EMPTY_BOND_SELECTION,
  renumberBonds,
  selectBondAtom,
  type BondSelection,
} from '../selection';
import type { ExperimentProps } from '../types';
import { AtomChips } from './AtomChips';
import { ChipList } from './ChipList';
import { GuidedBondChips } from './GuidedBondChips';
import { PathResult } from './PathResult';
import { SelectionForm } from './SelectionForm';

export function PathExperiment(props: ExperimentProps) {
  const { workspace, isStarted, onStart, onReset, onTitleChange } = props;
  const { elements } = workspace.structure;
  const [selection, setSelection] = useState(EMPTY_BOND_SELECTION);
  const { bonds, pendingAtom } = selection;
  const subsystem = useMemo(() => {
    const guidedAtoms = bonds.flatMap(bond => bond.atoms);
    return extractSubsystem(workspace, guidedAtoms);
  }, [workspace, bonds]);
  const input = useMemo(() => {
    const { structure, charge, sourceIndices } = subsystem;
    return { structure, charge, guidedBonds: renumberBonds(bonds, sourceIndices) };
  }, [subsystem, bonds]);
  const state = useExperiment('guideReaction', isStarted ? input : null);

  const pendingAtoms = pendingAtom === null ? [] : [pendingAtom];
  const selectAtom = (atomIndex: number) =>
    setSelection(current => selectBondAtom(current, atomIndex, workspace.topology));
  const removeBond = (bond: GuidedBond) =>
    setSelection({ pendingAtom, bonds: bonds.filter(other => other !== bond) });

  function compareWithNext(curve: PathCurve): void {
    setReferenceCurve(curve);
    setSelection(EMPTY_BOND_SELECTION);
    onReset();
  }

  if (state.result) {
    return (
      <PathResult
        path={state.result}
        subsystem={subsystem}
        guidedBonds={input.guidedBonds}
        onTitleChange={onTitleChange}
        onCompare={compareWithNext}
      />
    );
  }
  return (
    <>
      <SheetScene
        scene={workspace}
        ringedAtoms={pendingAtoms}
        markedBonds={bonds.map(bond => bond.atoms)}
        onTapAtom={isStarted ? undefined : selectAtom}
      >
        <GuidedBondChips
          bonds={bonds}
          elements={elements}
          onRemove={isStarted ? undefined : removeBond}
        />
      </SheetScene>
      {isStarted ? (
        <ExperimentStatus state={state} activity="Finding the easiest path…" onCancel={onReset} />
      ) : (
        <SelectionForm
          instruction={getInstruction(selection, workspace)}
          atomCount={subsystem.sourceIndices.length}
          maxAtomCount={MAX_PATH_ATOM_COUNT}
          limitScope="in the reacting molecules"
          startLabel="Find the path"
          isComplete={bonds.length > 0}
          onStart={onStart}
          onClear={() => setSelection(EMPTY_BOND_SELECTION)}
        >
          <AtomChips elements={elements} selectedAtoms={pendingAtoms} onSelect={selectAtom} />
          <ReferenceChip />
        </SelectionForm>
      )}
    </>
  );
}

function getInstruction(
  { bonds, pendingAtom }: BondSelection,
  workspace: PerceivedStructure
): string {
  if (bonds.length === MAX_BOND_CHANGE_COUNT) {
    return `That is ${MAX_BOND_CHANGE_COUNT} bonds, the most in one step.`;
  }
  if (pendingAtom !== null) {
    return 'Now tap the other atom.';
  }
  return findSelectionHint(bonds, workspace) ?? 'Tap two atoms to make or break a bond.';
}

function ReferenceChip() {
  const label = useComparisonStore(state => state.reference?.label);
  const chip = {
    icon: 'x',
    label: `Comparing with ${label}`,
    accessibilityLabel: `Stop comparing with ${label}`,
    onPress: () => setReferenceCurve(null),
  } as const;
  return label !== undefined && <ChipList chips={[chip]} />;
}
