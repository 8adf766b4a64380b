// The entry point of the engine script, whose exports become the global `BondfireEngine`.
// The app imports only the generated text of that script, never this module.

import { loadKernelAsync } from '@/src/potential/loadKernel';
import { createNeuralPotential } from '@/src/potential/neuralPotential';

import { encodeMessage } from './codec';
import { createEngine, type MessageHandler } from './engine';
import type { UnavailableCause } from './protocol';
import { addPeriodicCheck, matchesReference } from './referenceCheck';

/** The result of `computeReferenceValues` at build time, defined by scripts/build-engine.ts. */
declare const REFERENCE_VALUES: readonly number[];

/** Posts `ready` and resolves to the request handler, or posts `unavailable` and resolves to null. */
export async function startEngine(postMessage: MessageHandler): Promise<MessageHandler | null> {
  function reportUnavailable(cause: UnavailableCause): void {
    postMessage(encodeMessage({ type: 'unavailable', cause }));
  }

  try {
    const potential = createNeuralPotential(await loadKernelAsync());
    if (!matchesReference(potential, REFERENCE_VALUES)) {
      reportUnavailable('referenceMismatch');
      return null;
    }
    const checkedPotential = addPeriodicCheck(potential, REFERENCE_VALUES, () =>
      reportUnavailable('referenceMismatch')
    );
    return createEngine(checkedPotential, postMessage);
  } catch (error) {
    reportUnavailable(classifyStartupError(error));
    return null;
  }
}

function classifyStartupError(error: unknown): UnavailableCause {
  if (typeof WebAssembly === 'undefined') {
    return 'noWebAssembly';
  }
  return error instanceof WebAssembly.CompileError ? 'outdatedWebView' : 'loadFailed';
}
