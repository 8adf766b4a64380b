import { createFakePotential } from '@/dev/potential.fake';
import { createStructure } from '@/src/chemistry/structure';
import { createFrameCompressor, createFrameExpander } from '@/src/engine/frameDelta';
import { SimulationDriver } from '@/src/engine/SimulationDriver';
import { createConfig } from '@/test/support/simulation';

/** Returns the frames of a run in which the second of two H₂ flies apart. */
function simulateDissociation() {
  const structure = createStructure([
    ['H', 0, 9, 0],
    ['H', 0.74, 9, 0],
    ['H', 0, 0, 0],
    ['H', 0.74, 0, 0],
  ]);
  const velocities = Float64Array.of(1, 0, 0, 1, 0, 0, -300, 0, 0, 300, 0, 0);
  const config = createConfig(structure, { velocities, settings: { thermostatEnabled: false } });
  const driver = new SimulationDriver(createFakePotential(), config);
  return Array.from({ length: 8 }, () => driver.advance(15));
}

const FRAMES = simulateDissociation();
const MESSAGES = FRAMES.map(createFrameCompressor());

it('restores every frame', () => {
  expect(MESSAGES.map(createFrameExpander())).toEqual(FRAMES);
});

it('sends each molecule once', () => {
  const deltas = MESSAGES.flatMap(({ analysis, topology }) => [
    ...(analysis.samples?.topologies ?? []),
    topology,
  ]);

  const labels = deltas.flatMap(({ molecules = [] }) => molecules.map(({ label }) => label));
  expect(labels).toEqual(['H₂', 'H₂', 'H•', 'H•']);
});

it('sends nothing of a topology that has not changed', () => {
  expect(MESSAGES.at(-1)?.topology).toEqual({});
});
