import { getPosition } from '@/src/chemistry/structure';
import { addScaledVector, ZERO_VECTOR } from '@/src/chemistry/vector';
import type { Scene } from '@/src/store/scene';

import { findLoadedAtoms, hasSameElements, hasUnchangedAtom } from '../scene/structureDiff';
import { computeBounds, findAtomsNear, findInlierAtoms } from './bounds';
import { DISTANCE_PER_SYSTEM_RADIUS, EMPTY_FRAMING, getFreeArea, type Framing } from './framing';
import type { OrbitCamera } from './OrbitCamera';
import { DEFAULT_ORIENTATION, type Orientation } from './orientation';
import { computePrincipalOrientation } from './principalOrientation';
import { projectPoint } from './projection';

/** Lengths are in Å. */
const MIN_RADIUS = 2.5;
const MIN_FOLLOW_RADIUS = 3.2;

/** Perspective makes a sphere's silhouette larger than its cross-section. */
const PERSPECTIVE_MARGIN = 1.04;

/** During motion the radius grows in steps and shrinks late, so that vibration does not zoom. */
const GROWTH_MARGIN = 1.08;
const SHRINK_THRESHOLD = 0.65;

/** An atom has left for good beyond `ESCAPE_FACTOR * fitted radius + ESCAPE_MARGIN`. */
const ESCAPE_FACTOR = 1.3;
const ESCAPE_MARGIN = 4;

type FramedBounds = Pick<Framing, 'center' | 'radius' | 'verticalRadius' | 'contentRadius'>;

function computePaddedBounds(
  scene: Scene,
  atomIndices: readonly number[],
  padding: number,
  minRadius = MIN_RADIUS
): FramedBounds {
  const bounds = computeBounds(scene.structure.positions, atomIndices);
  const contentRadius = PERSPECTIVE_MARGIN * bounds.radius + padding;
  const radius = Math.max(contentRadius, minRadius);
  return { center: bounds.center, radius, verticalRadius: radius, contentRadius };
}

function computeSystemBounds(scene: Scene, padding: number): FramedBounds {
  if (scene.boxLength !== null) {
    const radius = (PERSPECTIVE_MARGIN * Math.sqrt(3) * scene.boxLength) / 2;
    return { center: ZERO_VECTOR, radius, verticalRadius: radius, contentRadius: radius };
  }
  if (scene.structure.elements.length === 0) {
    const { center, radius, verticalRadius, contentRadius } = EMPTY_FRAMING;
    return { center, radius, verticalRadius, contentRadius };
  }
  return computePaddedBounds(scene, findInlierAtoms(scene.structure.positions), padding);
}

/** Fits the height that the atoms have on screen, because their sphere wastes a wide view. */
function computeFollowedBounds(
  scene: Scene,
  padding: number,
  orientation: Orientation
): FramedBounds | null {
  const { elements, positions } = scene.structure;
  const atomIndices = scene.followedAtoms?.filter(index => index < elements.length);
  if (!atomIndices?.length) {
    return null;
  }
  const bounds = computePaddedBounds(scene, atomIndices, padding, MIN_FOLLOW_RADIUS);
  const { center } = bounds;
  const distance = DISTANCE_PER_SYSTEM_RADIUS * bounds.radius;
  // A focal length equal to the distance gives screen coordinates in Å.
  const projection = {
    center,
    origin: { x: 0, y: 0 },
    orientation,
    distance,
    focalLength: distance,
  };
  const heights = atomIndices.map(
    index => -projectPoint(projection, getPosition(positions, index)).y
  );
  const [bottom, top] = [Math.min(...heights), Math.max(...heights)];
  return {
    ...bounds,
    center: addScaledVector(center, orientation.up, (top + bottom) / 2),
    verticalRadius: Math.max((top - bottom) / 2 + padding, MIN_RADIUS),
  };
}

function isAdequateRadius(radius: number, requiredRadius: number): boolean {
  return requiredRadius <= radius && requiredRadius >= SHRINK_THRESHOLD * radius;
}

function hasMovingWalls(scene: Scene, previous: Scene): boolean {
  return (
    scene.transition === 'motion' &&
    scene.boxLength !== null &&
    previous.boxLength !== null &&
    scene.boxLength !== previous.boxLength
  );
}

/** Decides what the camera frames as the scene changes. */
export class SceneFramer {
  private escapeRadius = Infinity;
  private trackedOrientation = DEFAULT_ORIENTATION;

  /** `atomPadding` is the room in Å around each atom's centre. */
  constructor(
    private readonly camera: OrbitCamera,
    private atomPadding: number
  ) {}

  setAtomPadding(atomPadding: number, scene: Scene): void {
    if (atomPadding !== this.atomPadding) {
      this.atomPadding = atomPadding;
      this.fitScene(scene);
    }
  }

  /** Frames the followed atoms, or else the box, or else all atoms but far outliers. */
  fitScene(scene: Scene): void {
    const bounds = computeSystemBounds(scene, this.atomPadding);
    this.escapeRadius = ESCAPE_FACTOR * bounds.radius + ESCAPE_MARGIN;
    this.camera.resetZoom();
    this.camera.setTarget({
      ...(computeFollowedBounds(scene, this.atomPadding, this.camera.orientation) ?? bounds),
      systemRadius: bounds.radius,
    });
  }

  updateScene(scene: Scene, previous: Scene): void {
    const isNewStructure = scene.structure !== previous.structure;
    if (isNewStructure && scene.transition === 'load') {
      this.orientCamera(scene, previous);
      this.fitScene(scene);
    } else if (hasMovingWalls(scene, previous) && !scene.followedAtoms) {
      // A camera that followed the walls would hide their motion.
      const bounds = this.applyHysteresis(computeSystemBounds(scene, this.atomPadding));
      this.camera.setTarget({ ...bounds, systemRadius: bounds.radius });
    } else if (
      scene.boxLength !== previous.boxLength ||
      scene.followedAtoms !== previous.followedAtoms ||
      scene.structure.elements.length === 0
    ) {
      this.fitScene(scene);
    } else if (isNewStructure && !this.camera.isLocked) {
      // Undoing a run is an edit that moves every atom.
      const isMotion =
        scene.transition === 'motion' ||
        (hasSameElements(previous.structure, scene.structure) &&
          !hasUnchangedAtom(previous.structure, scene.structure));
      if (isMotion) {
        this.trackMotion(scene);
      } else {
        this.revealAtoms(scene);
      }
    }
  }

  /** Call before each frame. The followed atoms' height on screen changes as the camera turns. */
  trackRotation(scene: Scene): void {
    const { orientation } = this.camera;
    if (orientation !== this.trackedOrientation) {
      this.trackedOrientation = orientation;
      const bounds = computeFollowedBounds(scene, this.atomPadding, orientation);
      if (bounds) {
        this.camera.setTarget(this.applyHysteresis(bounds));
      }
    }
  }

  /** Fits the scene only if an edit has left atoms outside the view or under its controls. */
  revealAtoms(scene: Scene): void {
    if (scene.boxLength !== null || scene.followedAtoms || !scene.structure.elements.length) {
      return;
    }
    const { left, right, top, bottom } = getFreeArea(this.camera.target, this.camera.size);
    const projection = this.camera.getOverviewProjection();
    const hasHiddenAtom = this.findTrackedAtoms(scene).some(atomIndex => {
      const { x, y } = projectPoint(projection, getPosition(scene.structure.positions, atomIndex));
      return x < left || x > right || y < top || y > bottom;
    });
    if (hasHiddenAtom) {
      this.fitScene(scene);
    }
  }

  /**
   * An append, or a reload of the same atoms, keeps the user's orientation. A scene with
   * `alignmentAtoms` has an orientation of its own, so entering or leaving one resets it.
   */
  private orientCamera({ structure, boxLength, alignmentAtoms }: Scene, previous: Scene): void {
    const keptAtomCount = findLoadedAtoms(previous.structure, structure).start;
    const isAppend = keptAtomCount > 0 && keptAtomCount === previous.structure.elements.length;
    const isReload = hasSameElements(previous.structure, structure);
    if ((isAppend || isReload) && !alignmentAtoms && !previous.alignmentAtoms) {
      return;
    }
    const hasShape = boxLength === null && structure.elements.length > 1;
    this.camera.orientation = hasShape
      ? computePrincipalOrientation(structure.positions)
      : DEFAULT_ORIENTATION;
  }

  private trackMotion(scene: Scene): void {
    if (scene.alignmentAtoms) {
      this.camera.turnTowardAtoms(scene.structure.positions, scene.alignmentAtoms);
    }
    this.trackedOrientation = this.camera.orientation;
    const followedBounds = computeFollowedBounds(scene, this.atomPadding, this.trackedOrientation);
    if (followedBounds) {
      this.camera.trackTarget(this.applyHysteresis(followedBounds));
    } else if (scene.boxLength === null) {
      const bounds = this.applyHysteresis(
        computePaddedBounds(scene, this.findTrackedAtoms(scene), this.atomPadding)
      );
      this.camera.trackTarget({ ...bounds, systemRadius: bounds.radius });
    }
  }

  private findTrackedAtoms(scene: Scene): number[] {
    const sphere = { center: this.camera.target.center, radius: this.escapeRadius };
    return findAtomsNear(scene.structure.positions, sphere);
  }

  private applyHysteresis(bounds: FramedBounds): FramedBounds {
    const { target } = this.camera;
    const keepsRadius = isAdequateRadius(target.radius, bounds.radius);
    return {
      center: bounds.center,
      radius: keepsRadius ? target.radius : GROWTH_MARGIN * bounds.radius,
      verticalRadius: isAdequateRadius(target.verticalRadius, bounds.verticalRadius)
        ? target.verticalRadius
        : GROWTH_MARGIN * bounds.verticalRadius,
      contentRadius: Math.max(bounds.contentRadius, keepsRadius ? target.contentRadius : 0),
    };
  }
}
