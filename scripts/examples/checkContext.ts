import { appendFileSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Structure } from '@/src/chemistry/structure';
import { formatXyz } from '@/src/chemistry/xyz';
import { getExample } from '@/src/features/examples/catalog';
import { createNeuralPotential } from '@/src/potential/neuralPotential';
import type { Potential } from '@/src/potential/potential';

export interface CheckRequest {
  exampleId: string;
  seeds: number[];
  trajectoryDirectory?: string;
}

export interface CheckContext {
  potential: Potential;
  seeds: number[];
  /** Appends `structure` to the trajectory file, if one was requested. */
  recordFrame(structure: Structure): void;
}

export function createCheckContext(request: CheckRequest): CheckContext {
  return {
    potential: createNeuralPotential(),
    seeds: request.seeds,
    recordFrame: createFrameRecorder(request),
  };
}

function createFrameRecorder(request: CheckRequest): CheckContext['recordFrame'] {
  const { exampleId, trajectoryDirectory } = request;
  if (trajectoryDirectory === undefined) {
    return () => {};
  }
  const { charge } = getExample(exampleId);
  const filePath = path.join(trajectoryDirectory, `${exampleId}.extxyz`);
  mkdirSync(trajectoryDirectory, { recursive: true });
  writeFileSync(filePath, '');
  return structure => appendFileSync(filePath, formatXyz(structure, { comment: '', charge }));
}
