import { useEffect, useEffectEvent, useState } from 'react';

import { appendStructure, type AdditionPlan, type EditResult } from '@/src/chemistry/editing';
import { appendInFreeSpace } from '@/src/chemistry/editing/placement';
import { computeCentroid } from '@/src/chemistry/geometry';
import type { Structure } from '@/src/chemistry/structure';
import type { SystemState } from '@/src/chemistry/system';
import { useEngineTask } from '@/src/context/useEngineTask';
import type { PackingInput } from '@/src/simulation/packing/packMolecules';
import { applyEdit } from '@/src/store/applyEdit';
import { reportRefusal } from '@/src/store/edits';

import { createPackingInput } from '../packingInput';
import type { PickedMolecule } from '../pickedMolecule';
import { recordRecentMolecule } from '../recents';

interface PackingRequest {
  plan: AdditionPlan;
  system: SystemState;
  input: PackingInput;
}

/**
 * Carries out `plan` as one undo entry, and then calls `onAdded`. Another plan, or unmounting,
 * cancels the packing and leaves the system unchanged.
 */
export function useAddition(molecule: PickedMolecule, plan: AdditionPlan, onAdded: () => void) {
  const [latestRequest, setRequest] = useState<PackingRequest>();
  const request = latestRequest?.plan === plan ? latestRequest : undefined;
  const packing = useEngineTask('packMolecules', request?.input ?? null);
  const packedStructure = packing.status === 'succeeded' ? packing.result : undefined;

  function commitEdit(result: EditResult): void {
    const label = plan.count === 1 ? molecule.formula : `${plan.count} ${molecule.formula}`;
    reportRefusal(applyEdit(() => result, { label: `Add ${label}`, transition: 'load' }));
    if (result.ok) {
      recordRecentMolecule(molecule.name);
      onAdded();
    }
  }

  const handlePacked = useEffectEvent((system: SystemState, structure: Structure) =>
    commitEdit(appendStructure(system, structure))
  );
  useEffect(() => {
    if (request && packedStructure) {
      handlePacked(request.system, packedStructure);
    }
  }, [request, packedStructure]);

  function startAddition(): void {
    if (packing.status === 'failed') {
      packing.retry();
    } else if (plan.preparation.ok) {
      const { system } = plan.preparation;
      const input = createPackingInput(system, molecule.structure, plan);
      // One molecule needs no engine, unless it has to turn to fit.
      const result =
        plan.count + plan.waterCount === 1
          ? appendInFreeSpace(system, molecule.structure, computeCentroid(input.existing.positions))
          : null;
      if (result?.ok) {
        commitEdit(result);
      } else {
        setRequest({ plan, system, input });
      }
    }
  }

  function describeFailure(): string | null {
    if (packing.status === 'failed') {
      return 'The molecules could not be arranged, because the simulation is not available';
    }
    return packedStructure === null ? 'There is no room in the box. Try fewer, or no box.' : null;
  }

  return {
    startAddition,
    /** From 0 to 1 while the engine packs, and otherwise `null`. */
    progress: packing.status === 'running' ? packing.progress : null,
    failure: describeFailure(),
  };
}
