import { getPosition } from '@/src/chemistry/structure';
import { ZERO_VECTOR } from '@/src/chemistry/vector';
import type { Scene } from '@/src/store/scene';

import { findLoadedAtoms, hasSameElements, hasUnchangedAtom } from '../scene/structureDiff';
import { computeBounds, findAtomsNear, findInlierAtoms } from './bounds';
import { EMPTY_FRAMING, getFreeArea, type Framing } from './framing';
import type { OrbitCamera } from './OrbitCamera';
import { DEFAULT_ORIENTATION } from './orientation';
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

type FramedBounds = Pick<Framing, 'center' | 'radius' | 'contentRadius'>;

function computePaddedBounds(
  scene: Scene,
  atomIndices: readonly number[],
  padding: number,
  minRadius = MIN_RADIUS
): FramedBounds {
  const { center, radius } = computeBounds(scene.structure.positions, atomIndices);
  const contentRadius = PERSPECTIVE_MARGIN * radius + padding;
  return { center, contentRadius, radius: Math.max(contentRadius, minRadius) };
}

function computeSystemBounds(scene: Scene, padding: number): FramedBounds {
  if (scene.boxLength !== null) {
    const radius = (PERSPECTIVE_MARGIN * Math.sqrt(3) * scene.boxLength) / 2;
    return { center: ZERO_VECTOR, radius, contentRadius: radius };
  }
  if (scene.structure.elements.length === 0) {
    const { center, radius, contentRadius } = EMPTY_FRAMING;
    return { center, radius, contentRadius };
  }
  return computePaddedBounds(scene, findInlierAtoms(scene.structure.positions), padding);
}

function computeFollowedBounds(scene: Scene, padding: number): FramedBounds | null {
  const atomIndices = scene.followedAtoms?.filter(index => index < scene.structure.elements.length);
  return atomIndices?.length
    ? computePaddedBounds(scene, atomIndices, padding, MIN_FOLLOW_RADIUS)
    : null;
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
      ...(computeFollowedBounds(scene, this.atomPadding) ?? bounds),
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
   * An append, or a reload of the same atoms, keeps the user's orientation. One that followed
   * `alignmentAtoms` is reset, because it suits only the previous positions.
   */
  private orientCamera({ structure, boxLength }: Scene, previous: Scene): void {
    const keptAtomCount = findLoadedAtoms(previous.structure, structure).start;
    const isAppend = keptAtomCount > 0 && keptAtomCount === previous.structure.elements.length;
    const isReload = hasSameElements(previous.structure, structure);
    if ((isAppend || isReload) && !previous.alignmentAtoms) {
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
    const followedBounds = computeFollowedBounds(scene, this.atomPadding);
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

  private applyHysteresis({ center, radius, contentRadius }: FramedBounds): FramedBounds {
    const { target } = this.camera;
    const isAdequate = radius <= target.radius && radius >= SHRINK_THRESHOLD * target.radius;
    if (!isAdequate) {
      return { center, radius: GROWTH_MARGIN * radius, contentRadius };
    }
    return {
      center,
      radius: target.radius,
      contentRadius: Math.max(contentRadius, target.contentRadius),
    };
  }
}
