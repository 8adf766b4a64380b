import { createSkeletalDrawing } from '@/src/chemistry/notation/skeletalDrawing';
import { BOND_LENGTH, computeSkeletonLayout } from '@/src/features/molecule/skeletonLayout';
import { createLibrarySystem, perceiveSystem } from '@/test/support/librarySystem';

function drawMolecule(name: string) {
  const { structure, topology } = perceiveSystem(createLibrarySystem(name));
  return createSkeletalDrawing(structure, topology.molecules[0]);
}

it.each([
  ['Benzene', []],
  ['Acetic acid', ['O', 'OH']],
  ['Acetate', ['O', 'O−']],
  ['Water', ['H', 'H', 'O']],
  ['Carbon dioxide', ['C', 'O', 'O']],
  ['Methyl radical', ['C•', 'H', 'H', 'H']],
])('labels %s with %j', (name, expectedTexts) => {
  const { labels } = computeSkeletonLayout(drawMolecule(name));

  const texts = labels.map(label => label.element + label.hydrogens + label.superscript);

  expect(texts.sort()).toEqual(expectedTexts);
});

it('draws one line for each unit of bond order', () => {
  expect(computeSkeletonLayout(drawMolecule('Propyne')).linePath.match(/M/g)).toHaveLength(4);
});

it("draws benzene's three second lines inside its ring", () => {
  const drawing = drawMolecule('Benzene');
  const points = computeSkeletonLayout(drawing).linePath.split(/[ML]/).slice(1);

  const innerPoints = points.filter(point => {
    const [x, y] = point.split(',').map(text => Number(text) / BOND_LENGTH);
    return Math.hypot(x - drawing.width / 2, y - drawing.height / 2) < 0.9;
  });

  expect(innerPoints).toHaveLength(6);
});

it.each(['Ethene', 'Methanol'])('draws the two heavy atoms of %s side by side', name => {
  const [first, second] = drawMolecule(name).atoms.filter(atom => atom.element !== 'H');

  expect(first.y).toBeCloseTo(second.y);
});

it('lays a large molecule on its side', () => {
  const { width, height } = drawMolecule('Cholesterol');

  expect(width).toBeGreaterThan(1.5 * height);
});
