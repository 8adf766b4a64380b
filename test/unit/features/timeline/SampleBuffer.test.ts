import { EMPTY_TOPOLOGY } from '@/src/chemistry/topology';
import type { SampleBlock } from '@/src/engine/analysis/types';
import { SampleBuffer } from '@/src/features/timeline/recording/SampleBuffer';

/** Returns samples of one atom in which every number equals the sample's entry in `values`. */
function createBlock(firstStep: number, values: number[]): SampleBlock {
  const vectors = new Float32Array(values.flatMap(value => [value, value, value]));
  const energies = new Float64Array(values);
  return {
    firstStep,
    positions: vectors,
    velocities: vectors,
    potentialEnergiesEv: energies,
    kineticEnergiesEv: energies,
    topologies: values.map(() => EMPTY_TOPOLOGY),
  };
}

function createBuffer(...blocks: SampleBlock[]): SampleBuffer {
  const buffer = new SampleBuffer(1, 4);
  blocks.forEach(block => buffer.addSamples(block));
  return buffer;
}

describe('SampleBuffer', () => {
  it('returns a sample by its step', () => {
    const buffer = createBuffer(createBlock(30, [1, 2, 3]));

    expect(buffer.getSample(40)).toEqual({
      step: 40,
      topology: EMPTY_TOPOLOGY,
      positions: new Float64Array([2, 2, 2]),
      velocities: new Float64Array([2, 2, 2]),
      potentialEnergyEv: 2,
      kineticEnergyEv: 2,
    });
  });

  it('keeps only the newest samples when it is full', () => {
    const buffer = createBuffer(createBlock(0, [1, 2, 3]), createBlock(30, [4, 5, 6]));

    expect([buffer.firstStep, buffer.lastStep]).toEqual([20, 50]);
  });

  it('averages energies across the end of the ring', () => {
    const buffer = createBuffer(createBlock(0, [1, 2, 3, 4, 5, 6]));

    expect(buffer.computeMeanEnergies(20, 50).potentialEnergyEv).toBe(4.5);
  });

  it('replaces the samples that a restarted run repeats', () => {
    const buffer = createBuffer(createBlock(0, [1, 2, 3]), createBlock(10, [9]));

    expect(buffer.getSample(buffer.lastStep)).toMatchObject({ step: 10, potentialEnergyEv: 9 });
  });

  it('starts again after a gap', () => {
    const buffer = createBuffer(createBlock(0, [1]), createBlock(20, [3]));

    expect(buffer.firstStep).toBe(20);
  });

  it.each([10, 25, 60])('rejects step %d, which it does not hold', step => {
    const buffer = createBuffer(createBlock(0, [1, 2, 3, 4, 5, 6]));

    expect(() => buffer.getSample(step)).toThrow(
      `step must be a multiple of 10 from 20 to 50, got ${step}`
    );
  });
});
