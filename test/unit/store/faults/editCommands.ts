import fc from 'fast-check';

import * as editing from '@/src/chemistry/editing';
import { acceptEdit } from '@/src/chemistry/editing/result';
import { ELEMENT_SYMBOLS } from '@/src/chemistry/elements';
import { getLibraryEntry, getLibraryMolecule } from '@/src/chemistry/library';
import { BOX_LENGTH_RANGE, isInRange } from '@/src/chemistry/limits';
import { createSystem, type SystemState } from '@/src/chemistry/system';
import { DEFAULT_PREFERENCES } from '@/src/storage/preferencesSchema';
import { isDynamicsRunning } from '@/src/store/activeRun';
import { beginAtomMove, pushAtom } from '@/src/store/atomDrag';
import { addAtom, addHydrogens, addMolecule, clearAtoms, deleteAtom } from '@/src/store/edits';
import { loadSystem } from '@/src/store/history';
import { setBoxEnabled, setBoxLength, setCharge } from '@/src/store/settings';
import { getRunState, getSystem } from '@/src/store/workspace';

import {
  defineCommand,
  hasAtoms,
  omitAtomMarks,
  recordChange,
  type Command,
  type Model,
} from './model';

const coordinate = fc.integer({ min: -60, max: 60 }).map(value => value / 10);
const vector = fc.tuple(coordinate, coordinate, coordinate);
const placementTarget = vector.map(position => ({ nearestAtomIndex: null, position }));

function omitIds(system: SystemState): SystemState {
  return { ...system, atoms: system.atoms.map(atom => ({ ...atom, id: '' })) };
}

/** `runAction` must have the effect that the pure rule `computeExpected` has on the displayed system. */
function defineEdit(
  description: string,
  computeExpected: (system: SystemState) => editing.EditResult,
  runAction: () => void,
  check?: (model: Readonly<Model>) => boolean
): Command {
  function executeEdit(model: Model): void {
    const expected = computeExpected(model.system);
    runAction();
    if (expected.ok) {
      expect(omitIds(omitAtomMarks(getSystem()))).toEqual(omitIds(omitAtomMarks(expected.system)));
      recordChange(model);
      model.system = getSystem();
    }
  }
  return defineCommand(description, executeEdit, check);
}

/** While `isDeferred`, a drag takes effect in later frames. Otherwise it gives `computeExpected`'s result. */
function defineDrag(
  description: string,
  computeExpected: (system: SystemState) => SystemState,
  runAction: () => void,
  isDeferred: () => boolean
): Command {
  function executeDrag(model: Model): void {
    recordChange(model);
    if (!isDeferred()) {
      model.system = computeExpected(model.system);
    }
    runAction();
  }
  return defineCommand(description, executeDrag, hasAtoms);
}

/** During dynamics the walls reach the new length in later frames. */
function resizeBox(system: SystemState, boxLength: number): editing.EditResult {
  return isDynamicsRunning() && system.boxEnabled && isInRange(boxLength, BOX_LENGTH_RANGE)
    ? acceptEdit(system)
    : editing.setBox(system, system.boxEnabled, boxLength);
}

export const EDIT_COMMANDS: fc.Arbitrary<Command>[] = [
  fc.tuple(fc.constantFrom(...ELEMENT_SYMBOLS), placementTarget).map(([element, target]) =>
    defineEdit(
      `addAtom(${element}, [${target.position}])`,
      system => editing.addAtom(system, element, target),
      () => addAtom(element, target)
    )
  ),
  fc
    .tuple(fc.constantFrom(...DEFAULT_PREFERENCES.recentMolecules), placementTarget)
    .map(([name, target]) =>
      defineEdit(
        `addMolecule(${name}, [${target.position}])`,
        system => editing.addMolecule(system, getLibraryMolecule(name), target.position),
        () => addMolecule(getLibraryEntry(name), target)
      )
    ),
  fc.constantFrom(...DEFAULT_PREFERENCES.recentMolecules).map(name => {
    const system = createSystem(getLibraryMolecule(name).structure, { targetTemperature: 3000 });
    return defineEdit(
      `loadSystem(${name})`,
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
      system => resizeBox(system, boxLength),
      () => setBoxLength(boxLength)
    )
  ),
  vector.map(target =>
    defineDrag(
      `moveTo([${target}])`,
      system => editing.moveAtom(system, 0, target),
      () => beginAtomMove(0).moveTo(target),
      () => getRunState().status === 'running'
    )
  ),
  vector.map(([vx, vy, vz]) =>
    defineDrag(
      `pushAtom(0, [${[vx, vy, vz]}])`,
      ({ atoms: [first, ...others], ...settings }) => ({
        ...settings,
        atoms: [{ ...first, vx, vy, vz }, ...others],
      }),
      () => pushAtom(0, [vx, vy, vz]),
      isDynamicsRunning
    )
  ),
];
