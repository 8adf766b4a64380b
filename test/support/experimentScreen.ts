import { act } from '@testing-library/react-native';

import type { SystemState } from '@/src/chemistry/system';
import { loadSystem } from '@/src/store/history';

import { InProcessTransport } from './InProcessTransport';
import { NEURAL_POTENTIAL } from './potential';
import { advanceTime, pressButton } from './render';
import { renderWorkspace } from './workspaceScreen';

/** Longer than the in-process engine needs for a small experiment. */
export const TASK_TIME_MS = 500;

/** Renders the Workspace with `system` on the real model, and returns its engine transport. */
export async function renderModelWorkspace(system: SystemState): Promise<InProcessTransport> {
  const engineTransport = new InProcessTransport(NEURAL_POTENTIAL);
  await renderWorkspace({ engineTransport });
  act(() => loadSystem(system, 'Load'));
  await advanceTime(TASK_TIME_MS);
  return engineTransport;
}

/** Presses each button in turn, and waits for the task that it starts. */
export async function pressButtons(...labels: (string | RegExp)[]): Promise<void> {
  for (const label of labels) {
    pressButton(label);
    await advanceTime(TASK_TIME_MS);
  }
}
