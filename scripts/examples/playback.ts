import { parseTrustedXyz } from '@/src/chemistry/xyz';
import { MAX_STEPS_PER_FRAME } from '@/src/engine/EngineRun';
import type { Example } from '@/src/features/examples/example';
import { convertPsToSteps } from '@/src/simulation/units';

const FRAMES_PER_SECOND = 60;
/** The assumed cost of the model on a phone. */
const SECONDS_PER_ATOM_STEP = 10e-6;

/** Returns how long `durationPs` of `example` takes at its suggested speed. */
export function computePlaybackDurationSec(example: Example, durationPs: number): number {
  const atomCount = parseTrustedXyz(example.xyz).elements.length;
  const pacedSecondsPerStep = 1 / (FRAMES_PER_SECOND * MAX_STEPS_PER_FRAME[example.suggestedSpeed]);
  return (
    convertPsToSteps(durationPs) * Math.max(pacedSecondsPerStep, atomCount * SECONDS_PER_ATOM_STEP)
  );
}
