import { describeStatus } from '@/src/features/workspace/statusText';
import { IDLE_RUN, type RunState } from '@/src/store/workspace';

function describeRun(run: Partial<RunState>): string | null {
  return describeStatus({ run: { ...IDLE_RUN, ...run }, atomCount: 3, engineState: 'ready' });
}

it.each<[string, Partial<RunState>]>([
  ['Running · 1.2 ps/s', { status: 'running', psPerSecond: 1.23 }],
  ['Running · 0.03 ps/s', { status: 'running', psPerSecond: 0.03 }],
  ['Paused · 3 atoms', { status: 'paused' }],
  [
    'Relaxing · step 12 · max force 1.500 eV/Å',
    { status: 'relaxing', relaxStepCount: 12, maxForce: 1.5 },
  ],
  ['Stopped at step limit · max force 0.250 eV/Å', { relaxOutcome: 'stepLimit', maxForce: 0.25 }],
])('reports "%s"', (expectedText, run) => {
  expect(describeRun(run)).toBe(expectedText);
});

it('never rounds a converged force up to the tolerance', () => {
  expect(describeRun({ relaxOutcome: 'converged', maxForce: 0.0499 })).toBe(
    'Converged · max force 0.049 eV/Å'
  );
});

it('gives the pressure in place of the rate', () => {
  const run: RunState = { ...IDLE_RUN, status: 'running', psPerSecond: 1 };

  expect(describeStatus({ run, atomCount: 3, engineState: 'ready', pressureBar: 349.7 })).toBe(
    'Running · 350 bar'
  );
});
