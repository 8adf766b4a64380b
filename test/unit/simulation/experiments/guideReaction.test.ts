import { defineStep } from '@/scripts/experiments/reactionSteps';
import { createStepInput } from '@/scripts/experiments/stepInput';
import { computeCoordinate } from '@/src/simulation/internalCoordinates';
import { guideReaction } from '@/src/simulation/experiments/path/guideReaction';
import { runTask } from '@/src/simulation/task';
import { runExperiment } from '@/test/support/experiments';
import { expectBetween, NEURAL_POTENTIAL } from '@/test/support/potential';

function createInput(reactants: string, formed: string, broken = '', seed = 0) {
  return createStepInput(defineStep('', reactants, formed, broken), seed);
}

function findPath(...parameters: Parameters<typeof createInput>) {
  return runExperiment(guideReaction, createInput(...parameters));
}

describe('the shift from linear HCN to HNC', () => {
  const path = findPath('Hydrogen cyanide', 'a0H-a1', 'a0-a0H');

  it('has its equation', () => {
    expect(path).toMatchObject({ equation: 'HCN → HNC', hasExpectedProducts: true });
  });

  it('has a barrier of about 200 kJ/mol', () => {
    expectBetween(path.activationEnergyKjPerMol, 175, 225);
  });

  it('has the transition state as its highest point', () => {
    const energies = path.points.map(point => point.energyKjPerMol);

    expect(path.transitionState?.pointIndex).toBe(energies.indexOf(Math.max(...energies)));
  });

  it('runs from the origin to the energy change', () => {
    expect([path.points[0], path.points.at(-1)]).toMatchObject([
      { value: 0, energyKjPerMol: 0 },
      { value: 1, energyKjPerMol: path.reactionEnergyKjPerMol },
    ]);
  });
});

describe('chloride exchange', () => {
  const findExchange = (seed: number) =>
    findPath('Chloromethane + Chloride', 'a0-b0', 'a0-a1', seed);
  const path = findExchange(0);

  it('attacks from behind', () => {
    const { positions } = path.points[path.transitionState!.pointIndex];

    expect(computeCoordinate(positions, [1, 0, 5])).toBeGreaterThan(175);
  });

  it('has its barrier of about 55 kJ/mol measured from the complex', () => {
    expectBetween(path.activationEnergyKjPerMol, 40, 70);
  });

  it('has the same barrier from another orientation', () => {
    expect(findExchange(1).activationEnergyKjPerMol).toBeCloseTo(path.activationEnergyKjPerMol, 0);
  });
});

it('finds no barrier when two radicals pair up', () => {
  expect(findPath('Methyl radical + Hydrogen atom', 'a0-b0')).toMatchObject({
    equation: 'CH₃• + H• → CH₄',
    transitionState: null,
    activationEnergyKjPerMol: 0,
  });
});

it('finds no barrier to neutralisation', () => {
  expect(findPath('Hydronium + Hydroxide', 'a0H-b0', 'a0-a0H', 3)).toMatchObject({
    equation: 'H₃O⁺ + OH⁻ → 2 H₂O',
    activationEnergyKjPerMol: 0,
  });
});

it('gives a bond’s energy as the activation energy of its splitting', () => {
  expectBetween(findPath('Chlorine', '', 'a0-a1').activationEnergyKjPerMol, 230, 265);
});

it('leaves out a molecule that has no guided bond', () => {
  expect(findPath('Water + Chlorine', '', 'b0-b1').atomIndices).toEqual([3, 4]);
});

it('reports other products when a further bond has to break', () => {
  expect(findPath('Hydrogen chloride + Hydroxide', 'a0H-b0')).toMatchObject({
    hasExpectedProducts: false,
    equation: 'OH⁻ + HCl → H₂O + Cl⁻',
  });
});

it.each([
  ['no bond', '', '', 'Choose 1 to 6'],
  ['a repeated pair', 'a0-b0 b0-a0', '', 'twice'],
  ['an existing bond to make', 'a0-a1', '', 'already there'],
  ['an absent bond to break', '', 'a0-b0', 'no bond to break'],
])('refuses %s', (_, formed, broken, expectedText) => {
  const input = createInput('Hydrogen + Chlorine', formed, broken);

  expect(runTask(guideReaction(NEURAL_POTENTIAL, input))).toEqual({
    ok: false,
    message: expect.stringContaining(expectedText),
  });
});

it('finds no path to a product that cannot exist', () => {
  const input = createInput('Chloride + Chloride', 'a0-b0');

  expect(runTask(guideReaction(NEURAL_POTENTIAL, input))).toEqual({
    ok: false,
    message: expect.stringContaining('No path'),
  });
});
