/**
 * Returns the connected components of the graph with the adjacency list `neighbors` that hold one
 * of `startIndices`, by default all. Each is ascending, and they follow the order of `startIndices`.
 */
export function findConnectedComponents(
  neighbors: readonly (readonly number[])[],
  startIndices: readonly number[] = neighbors.map((_, index) => index)
): number[][] {
  const isVisited = neighbors.map(() => false);
  const components: number[][] = [];
  for (const startIndex of startIndices) {
    if (isVisited[startIndex]) {
      continue;
    }
    isVisited[startIndex] = true;
    // Breadth-first search, with the component as its own queue.
    const component = [startIndex];
    for (let queueIndex = 0; queueIndex < component.length; queueIndex++) {
      for (const neighborIndex of neighbors[component[queueIndex]]) {
        if (!isVisited[neighborIndex]) {
          isVisited[neighborIndex] = true;
          component.push(neighborIndex);
        }
      }
    }
    components.push(component.sort((a, b) => a - b));
  }
  return components;
}
