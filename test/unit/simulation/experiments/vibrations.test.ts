import { getLibraryMolecule } from '@/src/chemistry/library';
import { createStructure } from '@/src/chemistry/structure';
import { MAX_VIBRATION_ATOM_COUNT } from '@/src/simulation/experiments/limits';
import { analyzeVibrations } from '@/src/simulation/experiments/vibrations/analyzeVibrations';
import { computeReactionEnthalpy } from '@/src/simulation/experiments/vibrations/reactionEnthalpy';
import { runTask } from '@/src/simulation/task';
import { runExperiment } from '@/test/support/experiments';
import { expectBetween, NEURAL_POTENTIAL } from '@/test/support/potential';

function analyzeMolecule(name: string) {
  return runExperiment(analyzeVibrations, getLibraryMolecule(name));
}

describe('vibrations', () => {
  it.each([
    ['Hydrogen atom', 0],
    ['Nitrogen', 1],
    ['Water', 3],
    ['Carbon dioxide', 4],
  ])('%s has %i modes', (name, expectedCount) => {
    expect(analyzeMolecule(name).modes).toHaveLength(expectedCount);
  });

  it('finds both bends of a linear molecule that starts bent', () => {
    const structure = createStructure([
      ['O', -1.1, 0.3, 0.1],
      ['C', 0, 0, 0],
      ['O', 1.1, 0.4, -0.2],
    ]);

    const { modes } = runExperiment(analyzeVibrations, { structure, charge: 0 });

    expect(modes.filter(mode => mode.name === 'C=O bend')).toHaveLength(2);
  });

  it('bends water that starts linear', () => {
    const structure = createStructure([
      ['H', -1, 0, 0],
      ['O', 0, 0, 0],
      ['H', 1, 0, 0],
    ]);

    expect(runExperiment(analyzeVibrations, { structure, charge: 0 }).modes).toHaveLength(3);
  });

  it('gives the symmetric stretch of CO₂ alone no infrared peak', () => {
    const { modes } = analyzeMolecule('Carbon dioxide');

    expect(modes.map(mode => mode.intensity > 0.1)).toEqual([true, true, false, true]);
  });

  it('names one mode of acetone, near 1730 cm⁻¹, the C=O stretch', () => {
    const stretches = analyzeMolecule('Acetone').modes.filter(mode => mode.name === 'C=O stretch');

    expect(stretches).toHaveLength(1);
    expectBetween(stretches[0].wavenumber, 1680, 1780);
  });

  it('names the strongest peak of ethanol near 1050 cm⁻¹ after the C–O stretch', () => {
    const [strongestMode] = analyzeMolecule('Ethanol')
      .modes.filter(mode => Math.abs(mode.wavenumber - 1050) < 100)
      .sort((a, b) => b.intensity - a.intensity);

    expect(strongestMode.name).toMatch(/C–O stretch$/);
  });

  it('names the lowest mode of ethane a twist', () => {
    expect(analyzeMolecule('Ethane').modes[0].name).toBe('C–C twist');
  });

  it('gives an ion the same dipole wherever it lies', () => {
    const { structure, charge } = getLibraryMolecule('Hydroxide');
    const moved = { ...structure, positions: structure.positions.map(value => value + 10) };

    const { dipoleDebye } = runExperiment(analyzeVibrations, { structure: moved, charge });

    expect(dipoleDebye).toBeCloseTo(analyzeMolecule('Hydroxide').dipoleDebye, 2);
  });

  it('has no result for a molecule that falls apart', () => {
    const input = { ...getLibraryMolecule('Water'), charge: 5 };

    expect(runTask(analyzeVibrations(NEURAL_POTENTIAL, input))).toEqual({
      ok: false,
      message: expect.stringContaining('falls apart'),
    });
  });

  it('states its atom limit', () => {
    const structure = createStructure(
      Array.from({ length: MAX_VIBRATION_ATOM_COUNT + 1 }, (_, index) => ['H', index, 0, 0])
    );

    expect(runTask(analyzeVibrations(NEURAL_POTENTIAL, { structure, charge: 0 }))).toEqual({
      ok: false,
      message: expect.stringContaining(`up to ${MAX_VIBRATION_ATOM_COUNT} atoms`),
    });
  });
});

describe('enthalpy', () => {
  it('of formation is 0 for an element in its standard state', () => {
    expect(analyzeMolecule('Oxygen').formationEnthalpyKjPerMol).toBeCloseTo(0, 1);
  });

  it('of formation is about −75 kJ/mol for methane', () => {
    expectBetween(analyzeMolecule('Methane').formationEnthalpyKjPerMol, -87, -63);
  });

  it('of N₂ + 3 H₂ → 2 NH₃ is about −92 kJ/mol', () => {
    const { enthalpyKjPerMol } = runExperiment(computeReactionEnthalpy, {
      reactants: ['Nitrogen', 'Hydrogen'].map(getLibraryMolecule),
      products: [getLibraryMolecule('Ammonia')],
    });

    expectBetween(enthalpyKjPerMol, -104, -80);
  });

  it('of an equation that cannot balance names the missing element', () => {
    const input = {
      reactants: [getLibraryMolecule('Methane')],
      products: [getLibraryMolecule('Hydrogen')],
    };

    expect(runTask(computeReactionEnthalpy(NEURAL_POTENTIAL, input))).toEqual({
      ok: false,
      message: expect.stringContaining('Carbon'),
    });
  });
});
