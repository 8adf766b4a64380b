// The entry point of the engine script, whose exports become the global `BondfireEngine`.
// The app imports only the generated text of that script, never this module.

import { createNeuralPotential } from '@/src/potential/neuralPotential';

import { encodeMessage } from './codec';
import { createEngine, type MessageHandler } from './engine';
import type { UnavailableCause } from './protocol';

/** Posts `ready` and returns the request handler, or posts `startupFailed` and returns null. */
export function startEngine(postMessage: MessageHandler): MessageHandler | null {
  try {
    return createEngine(createNeuralPotential(), postMessage);
  } catch (error) {
    postMessage(encodeMessage({ type: 'startupFailed', cause: classifyStartupError(error) }));
    return null;
  }
}

function classifyStartupError(error: unknown): UnavailableCause {
  if (typeof WebAssembly === 'undefined') {
    return 'noWebAssembly';
  }
  // Older Chromium throws a RangeError when a module over 4 KB is compiled synchronously.
  const isOutdated = error instanceof WebAssembly.CompileError || error instanceof RangeError;
  return isOutdated ? 'outdatedWebView' : 'loadFailed';
}
