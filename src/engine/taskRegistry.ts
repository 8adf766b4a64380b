// The app imports only the types of this module, so the tasks' code ships in the engine alone.

import { createSkeletalDrawing } from '@/src/chemistry/notation/skeletalDrawing';
import type { Structure } from '@/src/chemistry/structure';
import type { Molecule } from '@/src/chemistry/topology';
import type { Potential } from '@/src/potential/potential';
import { buildMolecule } from '@/src/simulation/conformer/buildMolecule';
import { guideReaction } from '@/src/simulation/experiments/path/guideReaction';
import { scanCoordinate } from '@/src/simulation/experiments/scan/scanCoordinate';
import { analyzeVibrations } from '@/src/simulation/experiments/vibrations/analyzeVibrations';
import { computeReactionEnthalpy } from '@/src/simulation/experiments/vibrations/reactionEnthalpy';
import { packMolecules } from '@/src/simulation/packing/packMolecules';
import type { Task } from '@/src/simulation/task';
import { findWeakestBonds } from '@/src/simulation/weakestBonds';

import { evaluateStructure } from './evaluateStructure';

function* evaluate(potential: Potential, input: { structure: Structure; charge: number }) {
  return evaluateStructure(potential, input.structure, input.charge);
}

function* drawSkeleton(_potential: Potential, input: { structure: Structure; molecule: Molecule }) {
  return createSkeletalDrawing(input.structure, input.molecule);
}

/**
 * The tasks that the engine runs. An input or result holds JSON values and the typed arrays of
 * codec.ts. A task must be deterministic, because it starts again after an engine restart.
 */
const TASK_FUNCTIONS = {
  evaluate,
  buildMolecule,
  drawSkeleton,
  packMolecules,
  findWeakestBonds,
  scanCoordinate,
  guideReaction,
  analyzeVibrations,
  computeReactionEnthalpy,
} satisfies Record<string, (potential: Potential, input: never) => Task<unknown>>;

type TaskFunctions = typeof TASK_FUNCTIONS;

export type TaskName = keyof TaskFunctions;
export type TaskInput<Name extends TaskName> = Parameters<TaskFunctions[Name]>[1];
export type TaskResult<Name extends TaskName> =
  ReturnType<TaskFunctions[Name]> extends Task<infer Result> ? Result : never;

/** `input` must be the `TaskInput` of `name`, which `EngineClient.startTask` enforces. */
export function createTask(potential: Potential, name: TaskName, input: unknown): Task<unknown> {
  return TASK_FUNCTIONS[name](potential, input as never);
}
