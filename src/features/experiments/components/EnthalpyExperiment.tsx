import { useMemo, useState } from 'react';

import { ExperimentStatus } from '@/src/features/molecule/components/ExperimentStatus';
import { SheetScene } from '@/src/features/molecule/components/SheetScene';
import { useExperiment } from '@/src/features/molecule/hooks/useExperiment';
import { MAX_VIBRATION_ATOM_COUNT } from '@/src/simulation/experiments/limits';

import {
  addSubstance,
  listSubstances,
  MAX_SUBSTANCES_PER_SIDE,
  removeSubstance,
  SIDE_LABELS,
  SIDE_NAMES,
  type EquationSides,
  type SideName,
} from '../substances';
import type { ExperimentProps } from '../types';
import { EnthalpyResult } from './EnthalpyResult';
import { EquationSideRow } from './EquationSideRow';
import { SelectionForm } from './SelectionForm';
import { SubstancePicker } from './SubstancePicker';

export function EnthalpyExperiment(props: ExperimentProps) {
  const { workspace, isStarted, onStart, onReset, onTitleChange } = props;
  const workspaceSubstances = useMemo(() => listSubstances(workspace), [workspace]);
  const [sides, setSides] = useState<EquationSides>({
    reactants: workspaceSubstances.length <= MAX_SUBSTANCES_PER_SIDE ? workspaceSubstances : [],
    products: [],
  });
  const [pickerSide, setPickerSide] = useState<SideName | null>(null);
  const input = useMemo(() => {
    const [reactants, products] = SIDE_NAMES.map(sideName =>
      sides[sideName].map(({ structure, charge }) => ({ structure, charge }))
    );
    return { reactants, products };
  }, [sides]);
  const state = useExperiment('computeReactionEnthalpy', isStarted ? input : null);
  const atomCounts = [...sides.reactants, ...sides.products].map(
    ({ structure }) => structure.elements.length
  );

  if (state.result) {
    return <EnthalpyResult result={state.result} sides={sides} onTitleChange={onTitleChange} />;
  }
  return (
    <>
      <SheetScene scene={workspace} />
      {isStarted ? (
        <ExperimentStatus state={state} activity="Adding up both sides…" onCancel={onReset} />
      ) : (
        <SelectionForm
          instruction="Choose the reactants and products."
          atomCount={Math.max(0, ...atomCounts)}
          maxAtomCount={MAX_VIBRATION_ATOM_COUNT}
          limitScope="in each molecule"
          startLabel="Calculate ΔH"
          isComplete={sides.reactants.length > 0 && sides.products.length > 0}
          onStart={onStart}
          onClear={() => setSides({ reactants: [], products: [] })}
        >
          {SIDE_NAMES.map(sideName => (
            <EquationSideRow
              key={sideName}
              sides={sides}
              sideName={sideName}
              onAdd={() => setPickerSide(sideName)}
              onRemove={substance => setSides(removeSubstance(sides, substance))}
            />
          ))}
        </SelectionForm>
      )}
      {pickerSide && (
        <SubstancePicker
          title={SIDE_LABELS[pickerSide].addition}
          workspaceSubstances={workspaceSubstances}
          onSelect={substance => setSides(addSubstance(sides, pickerSide, substance))}
          onClose={() => setPickerSide(null)}
        />
      )}
    </>
  );
}
