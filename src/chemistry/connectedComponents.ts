/**
 * Returns the connected components of the graph with the adjacency list `neighbors`. Each is
 * ascending, and they are ordered by their first index.
 */
export function findConnectedComponents(neighbors: readonly (readonly number[])[]): number[][] {
  const isVisited = neighbors.map(() => false);
  const components: number[][] = [];
  for (let startIndex = 0; startIndex < neighbors.length; startIndex++) {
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
