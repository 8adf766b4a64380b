import {
  EMPTY_TOPOLOGY,
  replaceMolecules,
  subtractMolecules,
  type Topology,
} from '@/src/chemistry/topology';

import type { SimulationFrame, TopologyDelta } from './protocol';

/** Returns a function that reduces each topology of one run's frames to what has changed. */
export function createFrameCompressor(): (
  frame: SimulationFrame
) => SimulationFrame<TopologyDelta> {
  let previous = EMPTY_TOPOLOGY;
  return frame =>
    mapTopologies(frame, topology => {
      const delta = computeDelta(previous, topology);
      previous = topology;
      return delta;
    });
}

/** The inverse of `createFrameCompressor`. Consecutive topologies share what has not changed. */
export function createFrameExpander(): (frame: SimulationFrame<TopologyDelta>) => SimulationFrame {
  let topology = EMPTY_TOPOLOGY;
  return frame =>
    mapTopologies(frame, ({ molecules = [], ...arrays }) => {
      topology = {
        ...topology,
        ...arrays,
        molecules: replaceMolecules(topology.molecules, molecules),
      };
      return topology;
    });
}

/** Calls `convert` in time order: for each sample, and then for the frame itself. */
function mapTopologies<From, To>(
  frame: SimulationFrame<From>,
  convert: (topology: From) => To
): SimulationFrame<To> {
  const { analysis } = frame;
  const samples = analysis.samples && {
    ...analysis.samples,
    topologies: analysis.samples.topologies.map(convert),
  };
  return { ...frame, analysis: { ...analysis, samples }, topology: convert(frame.topology) };
}

function computeDelta(previous: Topology, { molecules, ...arrays }: Topology): TopologyDelta {
  const changedArrays = Object.entries(arrays).filter(
    ([name, array]) => !areArraysEqual(array, previous[name as keyof typeof arrays])
  );
  const newMolecules =
    molecules === previous.molecules ? undefined : subtractMolecules(molecules, previous.molecules);
  return { ...Object.fromEntries(changedArrays), molecules: newMolecules };
}

function areArraysEqual(first: Uint16Array | Int16Array, second: ArrayLike<number>): boolean {
  return first.length === second.length && first.every((value, index) => value === second[index]);
}
