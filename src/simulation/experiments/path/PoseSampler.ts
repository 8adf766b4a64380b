import { sumCovalentRadii } from '@/src/chemistry/bonds';
import { computeDistance } from '@/src/chemistry/geometry';
import { getPosition } from '@/src/chemistry/structure';
import type { AtomPair } from '@/src/chemistry/topology/types';
import {
  addScaledVector,
  normalizeVector,
  subtractVectors,
  type Vector3,
} from '@/src/chemistry/vector';

import { RandomGenerator } from '../../random';
import type { Task } from '../../task';
import { rotateAtoms, translateAtoms } from '../atomGroups';
import { findComponentsByAtom } from '../bondGraph';
import { findRotors, turnRotor, type Rotor } from '../rotors';
import type { ReactionPlan } from './ReactionPlan';

/** One pose per entry is the best of so many. Few samples give variety, and many close a ring. */
const SAMPLE_COUNTS = [200, 60, 60, 60, 20, 20, 5, 5, 5, 5];
/** In Å beyond the sum of two covalent radii. Closer atoms without a bond are strained. */
const CONTACT_MARGIN = 1.2;
/** In Å. It breaks the symmetry of a linear or planar reactant. */
const NOISE_AMPLITUDE = 0.08;

/** The molecule of `movingIndices` is attached by its atom `movingIndex` to `fixedIndex`. */
interface Attachment {
  fixedIndex: number;
  movingIndex: number;
  movingIndices: number[];
}

/** Draws arrangements of the reactants in which the atoms of the forming bonds are in contact. */
export class PoseSampler {
  private readonly random = new RandomGenerator(0);
  private readonly formingPairs: AtomPair[];
  private readonly rotors: Rotor[];
  private readonly attachments: Attachment[];

  constructor(private readonly plan: ReactionPlan) {
    const guidedIndices = plan.guidedBonds.flatMap(bond => bond.atoms);
    this.formingPairs = plan.listFormingPairs();
    this.rotors = findRotors(plan.reactants.topology).filter(({ sides }) =>
      sides.every(side => side.some(index => guidedIndices.includes(index)))
    );
    this.attachments = this.listAttachments();
  }

  *drawPoses(): Task<Float64Array[]> {
    const poses: Float64Array[] = [];
    for (const sampleCount of SAMPLE_COUNTS) {
      poses.push(this.drawBestPose(sampleCount));
      yield;
    }
    return poses;
  }

  /** Returns the least strained of `sampleCount` random poses. */
  private drawBestPose(sampleCount: number): Float64Array {
    const poses = Array.from({ length: sampleCount }, () => this.drawPose());
    const strains = poses.map(pose => this.computeStrain(pose));
    const bestPose = poses[strains.indexOf(Math.min(...strains))];
    return bestPose.map(coordinate => coordinate + NOISE_AMPLITUDE * this.random.drawNormal());
  }

  /** Each forming bond that joins two groups moves the smaller one. */
  private listAttachments(): Attachment[] {
    const { surface, bondedPairs } = this.plan;
    return this.formingPairs.flatMap((pair, pairIndex) => {
      const groups = findComponentsByAtom(surface.elements.length, [
        ...bondedPairs.reactants,
        ...this.formingPairs.slice(0, pairIndex),
      ]);
      const [movingIndex, fixedIndex] = [...pair].sort(
        (a, b) => groups[a].length - groups[b].length
      );
      const movingIndices = groups[movingIndex];
      return movingIndices === groups[fixedIndex] ? [] : { fixedIndex, movingIndex, movingIndices };
    });
  }

  private drawPose(): Float64Array {
    const positions = this.plan.reactants.positions.slice();
    for (const rotor of this.rotors) {
      turnRotor(positions, rotor, 2 * Math.PI * this.random.drawUniform());
    }
    for (const { fixedIndex, movingIndex, movingIndices } of this.attachments) {
      const origin = getPosition(positions, movingIndex);
      rotateAtoms(positions, movingIndices, { ...drawRotation(this.random), origin });
      const target = addScaledVector(
        getPosition(positions, fixedIndex),
        drawDirection(this.random),
        this.getContactDistance(fixedIndex, movingIndex)
      );
      translateAtoms(positions, movingIndices, subtractVectors(target, origin));
    }
    return positions;
  }

  /** Sums the squared overlaps of all pairs and the squared gaps of the forming bonds. */
  private computeStrain(positions: Float64Array): number {
    const measureClearance = (a: number, b: number) =>
      computeDistance(positions, a, b) - this.getContactDistance(a, b);
    let strain = 0;
    for (let b = 1; b < positions.length / 3; b++) {
      for (let a = 0; a < b; a++) {
        strain += Math.min(0, measureClearance(a, b)) ** 2;
      }
    }
    for (const [a, b] of this.formingPairs) {
      strain += Math.max(0, measureClearance(a, b)) ** 2;
    }
    return strain;
  }

  private getContactDistance(a: number, b: number): number {
    const { elements } = this.plan.surface;
    return sumCovalentRadii(elements[a], elements[b]) + CONTACT_MARGIN;
  }
}

export function drawRotation(random: RandomGenerator): { axis: Vector3; angleRadians: number } {
  return { axis: drawDirection(random), angleRadians: 2 * Math.PI * random.drawUniform() };
}

function drawDirection(random: RandomGenerator): Vector3 {
  return normalizeVector([random.drawNormal(), random.drawNormal(), random.drawNormal()]);
}
