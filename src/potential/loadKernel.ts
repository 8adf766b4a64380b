import { toByteArray } from 'base64-js';

import { RELAXED_SIMD_KERNEL_BASE64, SIMD_KERNEL_BASE64 } from './generated/kernels';
import { WEIGHTS_BASE64 } from './generated/weights';

/** The exports of kernel/index.ts. */
type KernelExports = {
  memory: WebAssembly.Memory;
  MAX_ATOM_COUNT: WebAssembly.Global;
  inputElements: WebAssembly.Global;
  inputPositions: WebAssembly.Global;
  outputForces: WebAssembly.Global;
  outputCharges: WebAssembly.Global;
  allocateBytes(byteCount: number): number;
  loadWeights(address: number): void;
  evaluate(atomCount: number, totalCharge: number): number;
};

/** The arrays are views of the kernel's memory, sized for the largest system. */
export interface Kernel {
  elementIndices: Int32Array;
  positions: Float64Array;
  forces: Float64Array;
  partialCharges: Float64Array;
  /** Reads `elementIndices` and `positions`, fills the other arrays and returns the energy in eV. */
  evaluate(atomCount: number, totalCharge: number): number;
}

/** Compiles the kernel and loads the weights. */
export function loadKernel(): Kernel {
  return initializeKernel(new WebAssembly.Instance(new WebAssembly.Module(selectBinary())));
}

/** Like `loadKernel`, for a WebView: older Chromium compiles at most 4 kB synchronously. */
export async function loadKernelAsync(): Promise<Kernel> {
  const { instance } = await WebAssembly.instantiate(selectBinary());
  return initializeKernel(instance);
}

/** Returns the build with fused multiply-add where the engine has it. */
function selectBinary(): Uint8Array<ArrayBuffer> {
  const relaxedBinary = decodeBase64(RELAXED_SIMD_KERNEL_BASE64);
  return WebAssembly.validate(relaxedBinary) ? relaxedBinary : decodeBase64(SIMD_KERNEL_BASE64);
}

function initializeKernel(instance: WebAssembly.Instance): Kernel {
  const kernel = instance.exports as KernelExports;

  const weights = decodeBase64(WEIGHTS_BASE64);
  const weightsAddress = kernel.allocateBytes(weights.length);
  new Uint8Array(kernel.memory.buffer).set(weights, weightsAddress);
  kernel.loadWeights(weightsAddress);

  // The memory no longer grows, so these views stay valid.
  const { buffer } = kernel.memory;
  const atomCapacity: number = kernel.MAX_ATOM_COUNT.value;
  return {
    elementIndices: new Int32Array(buffer, kernel.inputElements.value, atomCapacity),
    positions: new Float64Array(buffer, kernel.inputPositions.value, 3 * atomCapacity),
    forces: new Float64Array(buffer, kernel.outputForces.value, 3 * atomCapacity),
    partialCharges: new Float64Array(buffer, kernel.outputCharges.value, atomCapacity),
    evaluate: kernel.evaluate,
  };
}

function decodeBase64(text: string): Uint8Array<ArrayBuffer> {
  return toByteArray(text) as Uint8Array<ArrayBuffer>;
}
