import fc from 'fast-check';

import * as editing from '@/src/chemistry/editing';
import { acceptEdit } from '@/src/chemistry/editing/result';
import { ELEMENT_SYMBOLS } from '@/src/chemistry/elements';
import { createSystem, type SystemState } from '@/src/chemistry/system';
import { beginAtomMove, pushAtom } from '@/src/store/atomDrag';
import { addAtom, addHydrogens, clearAtoms, deleteAtom } from '@/src/store/edits';
import { loadSystem, redo, undo } from '@/src/store/history';
import { pauseRun, startRelax, startRun } from '@/src/store/run';
import { setBoxEnabled, setBoxLength, setCharge } from '@/src/store/settings';
import { getRunState, getSystem, isSimulating } from '@/src/store/workspace';

import { defineCommand, recordChange, type Command, type Model } from './model';

const coordinate = fc.integer({ min: -60, max: 60 }).map(value => value / 10);
const vector = fc.tuple(coordinate, coordinate, coordinate);

function hasAtoms(model: Readonly<Model>): boolean {
  return model.system.atoms.length > 0;
}

function omitIds(system: SystemState): SystemState {
  return { ...system, atoms: system.atoms.map(atom => ({ ...atom, id: '' })) };
}

/** `perform` must have the effect that the pure rule `predict` has on the displayed system. */
function defineEdit(
  description: string,
  predict: (system: SystemState) => editing.EditResult,
  perform: () => void,
  check?: (model: Readonly<Model>) => boolean
): Command {
  function executeEdit(model: Model): void {
    const expected = predict(model.system);
    perform();
    if (expected.ok) {
      expect(omitIds(getSystem())).toEqual(omitIds(expected.system));
      recordChange(model);
      model.system = getSystem();
    }
  }
  return defineCommand(description, executeEdit, check);
}

/** During dynamics a drag takes effect in later frames. Otherwise it gives `predict`'s result. */
function defineDrag(
  description: string,
  predict: (system: SystemState) => SystemState,
  perform: () => void
): Command {
  function executeDrag(model: Model): void {
    recordChange(model);
    if (getRunState().status !== 'running') {
      model.system = predict(model.system);
    }
    perform();
  }
  return defineCommand(description, executeDrag, hasAtoms);
}

function zeroVelocities(system: SystemState): SystemState {
  return { ...system, atoms: system.atoms.map(atom => ({ ...atom, vx: 0, vy: 0, vz: 0 })) };
}

function defineStart(start: () => void, predict = (system: SystemState) => system): Command {
  return defineCommand(start.name, (model, app) => {
    const isAvailable = app.engine.client.statusStore.getState().state !== 'unavailable';
    if (hasAtoms(model) && isAvailable && !isSimulating(getRunState().status)) {
      recordChange(model);
      model.system = predict(model.system);
    }
    start();
  });
}

type StackName = 'undoStack' | 'redoStack';

function defineHistoryStep(step: () => void, source: StackName, target: StackName): Command {
  function executeStep(model: Model): void {
    step();
    model[target].push(model.system);
    [model.system] = model[source].splice(-1);
  }
  return defineCommand(step.name, executeStep, model => model[source].length > 0);
}

export const USER_COMMANDS: fc.Arbitrary<Command>[] = [
  fc.tuple(fc.constantFrom(...ELEMENT_SYMBOLS), vector).map(([element, position]) =>
    defineEdit(
      `addAtom(${element}, [${position}])`,
      system => editing.addAtom(system, element, { nearestAtomIndex: null, position }),
      () => addAtom(element, { nearestAtomIndex: null, position })
    )
  ),
  fc.constantFrom(...editing.MOLECULE_TEMPLATES).map(({ id, structure }) => {
    const system = createSystem(structure, { targetTemperature: 3000 });
    return defineEdit(
      `loadSystem(${id})`,
      () => acceptEdit(system),
      () => loadSystem(system, 'Load')
    );
  }),
  fc.constantFrom(
    defineEdit('addHydrogens', editing.addHydrogens, addHydrogens, hasAtoms),
    defineEdit('clearAtoms', system => acceptEdit({ ...system, atoms: [] }), clearAtoms, hasAtoms),
    defineEdit(
      'deleteAtom(0)',
      system => acceptEdit(editing.deleteAtom(system, 0)),
      () => deleteAtom(0),
      hasAtoms
    )
  ),
  fc.integer({ min: -6, max: 6 }).map(charge =>
    defineEdit(
      `setCharge(${charge})`,
      system => editing.setCharge(system, charge),
      () => setCharge(charge)
    )
  ),
  fc.boolean().map(isEnabled =>
    defineEdit(
      `setBoxEnabled(${isEnabled})`,
      system => editing.setBox(system, isEnabled, system.boxLength),
      () => setBoxEnabled(isEnabled)
    )
  ),
  fc.integer({ min: 4, max: 20 }).map(boxLength =>
    defineEdit(
      `setBoxLength(${boxLength})`,
      system => editing.setBox(system, system.boxEnabled, boxLength),
      () => setBoxLength(boxLength)
    )
  ),
  vector.map(target =>
    defineDrag(
      `moveTo([${target}])`,
      system => editing.moveAtom(system, 0, target),
      () => beginAtomMove(0).moveTo(target)
    )
  ),
  vector.map(([vx, vy, vz]) =>
    defineDrag(
      `pushAtom(0, [${[vx, vy, vz]}])`,
      ({ atoms: [first, ...others], ...settings }) => ({
        ...settings,
        atoms: [{ ...first, vx, vy, vz }, ...others],
      }),
      () => pushAtom(0, [vx, vy, vz])
    )
  ),
  // Listed three times, so that the other commands often meet a run in progress.
  ...Array.from({ length: 3 }, () => fc.constant(defineStart(startRun))),
  fc.constantFrom(defineStart(startRelax, zeroVelocities), defineCommand('pauseRun', pauseRun)),
  fc.constant(defineHistoryStep(undo, 'undoStack', 'redoStack')),
  fc.constant(defineHistoryStep(redo, 'redoStack', 'undoStack')),
];
