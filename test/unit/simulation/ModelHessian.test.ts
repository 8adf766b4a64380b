import { createStructure, type AtomRow } from '@/src/chemistry/structure';
import { ModelHessian } from '@/src/simulation/ModelHessian';

/** In Å: within a bond of the sodium atom, and far beyond a contact between opposite hydrogens. */
const RING_RADIUS = 2;

/** Returns ∂²E/∂x∂x′ between two opposite atoms of a ring of hydrogens around a sodium atom. */
function computeOppositeCoupling(hydrogenCount: number) {
  const hydrogens = Array.from({ length: hydrogenCount }, (_, index): AtomRow => {
    const angle = (2 * Math.PI * index) / hydrogenCount;
    return ['H', RING_RADIUS * Math.cos(angle), RING_RADIUS * Math.sin(angle), 0];
  });
  const structure = createStructure([...hydrogens, ['Na', 0, 0, 0]]);
  const displacements = new Float64Array(structure.positions.length).fill(1, 0, 1);
  const product = new Float64Array(displacements.length);
  new ModelHessian(structure).multiplyVectors(displacements, product);
  return product[3 * (hydrogenCount / 2)];
}

describe('ModelHessian', () => {
  it('couples the ends of a bond angle at an atom with 12 bonds', () => {
    expect(computeOppositeCoupling(12)).toBeLessThan(0);
  });

  it('has no angle springs at an atom with 14 bonds', () => {
    expect(computeOppositeCoupling(14)).toBe(0);
  });
});
