import { clampToBox } from '@/src/chemistry/editing/box';
import { computeLiquidVolume, getClearanceRadius } from '@/src/chemistry/editing/clearance';
import { computeCentroid } from '@/src/chemistry/geometry';
import { concatenateStructures, getPosition, type Structure } from '@/src/chemistry/structure';
import type { Box } from '@/src/chemistry/system';
import {
  addScaledVector,
  computeLength,
  computeSquaredDistance,
  normalizeVector,
  scaleVector,
  subtractVectors,
  ZERO_VECTOR,
  type Vector3,
} from '@/src/chemistry/vector';

import type { RandomGenerator } from '../random';
import type { Task } from '../task';
import { RigidBody } from './RigidBody';
import { SoftSpheres } from './SoftSpheres';

const TRIAL_POSITION_COUNT = 30;
const MAX_STEP_COUNT = 150;
/** In Å. It is less than twice the margin of a clearance radius, so no bond is drawn. */
const OVERLAP_TOLERANCE = 0.2;
const CONFINEMENT_STIFFNESS = 0.1;

interface Sphere {
  center: Vector3;
  radius: number;
}

export interface ArrangementOptions {
  /** Atoms that do not move. */
  obstacles: Structure;
  /** Groups of molecules. In a cluster, each group lies around the previous ones. */
  groups: readonly (readonly Structure[])[];
  box: Box;
  /** Added in Å to each atom's clearance radius. */
  padding: number;
  /** A cluster's radius is this multiple of a liquid drop's. `null` fills the whole box instead. */
  clusterScale: number | null;
}

export interface Arrangement {
  /** The obstacles followed by the molecules. The bodies write to its positions. */
  structure: Structure;
  bodies: RigidBody[];
}

/**
 * Places rigid molecules at random and minimises their overlap. Returns `null` when
 * some still overlap.
 */
export function* arrangeBodies(
  options: ArrangementOptions,
  random: RandomGenerator
): Task<Arrangement | null> {
  const { obstacles, box, padding } = options;
  const parts = [obstacles, ...options.groups.flat()];
  const structure = parts.reduce(concatenateStructures);
  const partIndices = parts.flatMap((part, partIndex) => part.elements.map(() => partIndex));
  const bodies = options.groups
    .flat()
    .map((part, index) => new RigidBody(part, structure.positions, partIndices.indexOf(index + 1)));
  const radii = structure.elements.map(element => getClearanceRadius(element) + padding);
  const softSpheres = new SoftSpheres(structure.positions, radii, partIndices, box);
  const regions = computeRegions(options);

  for (const [index, body] of bodies.entries()) {
    placeBody(body, softSpheres, () => drawPosition(regions[index], box, random), random);
    yield;
  }
  for (let step = 0; step < MAX_STEP_COUNT; step++) {
    softSpheres.updateForces();
    if (bodies.every(body => softSpheres.getOverlap(body) < OVERLAP_TOLERANCE)) {
      return { structure, bodies };
    }
    bodies.forEach((body, index) =>
      body.advanceStep(softSpheres.forces, computeConfiningForce(body.center, regions[index]))
    );
    yield;
  }
  return null;
}

function computeConfiningForce(position: Vector3, region: Sphere | null): Vector3 {
  if (!region) {
    return ZERO_VECTOR;
  }
  const offset = subtractVectors(region.center, position);
  const excessDistance = Math.max(0, computeLength(offset) - region.radius);
  return scaleVector(normalizeVector(offset), CONFINEMENT_STIFFNESS * excessDistance);
}

/** Returns the sphere that holds the centre of each molecule, or `null` for the whole box. */
function computeRegions(options: ArrangementOptions): (Sphere | null)[] {
  const { obstacles, groups, box, padding, clusterScale } = options;
  if (clusterScale === null) {
    return groups.flat().map(() => null);
  }
  const listElements = (groupCount: number) =>
    groups.slice(0, groupCount).flatMap(group => group.flatMap(molecule => molecule.elements));
  const diameter = 2 * computeRadius(computeLiquidVolume(listElements(groups.length), padding));
  const size: Vector3 = [diameter, diameter, diameter];
  const center = clampToBox(computeCentroid(obstacles.positions), box, size);

  return groups.flatMap((group, groupIndex) => {
    const volume = computeLiquidVolume(listElements(groupIndex + 1), padding);
    const radius = clusterScale * computeEnclosingRadius(center, volume, options);
    return group.map(({ elements }) => {
      // A molecule of the first group lies wholly inside its sphere, so a lone solute is centred.
      const inset = groupIndex === 0 ? computeRadius(computeLiquidVolume(elements, padding)) : 0;
      return { center, radius: radius - inset };
    });
  });
}

/** Returns the radius of a sphere around `center` that holds `volume` and the obstacles in it. */
function computeEnclosingRadius(
  center: Vector3,
  volume: number,
  { obstacles, padding }: ArrangementOptions
): number {
  const atoms = obstacles.elements.map((element, atomIndex) => ({
    volume: computeLiquidVolume([element], padding),
    squaredDistance: computeSquaredDistance(getPosition(obstacles.positions, atomIndex), center),
  }));
  let totalVolume = volume;
  for (const atom of atoms.sort((a, b) => a.squaredDistance - b.squaredDistance)) {
    if (atom.squaredDistance < computeRadius(totalVolume) ** 2) {
      totalVolume += atom.volume;
    }
  }
  return computeRadius(totalVolume);
}

function computeRadius(sphereVolume: number): number {
  return Math.cbrt((3 * sphereVolume) / (4 * Math.PI));
}

/** Gives `body` a random orientation, and the trial position that overlaps earlier atoms least. */
function placeBody(
  body: RigidBody,
  softSpheres: SoftSpheres,
  drawCenter: () => Vector3,
  random: RandomGenerator
): void {
  body.rotateOffsets(scaleVector(drawDirection(random), Math.PI * Math.sqrt(random.drawUniform())));
  const trials = Array.from({ length: TRIAL_POSITION_COUNT }, drawCenter).map(center => {
    body.setCenter(center);
    return { center, energy: softSpheres.computeInsertionEnergy(body) };
  });
  body.setCenter(trials.sort((a, b) => a.energy - b.energy)[0].center);
}

function drawPosition(region: Sphere | null, box: Box, random: RandomGenerator): Vector3 {
  if (region) {
    const distance = region.radius * Math.cbrt(random.drawUniform());
    return addScaledVector(region.center, drawDirection(random), distance);
  }
  const drawCoordinate = () => (random.drawUniform() - 0.5) * box.boxLength;
  return [drawCoordinate(), drawCoordinate(), drawCoordinate()];
}

function drawDirection(random: RandomGenerator): Vector3 {
  return normalizeVector([random.drawNormal(), random.drawNormal(), random.drawNormal()]);
}
