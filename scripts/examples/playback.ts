import { parseTrustedXyz } from '@/src/chemistry/xyz';
import { MAX_STEPS_PER_FRAME } from '@/src/engine/EngineRun';
import type { Example } from '@/src/features/examples/example';
import { convertPsToSteps } from '@/src/simulation/units';

const FRAMES_PER_SECOND = 60;
/** The assumed speed of the model on a phone. */
const ATOM_STEPS_PER_SECOND = 100_000;

/** Returns how long `durationPs` of `example` takes at its suggested speed. */
export function computePlaybackDurationSec(
  example: Pick<Example, 'xyz' | 'suggestedSpeed'>,
  durationPs: number
): number {
  const atomCount = parseTrustedXyz(example.xyz).elements.length;
  const stepCount = convertPsToSteps(durationPs);
  const pacedStepsPerSecond = FRAMES_PER_SECOND * MAX_STEPS_PER_FRAME[example.suggestedSpeed];
  return Math.max(stepCount / pacedStepsPerSecond, (stepCount * atomCount) / ATOM_STEPS_PER_SECOND);
}
