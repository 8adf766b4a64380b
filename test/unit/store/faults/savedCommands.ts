import fc from 'fast-check';

import { extractSetup, type Setup } from '@/src/chemistry/system';
import { formatXyz } from '@/src/chemistry/xyz';
import {
  deleteStructure,
  renameStructure,
  restoreSavedStructures,
  retryWrite,
  saveStructure,
  updateStructure,
  useSavedStore,
  type UpdateResult,
} from '@/src/features/saved/savedStore';
import { parseSavedSetup } from '@/src/features/saved/savedSetup';
import { loadSetup } from '@/src/store/history';
import { pauseRun } from '@/src/store/run';
import { getSystem } from '@/src/store/workspace';
import { storageFaults } from '@/test/support/faultyStorage';

import {
  defineCommand,
  hasAtoms,
  recordChange,
  type Command,
  type Model,
  type SavedSystem,
} from './model';

/** Returns what a save keeps: the settings, the elements and the positions to 6 decimals. */
function extractSavedParts({ structure, ...settings }: Setup) {
  return { ...settings, xyz: formatXyz(structure) };
}

/** Opens the Saved tab. Unless its read is rejected, it must list exactly the model's systems. */
export async function assertSavedSystems(model: Model): Promise<void> {
  pauseRun();
  await restoreSavedStructures();
  const { status, structures } = useSavedStore.getState();
  if (status === 'unreadable' && storageFaults.rejectsReads) {
    return;
  }
  const actual = structures.map(saved => {
    const setup = parseSavedSetup(saved);
    return [saved.name, setup && extractSavedParts(setup)];
  });
  expect(actual).toEqual(
    model.savedSystems.map(({ name, system }) => [name, extractSavedParts(extractSetup(system))])
  );
}

/** Only a rejected read may refuse an update. After a rejected write it is kept in memory. */
async function applyUpdate(
  model: Model,
  update: Promise<UpdateResult>,
  expectedSystems: SavedSystem[]
): Promise<void> {
  if (!(await update).ok) {
    expect(storageFaults.rejectsReads).toBe(true);
    return;
  }
  model.savedSystems = expectedSystems;
  if (!storageFaults.rejectsWrites) {
    model.writtenSystems = expectedSystems;
  }
  await assertSavedSystems(model);
}

function saveCurrentSystem(model: Model): Promise<void> {
  pauseRun();
  const saved = { name: `Structure ${model.executedCommandCount}`, system: getSystem() };
  return applyUpdate(model, saveStructure(saved.name, extractSetup(saved.system)), [
    saved,
    ...model.savedSystems,
  ]);
}

function renameSavedSystem(model: Model, index: number): Promise<void> {
  const { id } = useSavedStore.getState().structures[index];
  const renamed = { ...model.savedSystems[index], name: `Renamed ${model.executedCommandCount}` };
  return applyUpdate(
    model,
    renameStructure(id, renamed.name),
    model.savedSystems.with(index, renamed)
  );
}

async function updateSavedSystem(model: Model, index: number): Promise<void> {
  if (hasAtoms(model)) {
    const { id, name } = useSavedStore.getState().structures[index];
    await applyUpdate(
      model,
      updateStructure(id, extractSetup(getSystem())),
      model.savedSystems.with(index, { name, system: getSystem() })
    );
  }
}

function deleteSavedSystem(model: Model, index: number): Promise<void> {
  const { id } = useSavedStore.getState().structures[index];
  return applyUpdate(model, deleteStructure(id), model.savedSystems.toSpliced(index, 1));
}

function loadSavedSystem(model: Model, index: number): void {
  const setup = parseSavedSetup(useSavedStore.getState().structures[index]);
  if (setup === null) {
    throw new Error(`the saved structure at index ${index} must be loadable`);
  }
  recordChange(model);
  loadSetup(setup, 'Load');
  model.system = getSystem();
  expect(extractSetup(model.system)).toEqual(setup);
}

/** Generates commands that open the Saved tab and act on one of its rows, if it has any. */
function generateRowCommands(
  execute: (model: Model, index: number) => void | Promise<void>
): fc.Arbitrary<Command> {
  return fc.nat(9).map(rowNumber =>
    defineCommand(`${execute.name}(${rowNumber})`, async model => {
      await assertSavedSystems(model);
      const rowCount = useSavedStore.getState().structures.length;
      if (rowCount > 0) {
        await execute(model, rowNumber % rowCount);
      }
    })
  );
}

export const SAVED_COMMANDS: fc.Arbitrary<Command>[] = [
  fc.constant(defineCommand('saveCurrentSystem', saveCurrentSystem, hasAtoms)),
  fc.oneof(
    ...[renameSavedSystem, updateSavedSystem, deleteSavedSystem, loadSavedSystem].map(
      generateRowCommands
    ),
    fc.constant(
      defineCommand('retryWrite', model => applyUpdate(model, retryWrite(), model.savedSystems))
    )
  ),
];
