import { computeAngleDegrees } from '@/src/chemistry/geometry';

import { NO_ATOM, type BondGraph } from './BondGraph';
import { InstanceList } from './InstanceList';

/** How the shader derives a polar axis and the direction of azimuth 0 from an atom's frame atoms. */
export const LOBE_FRAMES = {
  /** No frame atoms: the axis points at the camera. */
  screen: 0,
  /** Away from the first frame atom. Azimuth 0 is opposite the second, if there is one. */
  bond: 1,
  /** Away from two frame atoms. Azimuth 0 is normal to their plane. */
  bisector: 2,
  /** Normal to the plane of three frame atoms, on the atom's side of it. */
  normal: 3,
} as const;

/** An atom's lobes are evenly spaced on a cone around the frame's axis. Angles are in degrees. */
interface LobeCone {
  frame: number;
  frameAtoms: readonly number[];
  polarAngle: number;
  firstAzimuth?: number;
}

/** The polar angles for 1, 2 and 3 lone pairs beside one bond: linear, trigonal and tetrahedral. */
const TERMINAL_POLAR_ANGLES = [0, 60, 70.5];
const TETRAHEDRAL_HALF_ANGLE = 56;
const MAX_OCTET_DOMAIN_COUNT = 4;
const MIN_TRANS_ANGLE = 150;

function selectOctetCone(atom: number, pairCount: number, graph: BondGraph): LobeCone {
  const frameAtoms = graph.neighbors[atom];
  switch (frameAtoms.length) {
    case 0:
      return { frame: LOBE_FRAMES.screen, frameAtoms, polarAngle: 90 };
    case 1: {
      const planeAtom = graph.findPlaneAtom(atom, frameAtoms[0]);
      return {
        frame: LOBE_FRAMES.bond,
        frameAtoms: [frameAtoms[0], planeAtom],
        polarAngle: TERMINAL_POLAR_ANGLES[pairCount - 1],
        // Without a plane atom, azimuth 0 lies in the screen, where two of three lobes would overlap.
        firstAzimuth: planeAtom === NO_ATOM && pairCount === 3 ? 90 : 0,
      };
    }
    case 2: {
      const polarAngle = pairCount === 1 ? 0 : TETRAHEDRAL_HALF_ANGLE;
      return { frame: LOBE_FRAMES.bisector, frameAtoms, polarAngle };
    }
    default:
      return { frame: LOBE_FRAMES.normal, frameAtoms, polarAngle: 0 };
  }
}

/** Around five or six electron domains, bonds that are trans to each other cancel. */
function selectHypervalentCone(
  atom: number,
  pairCount: number,
  neighbors: readonly number[],
  positions: Float64Array
): LobeCone {
  const transAtoms = neighbors.filter(first =>
    neighbors.some(second => computeAngleDegrees(positions, first, atom, second) > MIN_TRANS_ANGLE)
  );
  const otherAtoms = neighbors.filter(neighbor => !transAtoms.includes(neighbor));
  if (otherAtoms.length >= 2) {
    // Seesaw, as in SF₄.
    const polarAngle = pairCount === 1 ? 0 : TETRAHEDRAL_HALF_ANGLE;
    return { frame: LOBE_FRAMES.bisector, frameAtoms: otherAtoms, polarAngle };
  }
  // T-shaped or square pyramidal with one other atom, and linear or square planar with none.
  const axisAtom = otherAtoms[0] ?? transAtoms[0];
  const cisAtom = transAtoms.find(
    other =>
      other !== axisAtom && computeAngleDegrees(positions, axisAtom, atom, other) < MIN_TRANS_ANGLE
  );
  const spreadAngle = otherAtoms.length === 1 ? 60 : 90;
  return {
    frame: LOBE_FRAMES.bond,
    frameAtoms: [axisAtom, cisAtom ?? NO_ATOM],
    polarAngle: pairCount === 1 ? 0 : spreadAngle,
    firstAzimuth: 90,
  };
}

/** The instances of the lone pair shader, which places each lobe by VSEPR as the atoms move. */
export class LonePairBuffer {
  /** The atom, then its frame atoms. */
  readonly atoms = new InstanceList();
  /** A value of LOBE_FRAMES, the polar angle and azimuth in degrees, and the atom's lobe count. */
  readonly shapes = new InstanceList();
  /** Whether the positions chose any frame atoms, so that motion outdates the instances. */
  dependsOnPositions = false;

  clear(): void {
    this.atoms.clear();
    this.shapes.clear();
    this.dependsOnPositions = false;
  }

  writeLonePairs(lonePairCounts: Uint16Array, graph: BondGraph, positions: Float64Array): void {
    this.clear();
    for (let atom = 0, count = lonePairCounts.length; atom < count; atom++) {
      const pairCount = lonePairCounts[atom];
      if (pairCount === 0) {
        continue;
      }
      const neighbors = graph.neighbors[atom];
      const isHypervalent = neighbors.length + pairCount > MAX_OCTET_DOMAIN_COUNT;
      const cone = isHypervalent
        ? selectHypervalentCone(atom, pairCount, neighbors, positions)
        : selectOctetCone(atom, pairCount, graph);
      this.addLobes(atom, pairCount, cone);
      this.dependsOnPositions ||= isHypervalent;
    }
  }

  private addLobes(atom: number, pairCount: number, cone: LobeCone): void {
    const { frame, frameAtoms, polarAngle, firstAzimuth = 0 } = cone;
    for (let index = 0; index < pairCount; index++) {
      this.atoms.push(
        atom,
        frameAtoms[0] ?? NO_ATOM,
        frameAtoms[1] ?? NO_ATOM,
        frameAtoms[2] ?? NO_ATOM
      );
      this.shapes.push(frame, polarAngle, firstAzimuth + (360 * index) / pairCount, pairCount);
    }
  }
}
