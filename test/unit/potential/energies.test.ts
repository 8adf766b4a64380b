import { statSync } from 'node:fs';

import { createDiatomic } from '@/scripts/accuracy/diatomics';
import { ELEMENT_SYMBOLS } from '@/src/chemistry/elements';
import { createStructure } from '@/src/chemistry/structure';
import { convertEnergy } from '@/src/simulation/energyUnits';
import {
  computeEnergy,
  expectBetween,
  NEURAL_POTENTIAL,
  relaxStructure,
} from '@/test/support/potential';
import { HYDROGEN, WATER } from '@/test/support/simulation';

describe('the trained model', () => {
  it('has under 2 MB of weights', () => {
    expect(statSync('assets/model/weights.safetensors').size).toBeLessThan(2e6);
  });

  it.each(ELEMENT_SYMBOLS)('gives a free %s atom zero energy', symbol => {
    expect(computeEnergy(createStructure([[symbol, 0, 0, 0]]))).toBeCloseTo(0, 4);
  });

  it('binds O₂ by 5.2 ± 0.3 eV', () => {
    expectBetween(-computeEnergy(relaxStructure(createDiatomic(['O', 'O'], 1.3))), 4.9, 5.5);
  });

  it('needs 285 ± 25 kJ/mol to turn 3 O₂ into 2 O₃', () => {
    const oxygen = relaxStructure(createDiatomic(['O', 'O'], 1.3));
    const ozone = relaxStructure(
      createStructure([
        ['O', 0, 0, 0],
        ['O', 1.1, 0.7, 0],
        ['O', -1.1, 0.7, 0],
      ])
    );

    const energyEv = 2 * computeEnergy(ozone) - 3 * computeEnergy(oxygen);

    expectBetween(convertEnergy(energyEv, 'kJ/mol'), 260, 310);
  });

  it('gives H + H₂ a barrier of 0.3 to 0.55 eV', () => {
    const bondLengths = Array.from({ length: 40 }, (_, index) => 0.75 + 0.01 * index);
    const symmetricEnergies = bondLengths.map(length =>
      computeEnergy(
        createStructure([
          ['H', -length, 0, 0],
          ['H', 0, 0, 0],
          ['H', length, 0, 0],
        ])
      )
    );

    expectBetween(
      Math.min(...symmetricEnergies) - computeEnergy(relaxStructure(HYDROGEN)),
      0.3,
      0.55
    );
  });

  it('binds the water dimer by 0.17 to 0.27 eV', () => {
    const dimer = createStructure([
      ['O', 0, 0, 0],
      ['H', 0.97, 0, 0],
      ['H', -0.24, 0.93, 0],
      ['O', 2.9, 0, 0],
      ['H', 3.25, -0.47, 0.76],
      ['H', 3.25, -0.47, -0.76],
    ]);

    expectBetween(
      2 * computeEnergy(relaxStructure(WATER)) - computeEnergy(relaxStructure(dimer)),
      0.17,
      0.27
    );
  });

  it('repels two Na⁺ at 10 Å with the Coulomb force', () => {
    const { elements, positions } = createDiatomic(['Na', 'Na'], 10);

    expect(NEURAL_POTENTIAL.evaluate(elements, positions, 2).forces[3]).toBeCloseTo(0.144, 2);
  });
});
