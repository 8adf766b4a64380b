import fc from 'fast-check';

import { listNeighbors } from '@/src/chemistry/bonds';
import { Matching } from '@/src/chemistry/topology/Matching';
import { SEEDED } from '@/test/support/chemistry';

const VERTEX_COUNT = 12;

function countMatchedEdges(edges: number[][]): number {
  const matching = new Matching(listNeighbors(VERTEX_COUNT, edges.flat()));
  const vertices = Array.from({ length: VERTEX_COUNT }, (_, vertex) => vertex);
  return vertices.filter(
    root => !matching.isMatched(root) && matching.augmentFrom(root, () => true)
  ).length;
}

function findMaxSizeByEnumeration([first, ...rest]: number[][]): number {
  if (!first) {
    return 0;
  }
  const disjointEdges = rest.filter(edge => !edge.some(vertex => first.includes(vertex)));
  return Math.max(1 + findMaxSizeByEnumeration(disjointEdges), findMaxSizeByEnumeration(rest));
}

it('finds a maximum matching of any graph', () => {
  const vertex = fc.noBias(fc.nat(VERTEX_COUNT - 1));
  const edge = fc.uniqueArray(vertex, { minLength: 2, maxLength: 2 });

  fc.assert(
    fc.property(fc.array(edge, { minLength: 10, maxLength: 20 }), edges => {
      expect(countMatchedEdges(edges)).toBe(findMaxSizeByEnumeration(edges));
    }),
    { ...SEEDED, numRuns: 500 }
  );
});
